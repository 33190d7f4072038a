import type { Page } from '@playwright/test';

import { DEFAULT_SETTINGS, EMPTY_DRAFT } from '@/lib/schemas';

import { chooseMaterial, scrollToEnd, typeText, type StoredValues } from '../../browser/appPage';
import { buildCustomMaterial, buildDraft, type LineSpec } from '../../builders';
import { BALANCED_MIX } from '../../sampleData';
import type { AppState } from '../appState';
import type { DataSet } from '../dataSets';

function storeMix(...lines: LineSpec[]): StoredValues {
  return { draft: buildDraft(...lines) };
}

function storeEditedRecipe({ draft }: DataSet): StoredValues {
  return {
    draft: { ...draft, sourceRecipeId: 'weekly' },
    settings: { ...DEFAULT_SETTINGS, targetRatio: 35 },
  };
}

async function openFirstLine(page: Page): Promise<void> {
  await page.getByTestId('mix-line').first().click();
}

const BROWNEST_MATERIAL = buildCustomMaterial({ cnRatio: 1000, nitrogenPct: 0.05 });
const RISKY_MIX = storeMix(['a-poultry-litter', 1, 'kg'], ['b-cardboard', 1.24, 'kg']);

export const CALCULATOR_STATES: AppState[] = [
  { name: 'calculator-empty', storedValues: { draft: EMPTY_DRAFT } },
  { name: 'calculator-too-green' },
  { name: 'calculator-scrolled', steps: [scrollToEnd] },
  { name: 'calculator-safe', storedValues: storeMix(...BALANCED_MIX) },
  { name: 'calculator-too-brown', storedValues: storeMix(['b-cardboard', 30, 'l']) },
  { name: 'calculator-highest-ratio', storedValues: storeMix([BROWNEST_MATERIAL, 100000, 'kg']) },
  {
    name: 'calculator-just-outside',
    storedValues: storeMix(['f-citrus-peel', 1, 'kg'], ['b-coir', 0.1]),
  },
  { name: 'calculator-inert', storedValues: storeMix(['m-sand', 2, 'cup']) },
  {
    name: 'calculator-water-off',
    storedValues: { settings: { ...DEFAULT_SETTINGS, isMoistureDensityEnabled: false } },
  },
  { name: 'calculator-too-wet', storedValues: storeMix(['f-watermelon', 1, 'kg']) },
  { name: 'calculator-ammonia', storedValues: RISKY_MIX },
  { name: 'calculator-advice', storedValues: RISKY_MIX, steps: ['Show alerts'] },
  { name: 'calculator-from-recipe', storedValues: storeEditedRecipe },
  {
    name: 'entry-preview',
    steps: [
      (page) => chooseMaterial(page, 'Paper egg cartons'),
      (page, data) => typeText(page, 'Amount', data.amountText),
    ],
  },
  {
    name: 'entry-error',
    steps: [
      (page, data) => chooseMaterial(page, data.material.name),
      (page) => typeText(page, 'Amount', '1,250'),
    ],
  },
  { name: 'entry-units', steps: ['Unit: g'] },
  { name: 'dialog-clear', steps: ['Clear mix'] },
  { name: 'dialog-save-changes', storedValues: storeEditedRecipe, steps: ['Clear mix'] },
  { name: 'hint-browns', steps: [/^Hint/] },
  { name: 'hint-greens', storedValues: storeMix(['b-cardboard', 500]), steps: [/^Hint/] },
  { name: 'hint-fine-tune', storedValues: storeMix(['f-watermelon', 1, 'kg']), steps: ['Hint'] },
  { name: 'hint-on-target', storedValues: storeMix(...BALANCED_MIX), steps: ['Hint'] },
  { name: 'hint-inert', storedValues: storeMix(['m-sand', 2, 'cup']), steps: ['Hint'] },
  { name: 'hint-picker', steps: [/^Hint/, 'Choose another material'] },
  { name: 'line-editor', steps: [openFirstLine] },
  {
    name: 'line-editor-error',
    steps: [openFirstLine, (page) => typeText(page, 'Line amount', '1/2')],
  },
  {
    name: 'line-editor-unsolvable',
    storedValues: storeMix(['b-cardboard', 500], ['b-coir', 100]),
    steps: [openFirstLine, 'Balance with this line'],
  },
  {
    name: 'dialog-discard',
    steps: [openFirstLine, (page) => typeText(page, 'Line amount', '5'), 'Close'],
  },
  { name: 'toast-undo', steps: [openFirstLine, 'Delete'] },
  { name: 'scale', steps: ['Scale the batch'] },
  { name: 'scale-preview', steps: ['Scale the batch', /^×½/] },
  {
    name: 'scale-impossible',
    steps: [
      'Scale the batch',
      'Unit: kg',
      'Grams',
      (page) => typeText(page, 'Total weight', '0.001'),
    ],
  },
];
