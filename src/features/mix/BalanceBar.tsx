import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getStatusLabel } from '@/lib/status';
import type { Balance } from '@/lib/totals';
import { useFormatter } from '@/state/hooks';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { useAppTheme } from '@/theme/themes';
import { BORDER_WIDTH, RADIUS, SPACING, TOUCH_TARGET } from '@/theme/tokens';
import { AppText } from '@/ui/AppText';
import { Icon } from '@/ui/Icon';

import { STATUS_APPEARANCES } from './statusAppearance';

interface BalanceBarProps {
  /** The balance of a mix that has at least one line. */
  balance: Balance;
  /** Starts the accessible label. */
  name: string;
  hasAlerts?: boolean;
}

/** The ratio and status on one line. */
export function BalanceBar({
  balance: { ratio, status },
  name,
  hasAlerts = false,
}: BalanceBarProps): ReactNode {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const ratioText = useFormatter().formatRatio(ratio);
  const statusLabel = getStatusLabel(status, 1);
  const { fill, icon } = STATUS_APPEARANCES[status];
  return (
    <View
      accessible
      role="group"
      aria-label={`${name} ${ratioText}, ${statusLabel}${hasAlerts ? ', with alerts' : ''}`}
      style={[styles.bar, { backgroundColor: colors[fill] }]}
    >
      <AppText
        variant="numberLarge"
        color="onAccent"
        maxFontSizeMultiplier={1.3}
        style={styles.ratio}
      >
        {ratio === null ? ratioText : `${ratioText} : 1`}
      </AppText>
      <Icon source={icon} size={17} color="onAccent" />
      <AppText
        variant="bodyBold"
        color="onAccent"
        maxFontSizeMultiplier={1.3}
        style={styles.status}
      >
        {statusLabel}
      </AppText>
      {hasAlerts && <Icon source={TriangleAlert} color="onAccent" />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.card,
    borderRadius: RADIUS.control + 4,
    borderWidth: BORDER_WIDTH.outline,
    borderColor: colors.outline,
  },
  ratio: { flexGrow: 1 },
  status: { flexShrink: 1 },
}));
