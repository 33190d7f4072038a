import { screen } from 'expo-router/testing-library';

import { press, renderApp } from '../renderApp';
import {
  addAmount,
  chooseMaterial,
  createMaterial,
  getSummary,
  renderMix,
  saveRecipe,
} from '../steps';

it('check 5: a name that differs only in case is rejected', async () => {
  const { storage } = await renderMix(['b-coir', 500]);
  await saveRecipe('Bin A');
  await press('Close recipe');
  await chooseMaterial('Pumpkin');
  await addAmount('300');

  await saveRecipe('bin a');
  expect(screen.getByText('Name already used.')).toBeOnTheScreen();
  expect(storage.readJson('recipes')).toHaveLength(1);
});

it('check 6: a recipe keeps its ratio after its custom material is deleted', async () => {
  await renderApp();
  await createMaterial('X', '37', '1');
  await addAmount('400');
  await saveRecipe('Bin A');
  await press('Choose a material');
  await press('Edit X');
  await press('Delete material');
  await press('Delete');
  await press('Close');

  await press('Recipes');
  await press(/^Bin A, 37/);
  expect(getSummary().ratio).toBe('37.0');
  expect(screen.getByTestId('recipe-line')).toHaveTextContent(/^X400 g\(deleted material\)/);
});
