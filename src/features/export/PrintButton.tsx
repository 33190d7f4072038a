import Download from 'lucide-react-native/icons/download';
import Printer from 'lucide-react-native/icons/printer';
import { useState, type ReactNode } from 'react';

import type { Recipe } from '@/lib/schemas';
import { useServices } from '@/services/ServicesContext';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';

import { openExportSheet } from './openExportSheet';
import { useExclusiveTask } from './useExclusiveTask';
import { useRecipeOutput } from './useRecipeOutput';

export function PrintButton({ recipe }: { recipe: Recipe }): ReactNode {
  const { printer } = useServices();
  const { createDocument } = useRecipeOutput(recipe);
  const { runningTask, runTask } = useExclusiveTask<'print'>();
  const [isUnavailable, setIsUnavailable] = useState(false);

  async function printRecipe(): Promise<void> {
    try {
      await printer.printDocument(createDocument());
    } catch {
      setIsUnavailable(true);
    }
  }

  return (
    <>
      <Button
        label="Print"
        icon={Printer}
        isBusy={runningTask !== null}
        onPress={() => runTask('print', printRecipe)}
      />
      {isUnavailable && (
        <Dialog
          title="Printing unavailable"
          message="This phone could not start printing. Export the recipe as a PDF, and print that from another device."
          actions={[
            {
              label: 'Export instead',
              icon: Download,
              variant: 'primary',
              onPress: () => openExportSheet(recipe.id),
            },
          ]}
          closeLabel="Not now"
          onClose={() => setIsUnavailable(false)}
        />
      )}
    </>
  );
}
