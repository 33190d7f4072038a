import Info from 'lucide-react-native/icons/info';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { getMainCautionSummary } from '@/lib/cautions';
import { formatCnRatio } from '@/lib/lineText';
import { CATEGORY_LABELS, getMaterialTag, TAG_LABELS, type Material } from '@/lib/materials';
import { useFormatter } from '@/state/hooks';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { SPACING } from '@/theme/tokens';
import { AppText } from '@/ui/AppText';
import { CardSegment } from '@/ui/Card';
import { IconButton } from '@/ui/IconButton';
import { useColumnStyle } from '@/ui/useColumnStyle';

import { MaterialTagLabel } from './MaterialTagLabel';
import { openMaterialEditor } from './openMaterialEditor';

interface MaterialRowProps {
  material: Material;
  isFirst: boolean;
  isLast: boolean;
  onSelect: (materialId: string) => void;
}

function describeMaterial(material: Material): string {
  const cautionText = getMainCautionSummary(material);
  return [
    CATEGORY_LABELS[material.category],
    !material.builtIn && 'custom',
    cautionText && cautionText.charAt(0).toLowerCase() + cautionText.slice(1),
  ]
    .filter(Boolean)
    .join(' · ');
}

export const MaterialRow = memo(function MaterialRow({
  material,
  isFirst,
  isLast,
  onSelect,
}: MaterialRowProps): ReactNode {
  const styles = useStyles();
  const textStyle = useColumnStyle(100);
  const cnRatioText = formatCnRatio(material, useFormatter());
  const tag = getMaterialTag(material);
  const description = describeMaterial(material);
  return (
    <CardSegment isFirst={isFirst} isLast={isLast} style={styles.row}>
      <Pressable
        role="button"
        aria-label={`${material.name}, C:N ${cnRatioText}, ${description}, ${TAG_LABELS[tag]}`}
        onPress={() => onSelect(material.id)}
        style={({ pressed }) => [styles.main, pressed && styles.pressed]}
      >
        <View style={styles.line}>
          <AppText variant="bodyBold" style={textStyle}>
            {material.name}
          </AppText>
          <AppText variant="number" style={styles.cnRatio}>
            <AppText variant="numberSmall" color="onSurfaceVariant">
              C:N{' '}
            </AppText>
            {cnRatioText}
          </AppText>
        </View>
        <View style={styles.line}>
          <AppText variant="small" color="onSurfaceVariant" style={textStyle}>
            {description}
          </AppText>
          <MaterialTagLabel tag={tag} />
        </View>
      </Pressable>
      <IconButton
        icon={material.builtIn ? Info : Pencil}
        variant="plain"
        color="onSurfaceVariant"
        accessibilityLabel={`${material.builtIn ? 'About' : 'Edit'} ${material.name}`}
        onPress={() => openMaterialEditor({ id: material.id })}
      />
    </CardSegment>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: { flex: 1, paddingLeft: 14, paddingVertical: SPACING.sm },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  pressed: { backgroundColor: colors.pressed },
  cnRatio: { fontSize: 15 },
}));
