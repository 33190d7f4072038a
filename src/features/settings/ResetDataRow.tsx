import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';

import { formatCount } from '@/lib/text';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { resetCustomData } from '@/state/resetThunks';
import { Dialog } from '@/ui/Dialog';
import { ListRow } from '@/ui/ListRow';
import { showToast } from '@/ui/toast';

function ResetDialog({ onClose }: { onClose: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  const materials = useAppSelector((state) =>
    formatCount(state.materials.length, 'custom material'),
  );
  const recipes = useAppSelector((state) => formatCount(state.recipes.length, 'recipe'));
  const lines = useAppSelector((state) => formatCount(state.draft.lines.length, 'line'));

  function handleReset(): void {
    const result = dispatch(resetCustomData());
    showToast(
      result.isOk
        ? { message: 'Your custom data is deleted' }
        : { message: result.message, tone: 'error' },
    );
  }

  return (
    <Dialog
      title="Reset custom data?"
      message={`This deletes ${materials}, ${recipes}, the current mix (${lines}), your recent materials and any damaged data that was set aside. Settings stay. It cannot be undone.`}
      actions={[{ label: 'Reset data', variant: 'danger', onPress: handleReset }]}
      onClose={onClose}
    />
  );
}

export function ResetDataRow(): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        icon={Trash}
        color="error"
        title="Reset custom data"
        description="Delete your materials, recipes and current mix"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <ResetDialog onClose={() => setIsConfirming(false)} />}
    </>
  );
}
