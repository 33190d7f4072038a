import type { ReactNode } from 'react';
import { View } from 'react-native';

import { chooseMaterial } from '@/state/draftThunks';
import { useAppDispatch } from '@/state/hooks';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { BORDER_WIDTH, RADIUS, SPACING } from '@/theme/tokens';
import { AppText } from '@/ui/AppText';
import { Chip } from '@/ui/Chip';

const QUICK_PICKS = [
  { materialId: 'f-kitchen-scraps', label: 'Kitchen scraps' },
  { materialId: 'b-cardboard', label: 'Cardboard' },
  { materialId: 'f-coffee-grounds', label: 'Coffee' },
];

export function EmptyMix(): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  return (
    <View style={styles.card}>
      <AppText variant="subheading" role="heading" isCentered>
        Add your first material
      </AppText>
      <AppText color="onSurfaceVariant" isCentered style={styles.message}>
        Pick what is going in the bin. The ratio updates as you go.
      </AppText>
      <View style={styles.quickPicks}>
        {QUICK_PICKS.map(({ materialId, label }) => (
          <Chip
            key={materialId}
            label={label}
            onPress={() => dispatch(chooseMaterial(materialId))}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: 6,
    padding: SPACING.gap,
    paddingTop: SPACING.gutter,
    borderRadius: RADIUS.card,
    borderWidth: BORDER_WIDTH.field,
    borderStyle: 'dashed',
    borderColor: colors.fieldOutline,
  },
  message: { maxWidth: 280, alignSelf: 'center' },
  quickPicks: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 6 },
}));
