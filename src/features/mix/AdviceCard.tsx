import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { Advice } from '@/lib/advice';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { RADIUS, SPACING } from '@/theme/tokens';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';

import { ADVICE_GUIDE_LINKS, openGuide } from '../help/guideLinks';
import { ADVICE_ICONS } from './adviceIcons';

function AdviceRow({ advice: { topic, isAlert, title, text } }: { advice: Advice }): ReactNode {
  const styles = useStyles();
  const titleColor = isAlert ? 'onWarningContainer' : 'onSurface';
  const textColor = isAlert ? 'onWarningContainer' : 'onSurfaceVariant';
  return (
    <Pressable
      role="link"
      aria-label={`${title}. ${text}`}
      accessibilityHint="Opens the guide"
      onPress={() => openGuide(ADVICE_GUIDE_LINKS[topic])}
      style={({ pressed }) => [styles.row, isAlert && styles.alertRow, pressed && styles.pressed]}
    >
      <Icon source={ADVICE_ICONS[topic]} color={titleColor} />
      <View style={styles.text}>
        <AppText variant="bodyBold" color={titleColor}>
          {title}
        </AppText>
        <AppText variant="small" color={textColor}>
          {text}
        </AppText>
      </View>
      <Icon source={ChevronRight} size={18} color={textColor} />
    </Pressable>
  );
}

/** Renders nothing when there is no advice. */
export function AdviceCard({ advice }: { advice: readonly Advice[] }): ReactNode {
  const styles = useStyles();
  if (advice.length === 0) return null;
  return (
    <Card style={styles.card}>
      <AppText variant="subheading" role="heading" style={styles.heading}>
        Before it goes in the bin
      </AppText>
      {advice.map((item) => (
        <AdviceRow key={item.topic} advice={item} />
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: SPACING.sm, gap: 6 },
  heading: { paddingHorizontal: 10, paddingTop: 6 },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 10,
    padding: 10,
    borderRadius: RADIUS.control,
  },
  alertRow: { backgroundColor: colors.warningContainer },
  pressed: { opacity: 0.7 },
  text: { flex: 1 },
}));
