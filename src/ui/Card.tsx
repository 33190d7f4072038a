import { Children, Fragment, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Divider } from 'react-native-paper';

import { createOffsetShadow, createThemedStyles } from '@/theme/createThemedStyles';
import type { ColorName } from '@/theme/palette';
import { useAppTheme } from '@/theme/themes';
import { BORDER_WIDTH, RADIUS, SHADOW_OFFSET, SPACING } from '@/theme/tokens';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, styles.padded, style]} />;
}

/** The one large coloured card of a screen. Text on it uses onAccent. */
export function HeroCard({
  fill,
  style,
  ...viewProps
}: ViewProps & { fill: ColorName }): ReactNode {
  const styles = useStyles();
  const { colors } = useAppTheme();
  return <Card {...viewProps} style={[styles.hero, { backgroundColor: colors[fill] }, style]} />;
}

/** A card whose children are rows with their own padding, separated by dividers. */
export function ListCard({ children, style, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  return (
    <View {...viewProps} style={[styles.card, styles.clipped, style]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

interface CardSegmentProps extends ViewProps {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a virtualized list. Together the rows look like a ListCard. */
export function CardSegment({
  isFirst,
  isLast,
  style,
  children,
  ...viewProps
}: CardSegmentProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      {...viewProps}
      style={[styles.segment, isFirst && styles.first, isLast && styles.last, style]}
    >
      {children}
      {!isLast && <View style={styles.segmentDivider} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    borderRadius: RADIUS.card,
    borderWidth: BORDER_WIDTH.outline,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  padded: { padding: SPACING.card, gap: SPACING.sm },
  clipped: { overflow: 'hidden' },
  hero: {
    borderRadius: RADIUS.hero,
    boxShadow: createOffsetShadow(SHADOW_OFFSET.hero, colors.shadow),
  },
  divider: { height: BORDER_WIDTH.thin, marginHorizontal: SPACING.gap },
  segment: {
    overflow: 'hidden',
    borderLeftWidth: BORDER_WIDTH.outline,
    borderRightWidth: BORDER_WIDTH.outline,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  first: {
    borderTopWidth: BORDER_WIDTH.outline,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  last: {
    borderBottomWidth: BORDER_WIDTH.outline,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  segmentDivider: {
    position: 'absolute',
    left: SPACING.gap,
    right: SPACING.gap,
    bottom: 0,
    height: BORDER_WIDTH.thin,
    backgroundColor: colors.outlineVariant,
  },
}));
