import { screen } from 'expo-router/testing-library';
import { useColorScheme } from 'react-native';

import { DARK_PALETTE, LIGHT_PALETTE } from '@/theme/palette';

import { createFakeServices } from '../fakes';
import { press, renderApp, restartApp } from '../renderApp';

function getTitle() {
  return screen.getByRole('heading', { name: 'Settings' });
}

it('check 9: Light applies at once on a dark device and survives a restart', async () => {
  jest.mocked(useColorScheme).mockReturnValue('dark');
  const services = await renderApp(createFakeServices(), '/settings');
  expect(screen.getByLabelText('System')).toBeChecked();
  expect(getTitle()).toHaveStyle({ color: DARK_PALETTE.onSurface });

  await press('Light');
  expect(getTitle()).toHaveStyle({ color: LIGHT_PALETTE.onSurface });

  await restartApp(services, '/settings');
  expect(getTitle()).toHaveStyle({ color: LIGHT_PALETTE.onSurface });
});
