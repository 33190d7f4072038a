// Random user actions. Each one validates its input and dispatches as its screen does.
import * as fc from 'fast-check';

import { balanceLine } from '@/lib/balanceLine';
import { Decimal } from '@/lib/decimal';
import { suggestHints } from '@/lib/hint';
import { EMPTY_MATERIAL_FORM, parseMaterialForm } from '@/lib/materialForm';
import { parseRecipeName } from '@/lib/recipes';
import { scaleMix } from '@/lib/scaleMix';
import { CATEGORIES, THEME_SETTINGS, type CustomMaterial, type Recipe } from '@/lib/schemas';
import { calculateMixTotals } from '@/lib/totals';
import { draftCleared, lineDeleted, lineEdited, mixScaled } from '@/state/draftSlice';
import { addToMix, chooseMaterial, moveLineBy, submitEntry } from '@/state/draftThunks';
import { amountTyped, unitChosen } from '@/state/entrySlice';
import { deleteMaterial, saveMaterial } from '@/state/materialThunks';
import {
  deleteRecipe,
  duplicateRecipe,
  loadRecipe,
  saveDraftAsRecipe,
  updateRecipeText,
} from '@/state/recipeThunks';
import { resetCustomData } from '@/state/resetThunks';
import { selectMixTotals, selectRecentMaterials, selectSourceRecipe } from '@/state/selectors';
import { settingsChanged } from '@/state/settingsSlice';
import type { AppStore } from '@/state/store';

import { US_LOCALE } from '../fakes';
import {
  amountArbitrary,
  moisturePctArbitrary,
  optionsArbitrary,
  unitArbitrary,
} from '../properties/arbitraries';

/** What the screen tells the user after an action. */
export type Confirmation =
  | { type: 'saved'; key: 'materials' | 'recipes'; record: CustomMaterial | Recipe }
  | { type: 'deleted'; key: 'materials' | 'recipes'; id: string }
  | { type: 'reset'; isComplete: boolean };

const BUILT_IN_IDS = ['b-cardboard', 'f-kitchen-scraps', 'f-watermelon', 'm-sand'];

function pickItem<Item>(items: readonly Item[], index: number): Item | undefined {
  return items[index % items.length];
}

function confirmSave(key, result) {
  return result.isOk ? { type: 'saved', key, record: result.value } : undefined;
}

function confirmDeletion(key, result) {
  return result.isOk ? { type: 'deleted', key, id: result.value } : undefined;
}

function saveMaterialForm(dispatch, { name, materialFields }, existingMaterial?) {
  const { values } = parseMaterialForm(
    { ...EMPTY_MATERIAL_FORM, ...materialFields, name },
    US_LOCALE,
  );
  return values && confirmSave('materials', dispatch(saveMaterial(values, existingMaterial)));
}

function saveRecipeForm(dispatch, { draft, recipes }, name, existingRecipe?) {
  const parsedName = parseRecipeName(name, recipes, existingRecipe?.id ?? null);
  if (draft.lines.length === 0 || !parsedName.isOk) return undefined;
  const text = { name: parsedName.value, notes: name };
  return confirmSave('recipes', dispatch(saveDraftAsRecipe(text, existingRecipe)));
}

