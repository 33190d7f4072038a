import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { navigateBack } from './navigateBack';

/** Fills the window with the background colour and keeps children below the status bar. */
export function Screen({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return <View style={[styles.screen, { paddingTop: insets.top }]}>{children}</View>;
}

interface ScreenHeaderProps {
  /** The small uppercase text above the title. */
  overline: string;
  title: string;
  hasBackButton?: boolean;
  actions?: ReactNode;
}

/** A title above the first length uses smaller type, and above the second takes its own row. */
const LONG_TITLE_LENGTH = 14;
const FULL_WIDTH_TITLE_LENGTH = 28;

export function ScreenHeader({
  overline,
  title,
  hasBackButton = false,
  actions,
}: ScreenHeaderProps): ReactNode {
  const styles = useStyles();
  const hasOwnRow = title.length > FULL_WIDTH_TITLE_LENGTH;
  const heading = (
    <AppText variant={title.length > LONG_TITLE_LENGTH ? 'heading' : 'title'} role="heading">
      {title}
    </AppText>
  );
  return (
    <View style={styles.header}>
      <View style={styles.headerRow}>
        {hasBackButton && (
          <IconButton icon={ArrowLeft} accessibilityLabel="Back" onPress={navigateBack} />
        )}
        <View style={[styles.titles, hasBackButton && styles.titlesAfterButton]}>
          <AppText variant="label" color="primaryText" maxFontSizeMultiplier={1.4}>
            {overline}
          </AppText>
          {!hasOwnRow && heading}
        </View>
        {actions}
      </View>
      {hasOwnRow && heading}
    </View>
  );
}

interface ScreenScrollViewProps {
  children: ReactNode;
  /** Set on a screen that has no tab bar or action bar between it and the home indicator. */
  hasBottomInset?: boolean;
  ref?: Ref<ScrollView>;
}

export function ScreenScrollView({
  children,
  hasBottomInset = false,
  ref,
}: ScreenScrollViewProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = SPACING.section + (hasBottomInset ? insets.bottom : 0);
  return (
    <ScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

export function SectionLabel({ children }: { children: string }): ReactNode {
  return (
    <AppText variant="label" color="onSurfaceVariant" role="heading">
      {children}
    </AppText>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { gap: SPACING.sm, paddingTop: 10 },
  headerRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  titles: { flex: 1 },
  titlesAfterButton: { marginLeft: SPACING.xs },
  content: { gap: SPACING.gap, paddingHorizontal: SPACING.gutter },
}));
