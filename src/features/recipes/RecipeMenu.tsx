import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';

import type { Recipe } from '@/lib/schemas';
import { useAppDispatch } from '@/state/hooks';
import { deleteRecipe, duplicateRecipe } from '@/state/recipeThunks';
import { Dialog } from '@/ui/Dialog';
import { IconButton } from '@/ui/IconButton';
import { navigateBack } from '@/ui/navigateBack';
import { showToast } from '@/ui/toast';

interface RecipeMenuProps {
  recipe: Recipe;
  onDeleted: () => void;
}

export function RecipeMenu({ recipe, onDeleted }: RecipeMenuProps): ReactNode {
  const dispatch = useAppDispatch();
  const [openDialog, setOpenDialog] = useState<'menu' | 'delete' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);

  function handleRename(): void {
    router.navigate({ pathname: '/sheets/edit-recipe', params: { id: recipe.id, field: 'name' } });
  }

  function handleDuplicate(): void {
    const result = dispatch(duplicateRecipe(recipe));
    if (!result.isOk) return;
    router.setParams({ id: result.value.id });
    showToast({ message: `Saved a copy as “${result.value.name}”` });
  }

  function handleDelete(): void {
    if (!dispatch(deleteRecipe(recipe.id)).isOk) return;
    onDeleted();
    navigateBack();
    showToast({ message: `Deleted “${recipe.name}”` });
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        accessibilityLabel="More actions"
        onPress={() => setOpenDialog('menu')}
      />
      {openDialog === 'menu' && (
        <Dialog
          title={recipe.name}
          isMenu
          actions={[
            { label: 'Rename', icon: Pencil, onPress: handleRename },
            { label: 'Duplicate', icon: Copy, onPress: handleDuplicate },
            {
              label: 'Delete',
              icon: Trash,
              variant: 'danger',
              onPress: () => setOpenDialog('delete'),
            },
          ]}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'delete' && (
        <Dialog
          title={`Delete “${recipe.name}”?`}
          message="This cannot be undone."
          actions={[{ label: 'Delete recipe', variant: 'danger', onPress: handleDelete }]}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
