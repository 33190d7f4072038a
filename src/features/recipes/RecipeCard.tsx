import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { filterAlerts, getMixAdvice } from '@/lib/advice';
import { formatMixSize } from '@/lib/lineText';
import type { Recipe } from '@/lib/schemas';
import { getStatusLabel } from '@/lib/status';
import { calculateMixTotals } from '@/lib/totals';
import { useFormatter } from '@/state/hooks';
import { createOffsetShadow, createThemedStyles } from '@/theme/createThemedStyles';
import { useAppTheme } from '@/theme/themes';
import { BORDER_WIDTH, RADIUS, SHADOW_OFFSET, SPACING } from '@/theme/tokens';
import { AppText } from '@/ui/AppText';
import { Tag } from '@/ui/Tag';

import { STATUS_APPEARANCES } from '../mix/statusAppearance';
import { useUpdatedLabel } from './useUpdatedLabel';

export const RecipeCard = memo(function RecipeCard({ recipe }: { recipe: Recipe }): ReactNode {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const formatter = useFormatter();
  const updatedLabel = useUpdatedLabel(recipe);
  const totals = calculateMixTotals(recipe.lines, recipe);
  const { ratio, status, totalGrams } = totals;
  const [firstAlert] = filterAlerts(getMixAdvice(totals, recipe, formatter));
  const { fill, icon } = STATUS_APPEARANCES[status];
  const ratioText = formatter.formatRatio(ratio);
  const sizeText = formatMixSize(recipe.lines.length, totalGrams, formatter);
  const statusLabel = getStatusLabel(status, recipe.lines.length);

  return (
    <Pressable
      testID="recipe-card"
      role="button"
      aria-label={[recipe.name, ratioText, sizeText, statusLabel, firstAlert?.title, updatedLabel]
        .filter(Boolean)
        .join(', ')}
      onPress={() => router.navigate({ pathname: '/recipe/[id]', params: { id: recipe.id } })}
      style={({ pressed }) => [styles.card, pressed && styles.pressed]}
    >
      <View style={[styles.strip, { backgroundColor: colors[fill] }]} />
      <View style={styles.body}>
        <View style={styles.titleRow}>
          <AppText variant="heading" style={styles.name}>
            {recipe.name}
          </AppText>
          <AppText variant="numberLarge">{ratioText}</AppText>
        </View>
        <AppText variant="small" color="onSurfaceVariant">
          {sizeText}
        </AppText>
        <View style={styles.statusRow}>
          <Tag label={statusLabel} fill={fill} icon={icon} />
          {firstAlert && <Tag label={firstAlert.title} fill="highlight" icon={TriangleAlert} />}
          <AppText variant="small" color="onSurfaceVariant" style={styles.date}>
            {updatedLabel}
          </AppText>
        </View>
      </View>
    </Pressable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  card: {
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: BORDER_WIDTH.outline,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    boxShadow: createOffsetShadow(SHADOW_OFFSET.button, colors.cardShadow),
  },
  date: { marginLeft: 'auto' },
  pressed: { backgroundColor: colors.pressed },
  strip: { height: 8 },
  body: { gap: SPACING.xs, padding: 14, paddingTop: 10 },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.gap },
  name: { flex: 1, fontSize: 21 },
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',

    gap: SPACING.xs,
    marginTop: 2,
  },
}));
