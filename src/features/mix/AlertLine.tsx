import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import type { Advice } from '@/lib/advice';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { BORDER_WIDTH, RADIUS, SPACING } from '@/theme/tokens';
import { AppText } from '@/ui/AppText';
import { Icon } from '@/ui/Icon';

interface AlertLineProps {
  /** Most severe first. */
  alerts: readonly Advice[];
  onPress: () => void;
}

/** Names the most severe alert. Renders nothing when there is none. */
export function AlertLine({
  alerts: [firstAlert, ...otherAlerts],
  onPress,
}: AlertLineProps): ReactNode {
  const styles = useStyles();
  if (!firstAlert) return null;
  const text =
    otherAlerts.length > 0 ? `${firstAlert.title} · ${otherAlerts.length} more` : firstAlert.title;
  return (
    <Pressable
      role="button"
      aria-label={`Alert: ${text}`}
      hitSlop={5}
      onPress={onPress}
      style={({ pressed }) => [styles.line, pressed && styles.pressed]}
    >
      <Icon source={TriangleAlert} size={17} color="onWarningContainer" />
      <AppText
        variant="smallBold"
        color="onWarningContainer"
        maxFontSizeMultiplier={1.4}
        style={styles.text}
      >
        {text}
      </AppText>
      <Icon source={ChevronRight} size={17} color="onWarningContainer" />
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  line: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 12,
    borderRadius: RADIUS.control,
    borderWidth: BORDER_WIDTH.field,
    borderColor: colors.highlightOutline,
    backgroundColor: colors.warningContainer,
  },
  pressed: { opacity: 0.7 },
  text: { flex: 1 },
}));
