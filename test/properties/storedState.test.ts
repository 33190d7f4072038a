import * as fc from 'fast-check';

import { loadState } from '@/state/storage/loadState';

import { FakeStorage } from '../fakes';
import { launchStore } from '../logicHelpers';
import { performUserAction, userActionArbitrary } from '../model/userActions';
import { RUN_PARAMETERS } from './arbitraries';

it('loads exactly the state that any sequence of actions leaves', () => {
  fc.assert(
    fc.property(fc.array(userActionArbitrary, { maxLength: 60, size: 'max' }), (actions) => {
      const storage = new FakeStorage();
      const store = launchStore(storage);

      actions.forEach((action) => performUserAction(store, action));

      const { materials, recipes, draft, settings, recentMaterials, storageStatus } =
        store.getState();
      expect(storageStatus.lastWriteFailure).toBeNull();
      expect(loadState(storage)).toEqual({
        state: { materials, recipes, draft, settings, recentMaterials },
        readOnlyKeys: [],
        launchWarning: null,
      });
    }),
    { ...RUN_PARAMETERS, numRuns: 150 },
  );
});
