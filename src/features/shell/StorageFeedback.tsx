// Tells the user about storage problems: a dialog for those found at launch, a toast for a write.
import { useEffect, type ReactNode } from 'react';

import { useAppSelector, useAppStore } from '@/state/hooks';
import type { LaunchWarning } from '@/state/storage/loadState';
import { describeWriteFailure, launchWarningDismissed } from '@/state/storageStatusSlice';
import { Dialog } from '@/ui/Dialog';
import { showToast } from '@/ui/toast';

const LAUNCH_WARNINGS: Record<LaunchWarning, { title: string; message: string }> = {
  damaged: {
    title: 'Some saved data was damaged',
    message:
      'Everything readable is still here. The damaged part was set aside, and a backup from Settings includes it.',
  },
  discarded: {
    title: 'Saved data was lost',
    message:
      'The storage file on this phone was damaged, so Wormwell has started afresh. If you have a backup, restore it in Settings.',
  },
  unreadable: {
    title: 'Saved data could not be read',
    message:
      'It has been left untouched. You can keep calculating, but changes may not be saved. Close and reopen Wormwell to try again.',
  },
  newerVersion: {
    title: 'Your data is from a newer Wormwell',
    message:
      'It has been left untouched. You can keep calculating, but nothing can be saved until you update the app.',
  },
};

export function StorageFeedback(): ReactNode {
  const store = useAppStore();
  const launchWarning = useAppSelector((state) => state.storageStatus.launchWarning);

  // A subscription runs within dispatch, so the caller can replace this toast with its own.
  useEffect(() => {
    let reportedFailure = store.getState().storageStatus.lastWriteFailure;
    return store.subscribe(() => {
      const failure = store.getState().storageStatus.lastWriteFailure;
      if (!failure || failure === reportedFailure) return;
      reportedFailure = failure;
      showToast({ message: describeWriteFailure(failure), tone: 'error' });
    });
  }, [store]);

  return (
    launchWarning && (
      <Dialog
        {...LAUNCH_WARNINGS[launchWarning]}
        closeLabel="OK"
        onClose={() => store.dispatch(launchWarningDismissed())}
      />
    )
  );
}
