import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';

import { selectEntryMaterial } from '@/state/entrySelectors';
import { materialCleared } from '@/state/entrySlice';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { TOUCH_TARGET } from '@/theme/tokens';
import { AppText } from '@/ui/AppText';
import { useFieldStyles } from '@/ui/fieldStyles';
import { Icon } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';

const PLACEHOLDER = 'Choose a material';

function openPicker(): void {
  Keyboard.dismiss();
  router.navigate('/sheets/materials');
}

export function MaterialSelect(): ReactNode {
  const fieldStyles = useFieldStyles();
  const dispatch = useAppDispatch();
  const material = useAppSelector(selectEntryMaterial);
  return (
    <View style={styles.container}>
      <Pressable
        role="button"
        aria-label={material ? `Material: ${material.name}` : PLACEHOLDER}
        onPress={openPicker}
        style={({ pressed }) => [
          fieldStyles.frame,
          material && styles.clearable,
          pressed && fieldStyles.pressed,
        ]}
      >
        <AppText
          variant={material ? 'bodyBold' : 'body'}
          color={material ? 'onSurface' : 'onSurfaceVariant'}
          numberOfLines={2}
          style={styles.text}
        >
          {material?.name ?? PLACEHOLDER}
        </AppText>
        {!material && <Icon source={ChevronDown} />}
      </Pressable>
      {material && (
        <View style={styles.clearButton}>
          <IconButton
            icon={X}
            variant="plain"
            accessibilityLabel="Clear material"
            onPress={() => dispatch(materialCleared())}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  clearable: { paddingRight: TOUCH_TARGET },
  text: { flex: 1, fontSize: 16 },
  clearButton: { position: 'absolute', right: 0 },
});
