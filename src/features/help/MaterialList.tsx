import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { getMainCautionSummary } from '@/lib/cautions';
import { getBuiltInMaterial } from '@/lib/library';
import { formatCnRatio } from '@/lib/lineText';
import { getMaterialTag, TAG_LABELS } from '@/lib/materials';
import { useFormatter } from '@/state/hooks';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { SPACING } from '@/theme/tokens';
import { AppText } from '@/ui/AppText';
import { ListCard } from '@/ui/Card';
import { Icon } from '@/ui/Icon';

import { MaterialTagLabel } from '../materials/MaterialTagLabel';
import { openMaterialEditor } from '../materials/openMaterialEditor';

function MaterialLink({ materialId }: { materialId: string }): ReactNode {
  const styles = useStyles();
  const material = getBuiltInMaterial(materialId);
  const tag = getMaterialTag(material);
  const cautionText = getMainCautionSummary(material);
  const ratioText = `C:N ${formatCnRatio(material, useFormatter())}`;
  const details = cautionText ? `${ratioText} · ${cautionText}` : ratioText;
  return (
    <Pressable
      role="button"
      aria-label={`${material.name}, ${TAG_LABELS[tag]}, ${details}`}
      accessibilityHint="Shows its values and sources"
      onPress={() => openMaterialEditor({ id: materialId })}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <View style={styles.text}>
        <AppText variant="bodyBold">{material.name}</AppText>
        <View style={styles.details}>
          <MaterialTagLabel tag={tag} />
          <AppText variant="small" color="onSurfaceVariant" style={styles.detailText}>
            {details}
          </AppText>
        </View>
      </View>
      <Icon source={ChevronRight} size={18} color="onSurfaceVariant" />
    </Pressable>
  );
}

/** Built-in materials, each of which opens its sheet. */
export function MaterialList({ materialIds }: { materialIds: readonly string[] }): ReactNode {
  return (
    <ListCard>
      {materialIds.map((materialId) => (
        <MaterialLink key={materialId} materialId={materialId} />
      ))}
    </ListCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.gap,
    paddingVertical: 10,
  },
  pressed: { backgroundColor: colors.pressed },
  text: { flex: 1, gap: SPACING.xs },
  details: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  detailText: { flex: 1 },
}));
