import { Redirect, useLocalSearchParams, useNavigation } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FolderDown from 'lucide-react-native/icons/folder-down';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { createFileName } from '@/lib/fileNames';
import type { Recipe } from '@/lib/schemas';
import { useServices } from '@/services/ServicesContext';
import { useAppSelector } from '@/state/hooks';
import { selectRecipe } from '@/state/selectors';
import { Button } from '@/ui/Button';
import { ButtonRow } from '@/ui/ButtonRow';
import { ModalSheet } from '@/ui/ModalSheet';
import { Notice } from '@/ui/Notice';
import { TextField } from '@/ui/TextField';
import { showToast } from '@/ui/toast';
import { useSheet } from '@/ui/useSheet';

import { deliverFile, type Destination } from './deliverFile';
import { FormatChoice } from './FormatChoice';
import { useExclusiveTask } from './useExclusiveTask';
import { useRecipeOutput, type RecipeFormat } from './useRecipeOutput';

function ExportForm({ recipe }: { recipe: Recipe }): ReactNode {
  const { exporter } = useServices();
  const navigation = useNavigation();

  const { createFile } = useRecipeOutput(recipe);
  const { runningTask, runTask } = useExclusiveTask<Destination>();
  const [format, setFormat] = useState<RecipeFormat>('pdf');
  const [nameText, setNameText] = useState(recipe.name);
  const [errorTitle, setErrorTitle] = useState<string | null>(null);
  const [sharedNameText, setSharedNameText] = useState(recipe.name);
  const sheet = useSheet({ hasUnsavedEdits: nameText !== sharedNameText });
  const fileName = createFileName(nameText, format);

  async function exportRecipe(destination: Destination): Promise<void> {
    Keyboard.dismiss();
    setErrorTitle(null);
    if (destination === 'share') setSharedNameText(nameText);
    const result = await deliverFile(exporter, createFile(format, fileName), destination);
    // The user can close the sheet while the file is being written.
    const isOpen = navigation.isFocused();
    if (!result.isOk) {
      if (isOpen) setErrorTitle(result.message);
      else showToast({ message: result.message, tone: 'error' });
    } else if (result.value !== null) {
      if (isOpen) sheet.finish();
      showToast({ message: `Saved “${result.value}”` });
    }
  }

  const footer = (
    <>
      {errorTitle && (
        <Notice
          tone="error"
          icon={CircleAlert}
          title={errorTitle}
          text="Your recipe is unchanged. Check that there is free space, then try again or save it somewhere else."
        />
      )}
      <ButtonRow>
        <Button
          label="Share"
          icon={Share}
          isBusy={runningTask === 'share'}
          onPress={() => runTask('share', () => exportRecipe('share'))}
        />
        <Button
          label="Save to a folder"
          icon={FolderDown}
          variant="primary"
          isBusy={runningTask === 'directory'}
          onPress={() => runTask('directory', () => exportRecipe('directory'))}
        />
      </ButtonRow>
    </>
  );

  return (
    <ModalSheet controller={sheet} title="Export recipe" footer={footer}>
      <TextField
        label="File name"
        value={nameText}
        onChangeText={setNameText}
        helperText={`Saves as ${fileName}`}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        selectTextOnFocus
      />
      <FormatChoice value={format} onChange={setFormat} />
    </ModalSheet>
  );
}

export function ExportSheet(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const recipe = useAppSelector((state) => selectRecipe(state, id));
  return recipe ? <ExportForm recipe={recipe} /> : <Redirect href="/recipes" />;
}
