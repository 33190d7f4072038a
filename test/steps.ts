// User steps and queries that several screen tests share.
import { act, fireEvent, screen, within } from 'expo-router/testing-library';

import { buildDraft, type LineSpec } from '../dev/builders';
import { createMaterialRowPattern } from '../dev/labelPattern';
import { createFakeServices } from './fakes';
import { advanceTime, getControl, press, renderApp, typeText } from './renderApp';

export function renderMix(...lines: LineSpec[]) {
  return renderApp(createFakeServices({ draft: buildDraft(...lines) }));
}

export async function chooseMaterial(name: string) {
  await press('Choose a material');
  await typeText('Search materials', name);
  await press(createMaterialRowPattern(name));
}

export async function chooseUnit(unitName: string) {
  await press(/^Unit: /);
  await press(unitName);
}

export async function addAmount(amount: string, unitName?: string) {
  await typeText('Amount', amount);
  if (unitName) await chooseUnit(unitName);
  await press('Add');
}

/** Creates a material from the picker, which leaves it selected in the calculator. */
export async function createMaterial(name: string, cnRatio: string, nitrogenPct: string) {
  await press('Choose a material');
  await press('New custom material');
  await typeText('Name', name);
  await typeText('C:N ratio', cnRatio);
  await typeText('Nitrogen % (dry)', nitrogenPct);
  await press('Save');
}

export async function saveRecipe(name: string) {
  await press('Save recipe');
  await typeText('Recipe name', name);
  await press('Save');
}

export async function openLine(index: number) {
  fireEvent.press(screen.getAllByTestId('mix-line')[index]);
  await advanceTime(50);
}

export function getLineLabels(): string[] {
  return screen.queryAllByTestId('mix-line').map((line) => line.props.accessibilityLabel);
}

export function getLineNames() {
  return screen
    .queryAllByTestId('mix-line')
    .map((line) => within(line).getAllByText(/./)[0].props.children);
}

/** Returns the ratio, status and readouts of the topmost summary card. */
export function getSummary() {
  const card = within(screen.getAllByTestId('summary-card').at(-1)!);
  const getValue = (prefix: string) => {
    const element = card.queryByLabelText(new RegExp(`^${prefix} `));
    return (element?.props['aria-label'] ?? element?.props.accessibilityLabel)?.slice(
      prefix.length + 1,
    );
  };
  return {
    ratio: getValue('Ratio'),
    status: getValue('Status:'),
    carbon: getValue('Carbon'),
    nitrogen: getValue('Nitrogen'),
    moisture: getValue('Moisture'),
  };
}

export function getHighlightedSteps() {
  return screen
    .queryAllByTestId(/^highlight-/)
    .map((glow) => glow.props.testID.replace('highlight-', ''));
}

/** Two presses before the first has rendered. */
export async function pressTwice(label: string | RegExp) {
  const control = getControl(label);
  act(() => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
  await advanceTime(50);
}
