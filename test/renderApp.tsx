// Renders the real routes with fake services, and the steps that many screen tests share.
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { AppProviders } from '@/AppProviders';

import { createLabelPattern } from '../dev/labelPattern';
import { createFakeServices } from './fakes';

export async function advanceTime(milliseconds = 400) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export async function renderApp(services = createFakeServices(), initialUrl = '/') {
  renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await advanceTime(0);
  return services;
}

/** Unmounts the app and launches it again on the same services. */
export async function restartApp(
  services: ReturnType<typeof createFakeServices>,
  initialUrl = '/',
) {
  screen.unmount();
  await renderApp(services, initialUrl);
}

export function getControl(label: string | RegExp) {
  return screen.getAllByLabelText(createLabelPattern(label)).at(-1)!;
}

/** Presses the topmost control whose accessible label matches label. */
export async function press(label: string | RegExp) {
  fireEvent.press(getControl(label));
  await advanceTime(50);
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}
