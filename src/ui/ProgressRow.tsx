import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import type { ColorName } from '@/theme/palette';
import { useAppTheme } from '@/theme/themes';
import { RADIUS, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';

interface ProgressRowProps {
  label: string;
  valueText: string;
  /** 0–100. */
  pct: number;
  fill: ColorName;
}

export function ProgressRow({ label, valueText, pct, fill }: ProgressRowProps): ReactNode {
  const styles = useStyles();
  const { colors } = useAppTheme();
  return (
    <View accessible role="group" aria-label={`${label} ${valueText}`} style={styles.container}>
      <View style={styles.text}>
        <AppText variant="small" color="onSurfaceVariant" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="smallBold">{valueText}</AppText>
      </View>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${pct}%`, backgroundColor: colors[fill] }]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: SPACING.xs },
  text: { flexDirection: 'row', gap: SPACING.sm },
  label: { flex: 1 },
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.outlineVariant,
  },
  fill: { height: '100%', borderRadius: RADIUS.pill },
}));
