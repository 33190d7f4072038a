import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Recipe } from '@/lib/schemas';
import { useAppDispatch } from '@/state/hooks';
import { loadRecipe } from '@/state/recipeThunks';
import { Button } from '@/ui/Button';
import { ButtonRow } from '@/ui/ButtonRow';

import { openExportSheet } from '../export/openExportSheet';
import { PrintButton } from '../export/PrintButton';
import { useLeaveDraft } from './useLeaveDraft';

export function RecipeActionBar({ recipe }: { recipe: Recipe }): ReactNode {
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const { requestLeave, prompt } = useLeaveDraft('replace', () => {
    dispatch(loadRecipe(recipe.id));
    router.dismissTo('/');
  });
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <Button label="Load into calculator" variant="primary" onPress={requestLeave} />
      <ButtonRow>
        <PrintButton recipe={recipe} />
        <Button label="Export" icon={Download} onPress={() => openExportSheet(recipe.id)} />
      </ButtonRow>
      {prompt}
    </View>
  );
}

const styles = StyleSheet.create({ bar: { gap: 10 } });
