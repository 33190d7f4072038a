import { screen } from 'expo-router/testing-library';

import { press, renderApp } from '../renderApp';

const EXPECTED_CONTENT = [
  ['Overview', /Worms breathe through moist skin/],
  ['C:N basics', /42 parts of carbon to each part of nitrogen/],
  ['Browns', /C:N of 30 or more/],
  ['Greens', /C:N under 30/],
  ['Adjusting a mix', /Adding water never changes the ratio/],
  ['Common issues and fixes', /A healthy bin smells of forest floor/],
] as const;

it('check 12: all six guides open from the Help tab and show content', async () => {
  await renderApp();
  await press('Help');

  for (const [title, content] of EXPECTED_CONTENT) {
    await press(new RegExp(`^${title}\\.`));
    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
    expect(screen.getByText(content)).toBeOnTheScreen();
    await press('Back');
    expect(screen).toHavePathname('/help');
  }
});
