import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Recipe } from '@/lib/schemas';
import { AppText } from '@/ui/AppText';
import { Button } from '@/ui/Button';
import { SectionLabel } from '@/ui/labels';

export function RecipeNotes({ recipe: { id, notes } }: { recipe: Recipe }): ReactNode {
  return (
    <View>
      <View style={styles.heading}>
        <SectionLabel>Notes</SectionLabel>
        <Button
          label={notes ? 'Edit notes' : 'Add notes'}
          variant="link"
          icon={Pencil}
          onPress={() =>
            router.navigate({ pathname: '/sheets/edit-recipe', params: { id, field: 'notes' } })
          }
        />
      </View>
      <AppText selectable color={notes ? 'onSurface' : 'onSurfaceVariant'}>
        {notes || 'Which bin it is for, how often you feed it, how the worms took to it.'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -8,
  },
});
