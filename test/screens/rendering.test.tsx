import { screen } from 'expo-router/testing-library';

import { buildLargeState } from '../../dev/benchmark/largeData';
import { TOO_GREEN_MIX } from '../../dev/sampleData';
import { createFakeServices } from '../fakes';
import { press, renderApp, typeText } from '../renderApp';
import { renderMix } from '../steps';

/** A host element keeps the same props object until its component renders again. */
function getLineProps() {
  return screen.getAllByTestId('mix-line').map(({ props }) => props);
}

function countRenderedLines(previousProps: object[]) {
  return getLineProps().filter((props) => !previousProps.includes(props)).length;
}

it('renders no mix line while an amount is typed', async () => {
  await renderMix(...TOO_GREEN_MIX);
  await press('Choose a material');
  await press(/^Alfalfa hay, C:N/);
  const previousProps = getLineProps();
  await typeText('Amount', '2');
  await typeText('Amount', '250');
  expect(countRenderedLines(previousProps)).toBe(0);

  await press('Add');
  expect(countRenderedLines(previousProps)).toBe(4);
});

it('writes neither materials nor recipes when the draft is edited', async () => {
  const { storage } = await renderApp();
  storage.writtenKeys = [];
  await press('Coffee');
  await typeText('Amount', '250');
  await press('Add');
  expect(storage.writtenKeys).toEqual(['draft', 'recentMaterials']);
});

it.each([
  ['mix lines', '/', () => screen.getAllByTestId('mix-line')],
  ['recipes', '/recipes', () => screen.getAllByTestId('recipe-card')],
  ['materials', '/sheets/materials', () => screen.getAllByLabelText(/^(About|Edit) /)],
])('virtualizes the list of %s', async (_name, url, getRows) => {
  await renderApp(
    createFakeServices(buildLargeState({ recipeCount: 200, materialCount: 200, lineCount: 200 })),
    url,
  );
  expect(getRows().length).toBeLessThan(30);
});
