import { DEFAULT_SETTINGS } from '@/lib/schemas';

import { buildDraft } from '../../dev/builders';
import { createFakeServices, FakeStorage, US_LOCALE } from '../../test/fakes';
import { buildLine, launchStore, matchFailure } from '../../test/logicHelpers';
import { addToMix, chooseMaterial, moveLineBy, submitEntry } from './draftThunks';
import {
  selectEntryAddition,
  selectEntryPreview,
  selectEntryUnit,
  selectGuideStep,
} from './entrySelectors';
import { amountTyped, materialCleared, unitChosen } from './entrySlice';
import { settingsChanged } from './settingsSlice';
import { createAppStore, type AppStore } from './store';

let store: AppStore;

function fillEntry(materialId: string, amountText: string, unit = 'g') {
  store.dispatch(chooseMaterial(materialId));
  store.dispatch(amountTyped(amountText));
  store.dispatch(unitChosen(unit));
}

function addEntry(materialId: string, amountText: string, unit = 'g') {
  fillEntry(materialId, amountText, unit);
  store.dispatch(submitEntry());
}

function getGuideStep() {
  return selectGuideStep(store.getState(), US_LOCALE);
}

beforeEach(() => {
  store = launchStore(new FakeStorage());
});

describe('submitEntry', () => {
  it('adds once when it is dispatched twice', () => {
    addEntry('b-coir', '200');
    store.dispatch(submitEntry());
    expect(store.getState().draft).toMatchObject({
      lines: [{ materialId: 'b-coir', amount: 200 }],
      dirty: true,
    });
  });

  it('merges a repeated material and unit', () => {
    addEntry('b-coir', '0.1');
    addEntry('b-coir', '0,2');
    expect(store.getState().draft.lines).toMatchObject([{ amount: 0.3 }]);
  });

  it('rejects a merged amount above 100000 inline, and keeps the typed text', () => {
    addEntry('b-coir', '100000');
    addEntry('b-coir', '1');
    expect(store.getState()).toMatchObject({
      draft: { lines: [{ amount: 100_000 }] },
      entry: { amountText: '1' },
    });
    expect(selectEntryAddition(store.getState(), US_LOCALE)).toEqual(matchFailure('over 100000 g'));
  });
});

it('adds nothing through addToMix to a mix of 200 lines', () => {
  store = launchStore(new FakeStorage({ draft: buildDraft(...Array(200).fill(['b-coir', 1])) }));
  expect(store.dispatch(addToMix(buildLine('b-straw', 1)))).toEqual(matchFailure('200 lines'));
  expect(store.getState().draft.lines).toHaveLength(200);
});

it.each([
  [true, ['add']],
  [false, []],
])('with isHapticsEnabled %p, plays %j for an addition', (isHapticsEnabled, expectedEvents) => {
  const services = createFakeServices({ settings: { ...DEFAULT_SETTINGS, isHapticsEnabled } });
  createAppStore(services).dispatch(addToMix(buildLine('b-coir', 1)));
  expect(services.haptics.events).toEqual(expectedEvents);
});

describe('recent materials', () => {
  it('are the last 8, newest first, each once', () => {
    const materialIds = [
      'b-coir',
      'b-straw',
      'b-hemp',
      'f-kale',
      'f-rice',
      'f-pasta',
      'f-bread',
      'm-sand',
      'g-fern',
    ];
    [...materialIds, 'g-fern'].forEach((materialId) => addEntry(materialId, '1'));
    expect(store.getState().recentMaterials.map(({ id }) => id)).toEqual(
      materialIds.slice(1).reverse(),
    );
  });

  it('restore their last unit when chosen', () => {
    addEntry('b-coir', '1', 'cup');
    addEntry('b-coir', '1', 'l');
    store.dispatch(chooseMaterial('b-coir'));
    expect(selectEntryUnit(store.getState())).toBe('l');
  });

  it('do not change the unit of an amount that is already typed', () => {
    addEntry('b-coir', '1', 'l');
    store.dispatch(amountTyped('500'));
    store.dispatch(chooseMaterial('b-coir'));
    expect(selectEntryUnit(store.getState())).toBe('g');
  });
});

describe('the guided highlight', () => {
  it.each([
    ['', 'enterAmount'],
    ['0', 'enterAmount'],
    ['200', 'add'],
  ])('with a material and the amount "%s" is on %s', (amountText, expectedStep) => {
    fillEntry('b-coir', amountText);
    expect(getGuideStep()).toBe(expectedStep);
  });

  it('returns to selectMaterial after an addition', () => {
    addEntry('b-coir', '200');
    expect(getGuideStep()).toBe('selectMaterial');
  });

  it('returns to selectMaterial when the picker is cleared', () => {
    fillEntry('b-coir', '200');
    store.dispatch(materialCleared());
    expect(getGuideStep()).toBe('selectMaterial');
  });

  it('can be disabled', () => {
    store.dispatch(settingsChanged({ guideEnabled: false }));
    expect(getGuideStep()).toBeNull();
  });
});

it('previews the ratio with the entry added', () => {
  addEntry('f-kitchen-scraps', '1', 'kg');
  fillEntry('b-cardboard', '247.6');
  expect(selectEntryPreview(store.getState(), US_LOCALE)?.ratio?.toFixed(1)).toBe('42.0');
});

it.each([
  ['line-0', 1, ['line-1', 'line-0']],
  ['line-0', -1, ['line-0', 'line-1']],
  ['line-1', 1, ['line-0', 'line-1']],
  ['missing', 1, ['line-0', 'line-1']],
])('moves %s by %d to give %j', (lineId, step, expectedIds) => {
  store = launchStore(new FakeStorage({ draft: buildDraft(['b-coir', 1], ['b-straw', 1]) }));
  store.dispatch(moveLineBy(lineId, step));
  expect(store.getState().draft.lines.map(({ id }) => id)).toEqual(expectedIds);
});
