import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { navigateBack } from './navigateBack';
import { useIsNarrow } from './useIsNarrow';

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
  const isNarrow = useIsNarrow();
  const isTitleSmall = title.length > LONG_TITLE_LENGTH || (isNarrow && hasBackButton);
  const hasOwnRow = title.length > FULL_WIDTH_TITLE_LENGTH;
  const heading = (
    <AppText variant={isTitleSmall ? 'heading' : 'title'} role="heading">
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

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingTop: 10 },
  headerRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  titles: { flex: 1 },
  titlesAfterButton: { marginLeft: SPACING.xs },
});
