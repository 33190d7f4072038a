import Archive from 'lucide-react-native/icons/archive';
import { useState, type ReactNode } from 'react';

import { createBackupFileName, serializeBackup, type BackupContent } from '@/lib/backup/backupFile';
import type { Result } from '@/lib/result';
import { useServices } from '@/services/ServicesContext';
import { collectBackupContent } from '@/state/backupThunks';
import { useAppDispatch } from '@/state/hooks';
import { Dialog } from '@/ui/Dialog';
import { showToast } from '@/ui/toast';

import { deliverFile, type Destination } from '../export/deliverFile';
import { useExclusiveTask } from '../export/useExclusiveTask';
import { BackupDialog } from './BackupDialog';
import { TaskRow } from './TaskRow';

export function BackupRow(): ReactNode {
  const dispatch = useAppDispatch();
  const { exporter } = useServices();
  const { runningTask, runTask } = useExclusiveTask<Destination>();
  /** The content to confirm, or the reason that there can be no backup. */
  const [prompt, setPrompt] = useState<Result<BackupContent> | null>(null);
  const closePrompt = (): void => setPrompt(null);

  async function writeBackup(content: BackupContent, destination: Destination): Promise<void> {
    const text = serializeBackup(content);
    if (!text.isOk) {
      setPrompt(text);
      return;
    }
    const fileName = createBackupFileName(content);
    const file = { format: 'json', fileName, text: text.value } as const;
    const result = await deliverFile(exporter, file, destination);
    if (!result.isOk) {
      const action = { label: 'Try again', onPress: openPrompt };
      showToast({ message: result.message, tone: 'error', action });
    } else if (result.value !== null) {
      showToast({ message: `Saved “${result.value}”` });
    }
  }

  function openPrompt(): void {
    setPrompt(dispatch(collectBackupContent()));
  }

  return (
    <>
      <TaskRow
        icon={Archive}
        title="Back up"
        description="Save your recipes, materials and settings to a file"
        isBusy={runningTask !== null}
        onPress={openPrompt}
      />
      {prompt?.isOk === true && (
        <BackupDialog
          content={prompt.value}
          onConfirm={(destination) =>
            runTask(destination, () => writeBackup(prompt.value, destination))
          }
          onClose={closePrompt}
        />
      )}
      {prompt?.isOk === false && (
        <Dialog
          title="Cannot back up"
          message={prompt.message}
          closeLabel="OK"
          onClose={closePrompt}
        />
      )}
    </>
  );
}
