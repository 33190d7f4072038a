// A model test: random user actions with failed writes and reads, corruption, death between two
// writes, and restarts. Each invariant is checked after every step.
import * as fc from 'fast-check';

import { selectIsDraftUnsaved } from '@/state/selectors';
import { STORED_KEYS } from '@/state/storage/codecs';
import { listRecoveryKeys } from '@/state/storage/recoveryKeys';

import { FaultSimulation } from './model/FaultSimulation';
import { userActionArbitrary } from './model/userActions';
import { RUN_PARAMETERS } from './properties/arbitraries';

const failingKeysArbitrary = fc.oneof(
  { arbitrary: fc.constant([]), weight: 4 },
  // Saving a recipe writes both keys, so a failure of just one of them is generated most often.
  { arbitrary: fc.constantFrom(['recipes'], ['draft']), weight: 2 },
  {
    arbitrary: fc.subarray([...STORED_KEYS, 'schemaVersion', 'recovery.'], {
      minLength: 1,
      maxLength: 3,
    }),
    weight: 1,
  },
);

/** One action, or an edit and its save, so that a single fault can span both. */
const actionsArbitrary = fc.oneof(
  { arbitrary: fc.tuple(userActionArbitrary), weight: 6 },
  {
    arbitrary: userActionArbitrary.map((input) =>
      ['addLine', 'saveOverRecipe'].map((type) => ({ ...input, type })),
    ),
    weight: 1,
  },
);

const actionStepArbitrary = fc.record({
  actions: actionsArbitrary,
  failingWriteKeys: failingKeysArbitrary,
  writeCountBeforeDeath: fc.oneof(
    { arbitrary: fc.constant(null), weight: 5 },
    { arbitrary: fc.nat(3), weight: 1 },
  ),
});

const restartStepArbitrary = fc.record({
  corruption: fc.option(
    fc.record({ key: fc.constantFrom(...STORED_KEYS, 'schemaVersion'), recordIndex: fc.nat(2) }),
    { freq: 2 },
  ),
  failingReadKeys: failingKeysArbitrary,
  failingWriteKeys: failingKeysArbitrary,
});

const stepsArbitrary = fc.array(
  fc.oneof(
    { arbitrary: actionStepArbitrary, weight: 5 },
    { arbitrary: restartStepArbitrary, weight: 1 },
  ),
  { minLength: 1, maxLength: 80, size: 'max' },
);

function indexById(records) {
  return Object.fromEntries(records.map((record) => [record.id, record]));
}

function expectStoreOpens({ storageStatus }) {
  expect(storageStatus.readOnlyKeys).toEqual([]);
  expect([null, 'damaged']).toContain(storageStatus.launchWarning);
}

function expectConfirmedDataLoads(state, { materials, recipes, draft, settings, recentMaterials }) {
  expect(indexById(state.materials)).toEqual(indexById(materials));
  expect(indexById(state.recipes)).toEqual(indexById(recipes));
  if (draft) expect(state.draft.lines).toEqual(draft.lines);
  if (settings) expect(state.settings).toEqual(settings);
  if (recentMaterials) expect(state.recentMaterials).toEqual(recentMaterials);
}

function expectCorruptTextsKept(storage, corruptTexts) {
  const recoveredTexts = listRecoveryKeys(storage).map((key) => storage.read(key));
  expect(recoveredTexts).toEqual(expect.arrayContaining([...corruptTexts]));
}

function expectOnlyConfirmedRecordsShown(state, { materials, recipes }) {
  expect(materials).toEqual(expect.arrayContaining(state.materials));
  expect(recipes).toEqual(expect.arrayContaining(state.recipes));
}

function expectUnsavedMixNotMarkedSaved(state, { recipes }) {
  const { lines, sourceRecipeId } = state.draft;
  if (lines.length === 0 || selectIsDraftUnsaved(state)) return;
  expect(indexById(recipes)[sourceRecipeId]?.lines).toEqual(lines);
}

it('always opens, loses nothing confirmed and never marks an unsaved mix saved', () => {
  // A failed write at launch is logged.
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  fc.assert(
    fc.property(stepsArbitrary, (steps) => {
      const simulation = new FaultSimulation();
      for (const step of steps) {
        if ('actions' in step) simulation.runActions(step);
        else simulation.restart(step);

        const { confirmed, corruptTexts, store } = simulation;
        expectOnlyConfirmedRecordsShown(store.getState(), confirmed);
        expectUnsavedMixNotMarkedSaved(store.getState(), confirmed);

        const nextLaunch = simulation.launchCopy();
        expectStoreOpens(nextLaunch.state);
        expectConfirmedDataLoads(nextLaunch.state, confirmed);
        expectCorruptTextsKept(nextLaunch.storage, corruptTexts);
        expectUnsavedMixNotMarkedSaved(nextLaunch.state, confirmed);
      }
    }),
    { ...RUN_PARAMETERS, numRuns: 100 },
  );
});
