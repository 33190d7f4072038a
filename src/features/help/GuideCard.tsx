import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { useAppTheme } from '@/theme/themes';
import { BORDER_WIDTH, SPACING } from '@/theme/tokens';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';

import type { Guide } from './guideTypes';

interface GuideCardProps {
  guide: Guide;
  illustrationWidth: number;
  /** Shown above the title, with an arrow beside it. */
  overline?: string;
  onPress: () => void;
}

export function GuideCard({
  guide: { title, summary, fill, Illustration },
  illustrationWidth,
  overline,
  onPress,
}: GuideCardProps): ReactNode {
  const styles = useStyles();
  const { colors } = useAppTheme();
  return (
    <Pressable
      role="link"
      aria-label={overline ? `${overline}: ${title}. ${summary}` : `${title}. ${summary}`}
      onPress={onPress}
      style={({ pressed }) => [styles.link, pressed && styles.pressed]}
    >
      <Card style={styles.card}>
        <View style={[styles.picture, { backgroundColor: colors[fill] }]}>
          <Illustration width={illustrationWidth} />
        </View>
        <View style={styles.caption}>
          <View style={styles.text}>
            {overline && (
              <AppText variant="label" color="primaryText">
                {overline}
              </AppText>
            )}
            <AppText variant="subheading" style={styles.title}>
              {title}
            </AppText>
            <AppText variant="small" color="onSurfaceVariant">
              {summary}
            </AppText>
          </View>
          {overline && <Icon source={ArrowRight} />}
        </View>
      </Card>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  link: { flexGrow: 1 },
  pressed: { opacity: 0.8, transform: [{ scale: 0.98 }] },
  card: { flexGrow: 1, overflow: 'hidden', padding: 0, gap: 0 },
  picture: {
    paddingTop: SPACING.sm,
    paddingBottom: 2,
    borderBottomWidth: BORDER_WIDTH.outline,
    borderColor: colors.outline,
  },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gap,
    paddingTop: 9,
    paddingBottom: 12,
  },
  text: { flex: 1, gap: 1 },
  title: { fontSize: 17, lineHeight: 21 },
}));