/** A handler does nothing when its screen would not offer the action. */
const HANDLERS = {
  addLine(dispatch, state, { index, amount, unit }) {
    dispatch(
      chooseMaterial(pickItem([...BUILT_IN_IDS, ...state.materials.map(({ id }) => id)], index)),
    );
    dispatch(amountTyped(String(amount)));
    dispatch(unitChosen(unit));
    dispatch(submitEntry());
  },
  addHint(dispatch, state, { index }) {
    const hint = pickItem(
      suggestHints(selectMixTotals(state), selectRecentMaterials(state), state.settings),
      index,
    );
    if (hint?.roundedAmount.isOk) dispatch(addToMix({ ...hint, ...hint.roundedAmount.value }));
  },
  editLine(dispatch, { draft }, { index, amount, unit, moisturePctOverride }) {
    const line = pickItem(draft.lines, index);
    if (line) dispatch(lineEdited({ id: line.id, amount, unit, moisturePctOverride }));
  },
  balanceFirstLine(
    dispatch,
    {
      draft: {
        lines: [line, ...otherLines],
      },
      settings,
    },
  ) {
    const result = line && balanceLine(calculateMixTotals(otherLines, settings), line, settings);
    if (result?.isOk) dispatch(lineEdited({ ...line, ...result.value }));
  },
  deleteLine(dispatch, { draft }, { index }) {
    const line = pickItem(draft.lines, index);
    if (line) dispatch(lineDeleted(line.id));
  },
  moveLine(dispatch, { draft }, { index }) {
    const line = pickItem(draft.lines, index);
    if (line) dispatch(moveLineBy(line.id, 1));
  },
  scaleBatch(dispatch, state, { amount }) {
    const result = scaleMix(selectMixTotals(state), new Decimal(amount), state.settings);
    if (result.isOk && state.draft.lines.length > 0)
      dispatch(mixScaled(result.value.measuredLines.map(({ line }) => line)));
  },
  clearMix(dispatch) {
    dispatch(draftCleared());
  },
  changeSettings(dispatch, _state, { options, theme, unit }) {
    dispatch(settingsChanged({ ...options, theme, defaultUnit: unit }));
  },
  createMaterial: (dispatch, _state, input) => saveMaterialForm(dispatch, input),
  editMaterial(dispatch, { materials }, input) {
    const material = pickItem(materials, input.index);
    return material && saveMaterialForm(dispatch, input, material);
  },
  deleteMaterial(dispatch, { materials }, { index }) {
    const material = pickItem(materials, index);
    return material && confirmDeletion('materials', dispatch(deleteMaterial(material.id)));
  },
  saveNewRecipe: (dispatch, state, { name }) => saveRecipeForm(dispatch, state, name),
  saveOverRecipe(dispatch, state) {
    const recipe = selectSourceRecipe(state);
    return recipe && saveRecipeForm(dispatch, state, recipe.name, recipe);
  },
  renameRecipe(dispatch, { recipes }, { index, name }) {
    const recipe = pickItem(recipes, index);
    const parsedName = recipe && parseRecipeName(name, recipes, recipe.id);
    if (!parsedName?.isOk) return undefined;
    return confirmSave(
      'recipes',
      dispatch(updateRecipeText(recipe, { name: parsedName.value, notes: '' })),
    );
  },
  duplicateRecipe(dispatch, { recipes }, { index }) {
    const recipe = pickItem(recipes, index);
    return recipe && confirmSave('recipes', dispatch(duplicateRecipe(recipe)));
  },
  deleteRecipe(dispatch, { recipes }, { index }) {
    const recipe = pickItem(recipes, index);
    return recipe && confirmDeletion('recipes', dispatch(deleteRecipe(recipe.id)));
  },
  loadRecipe(dispatch, { recipes }, { index }) {
    const recipe = pickItem(recipes, index);
    if (recipe) dispatch(loadRecipe(recipe.id));
  },
  resetData: (dispatch) => ({ type: 'reset', isComplete: dispatch(resetCustomData()).isOk }),
};

/** Other actions have a weight of 2. Data has to accumulate for a fault to threaten it. */
const WEIGHTS = {
  addLine: 10,
  saveNewRecipe: 6,
  saveOverRecipe: 4,
  createMaterial: 4,
  clearMix: 1,
  resetData: 1,
};

export const userActionArbitrary = fc.record({
  type: fc.oneof(
    ...Object.keys(HANDLERS).map((type) => ({
      arbitrary: fc.constant(type),
      weight: WEIGHTS[type] ?? 2,
    })),
  ),
  index: fc.nat(100),
  amount: amountArbitrary,
  unit: unitArbitrary,
  moisturePctOverride: moisturePctArbitrary,
  name: fc.oneof(
    fc.constantFrom('Bin A', 'bin a', '🪱'.repeat(40), '🪱'.repeat(60)),
    fc.string({ unit: 'binary' }),
  ),
  materialFields: fc.record({
    category: fc.constantFrom(...CATEGORIES),
    isInert: fc.boolean(),
    cnRatio: fc.constantFrom('0.5', '2.25', '35', '1000'),
    nitrogenPct: fc.constantFrom('', '0.01', '20'),
    moisturePct: fc.constantFrom('', '0', '97'),
    gramsPerCup: fc.constantFrom('', '1', '1000'),
  }),
  options: optionsArbitrary,
  theme: fc.constantFrom(...THEME_SETTINGS),
});

export function performUserAction(store: AppStore, action): Confirmation | null {
  return HANDLERS[action.type](store.dispatch, store.getState(), action) ?? null;
}
