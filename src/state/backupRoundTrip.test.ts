import * as fc from 'fast-check';

import { parseBackup, serializeBackup } from '@/lib/backup/backupFile';
import { BUILT_IN_MATERIALS } from '@/lib/library';
import type { Result } from '@/lib/result';
import { CATEGORIES, CAUTIONS, THEME_SETTINGS, UNITS } from '@/lib/schemas';
import { getNameKey } from '@/lib/text';

import { buildCustomMaterial, buildLines, buildRecipe } from '../../dev/builders';
import { AWKWARD_NAMES } from '../../test/awkwardNames';
import { createFakeServices } from '../../test/fakes';
import { collectBackupContent, restoreBackup } from './backupThunks';
import { createAppStore, type AppStore } from './store';

const PARAMETERS = { seed: 20270111, numRuns: 100 };

const createNumberArbitrary = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const createNameArbitrary = (maxLength: number) =>
  fc.oneof(
    fc.constantFrom(...AWKWARD_NAMES),
    fc.string({ unit: 'binary', minLength: 1, maxLength }),
  );
/** Few values, so two generated installs often share an id. */
const idArbitrary = fc.constantFrom('a', 'b', 'c', 'd', 'e', 'f');
const optionArbitraries = {
  targetRatio: fc.integer({ min: 25, max: 60 }),
  cupGrams: createNumberArbitrary(1, 1000),
  isMoistureDensityEnabled: fc.boolean(),
};

const materialArbitrary = fc
  .record({
    id: idArbitrary,
    name: createNameArbitrary(40),
    category: fc.constantFrom(...CATEGORIES),
    cnRatio: createNumberArbitrary(0.5, 1000),
    nitrogenPct: createNumberArbitrary(0.01, 20),
    moisturePct: fc.option(createNumberArbitrary(0, 97)),
    gramsPerCup: fc.option(createNumberArbitrary(1, 1000)),
    isInert: fc.boolean(),
    cautions: fc.subarray([...CAUTIONS]),
    note: fc.option(fc.string({ unit: 'binary' })),
  })
  .map(buildCustomMaterial);

const lineSpecArbitrary = fc.tuple(
  fc.oneof(materialArbitrary, fc.constantFrom(...BUILT_IN_MATERIALS.map(({ id }) => id))),
  createNumberArbitrary(0.001, 100_000),
  fc.constantFrom(...UNITS),
);

const recipeArbitrary = fc
  .tuple(
    createNameArbitrary(60),
    fc.array(lineSpecArbitrary, { minLength: 1, maxLength: 4 }),
    fc.record({ id: idArbitrary, notes: fc.string({ unit: 'binary' }), ...optionArbitraries }),
  )
  .map(([name, specs, overrides]) => buildRecipe(name, buildLines(...specs), overrides));

const installArbitrary = fc.record({
  materials: fc.uniqueArray(materialArbitrary, { maxLength: 4, selector: ({ id }) => id }),
  recipes: fc.uniqueArray(recipeArbitrary, {
    maxLength: 4,
    comparator: (first, second) =>
      first.id === second.id || getNameKey(first.name) === getNameKey(second.name),
  }),
  settings: fc.record({
    theme: fc.constantFrom(...THEME_SETTINGS),
    defaultUnit: fc.constantFrom(...UNITS),
    guideEnabled: fc.boolean(),
    isHapticsEnabled: fc.boolean(),
    ...optionArbitraries,
  }),
});

function unwrapResult<Value>(result: Result<Value>) {
  if (!result.isOk) throw new Error(result.message);
  return result.value;
}

function restoreInstall(install: Record<string, unknown>, store: AppStore) {
  const content = createAppStore(createFakeServices(install)).dispatch(collectBackupContent());
  const backup = unwrapResult(parseBackup(unwrapResult(serializeBackup(unwrapResult(content)))));
  return unwrapResult(store.dispatch(restoreBackup(backup, true)));
}

it('a backup restored on an empty install gives equal data after a restart', () => {
  const property = fc.property(installArbitrary, (install) => {
    const services = createFakeServices();
    restoreInstall(install, createAppStore(services));

    const { materials, recipes, settings } = createAppStore(services).getState();
    expect({ materials, recipes, settings }).toEqual(install);
  });
  fc.assert(property, PARAMETERS);
});

it('a restore keeps every stored record and unique recipe names', () => {
  const property = fc.property(installArbitrary, installArbitrary, (source, target) => {
    const store = createAppStore(createFakeServices(target));
    restoreInstall(source, store);

    const { materials, recipes } = store.getState();
    expect(materials.slice(0, target.materials.length)).toEqual(target.materials);
    expect(recipes.slice(0, target.recipes.length)).toEqual(target.recipes);
    expect(new Set(recipes.map(({ name }) => getNameKey(name))).size).toBe(recipes.length);
  });
  fc.assert(property, PARAMETERS);
});

it('a second restore of the same backup adds nothing', () => {
  const property = fc.property(installArbitrary, installArbitrary, (source, target) => {
    const store = createAppStore(createFakeServices(target));
    restoreInstall(source, store);

    expect(restoreInstall(source, store)).toMatchObject({ materials: [], recipes: [] });
  });
  fc.assert(property, PARAMETERS);
});
