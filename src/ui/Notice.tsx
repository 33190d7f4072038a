import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import type { ColorName } from '@/theme/palette';
import { RADIUS, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconSource } from './Icon';
import { useAnnouncement } from './useAnnouncement';

type NoticeTone = 'info' | 'warning' | 'error';

interface NoticeProps {
  tone: NoticeTone;
  icon: IconSource;
  title?: string;
  text: string;
}

const TEXT_COLORS: Record<NoticeTone, ColorName> = {
  info: 'onSurfaceVariant',
  warning: 'onWarningContainer',
  error: 'onErrorContainer',
};

export function Notice({ tone, icon, title, text }: NoticeProps): ReactNode {
  const styles = useStyles();
  const color = TEXT_COLORS[tone];
  useAnnouncement(tone === 'error' ? [title, text].filter(Boolean).join('. ') : null);
  return (
    <View style={[styles.notice, styles[tone]]}>
      <Icon source={icon} size={18} color={color} />
      <View style={styles.text}>
        {title ? (
          <AppText variant="smallBold" color={color}>
            {title}
          </AppText>
        ) : null}
        <AppText variant="small" color={color}>
          {text}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 10,
    paddingHorizontal: SPACING.gap,
    paddingVertical: 11,
    borderRadius: RADIUS.control,
  },
  text: { flex: 1 },
  info: { backgroundColor: colors.pressed },
  warning: { backgroundColor: colors.warningContainer },
  error: { backgroundColor: colors.errorContainer },
}));
