import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import type { MixStatus } from '@/lib/schemas';
import { getStatusLabel } from '@/lib/status';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { RADIUS } from '@/theme/tokens';
import { AppText } from '@/ui/AppText';
import { Icon } from '@/ui/Icon';

import { openGuide, STATUS_GUIDE_LINKS } from '../help/guideLinks';
import { STATUS_APPEARANCES } from './statusAppearance';

export const STATUS_CHIP_HEIGHT = 30;

export function StatusChip({
  status,
  lineCount,
}: {
  status: MixStatus;
  lineCount: number;
}): ReactNode {
  const styles = useStyles();
  const label = getStatusLabel(status, lineCount);
  return (
    <Pressable
      role="link"
      aria-label={`Status: ${label}`}
      accessibilityHint="Opens the guide for this status"
      hitSlop={9}
      onPress={() => openGuide(STATUS_GUIDE_LINKS[status])}
      style={({ pressed }) => [styles.chip, pressed && styles.pressed]}
    >
      <Icon source={STATUS_APPEARANCES[status].icon} size={15} color="onAccentInverse" />
      <AppText variant="smallBold" color="onAccentInverse" maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    height: STATUS_CHIP_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingLeft: 10,
    paddingRight: 12,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.onAccent,
  },
  pressed: { opacity: 0.75 },
}));
