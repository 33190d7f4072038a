import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useState, type ReactNode } from 'react';

import type { Backup } from '@/lib/backup/backupFile';
import { formatRecordCounts, type RestorePlan } from '@/lib/backup/restorePlan';
import { useServices } from '@/services/ServicesContext';
import { previewRestore, restoreBackup } from '@/state/backupThunks';
import { useAppDispatch } from '@/state/hooks';
import { Dialog } from '@/ui/Dialog';
import { showToast } from '@/ui/toast';

import { useExclusiveTask } from '../export/useExclusiveTask';
import { pickBackup } from './pickBackup';
import { RestorePreviewDialog } from './RestorePreviewDialog';
import { TaskRow } from './TaskRow';

type RestoreStep =
  | { name: 'rejected'; message: string }
  | { name: 'preview'; backup: Backup; plan: RestorePlan }
  | { name: 'interrupted'; message: string; attemptCount: number; retry: () => void };

function describeRestore(plan: RestorePlan, hasAppliedSettings: boolean): string {
  const counts = formatRecordCounts(plan);
  if (counts === '') return 'Restored your settings';
  return `Restored ${counts}${hasAppliedSettings ? ', with your settings' : ''}`;
}

export function RestoreRow(): ReactNode {
  const dispatch = useAppDispatch();
  const { exporter } = useServices();
  const { runningTask, runTask } = useExclusiveTask<'pick'>();
  const [step, setStep] = useState<RestoreStep | null>(null);
  const closeDialog = (): void => setStep(null);

  function handlePick(): void {
    runTask('pick', async () => {
      const result = await pickBackup(exporter);
      if (!result) return;
      setStep(
        result.isOk
          ? { name: 'preview', backup: result.value, plan: dispatch(previewRestore(result.value)) }
          : { name: 'rejected', message: result.message },
      );
    });
  }

  function handleRestore(backup: Backup, shouldApplySettings: boolean, attemptCount = 1): void {
    const result = dispatch(restoreBackup(backup, shouldApplySettings));
    if (result.isOk) {
      showToast({ message: describeRestore(result.value, shouldApplySettings) });
      return;
    }
    const retry = (): void => handleRestore(backup, shouldApplySettings, attemptCount + 1);
    setStep({ name: 'interrupted', message: result.message, attemptCount, retry });
  }

  return (
    <>
      <TaskRow
        icon={ArchiveRestore}
        title="Restore"
        description="Add recipes and materials from a backup file"
        isBusy={runningTask !== null}
        onPress={handlePick}
      />
      {step?.name === 'rejected' && (
        <Dialog
          title="Cannot restore this file"
          message={`${step.message} Nothing was changed.`}
          actions={[{ label: 'Choose another file', variant: 'primary', onPress: handlePick }]}
          onClose={closeDialog}
        />
      )}
      {step?.name === 'preview' && (
        <RestorePreviewDialog
          backup={step.backup}
          plan={step.plan}
          onConfirm={(shouldApplySettings) => handleRestore(step.backup, shouldApplySettings)}
          onClose={closeDialog}
        />
      )}
      {step?.name === 'interrupted' && (
        <Dialog
          // A Dialog acts once, so each failed attempt mounts a new one.
          key={step.attemptCount}
          title="Restore did not finish"
          message={step.message}
          actions={[{ label: 'Try again', variant: 'primary', onPress: step.retry }]}
          closeLabel="Not now"
          onClose={closeDialog}
        />
      )}
    </>
  );
}
