// The page that the calculator and recipe detail share: summary, lines and advice scroll as one
// list above an action bar.
import { useState, type ReactElement, type ReactNode } from 'react';
import {
  FlatList,
  View,
  type FlatListProps,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollViewProps,
} from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { filterAlerts, type Advice } from '@/lib/advice';
import type { MixLine, MixOptions } from '@/lib/schemas';
import type { MixTotals } from '@/lib/totals';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { SPACING } from '@/theme/tokens';
import { ActionBar } from '@/ui/ActionBar';
import { FOCUSED_FIELD_OFFSET, Screen } from '@/ui/Screen';

import { AdviceCard } from './AdviceCard';
import { AlertLine } from './AlertLine';
import { BalanceBar } from './BalanceBar';
import { MixSummaryCard } from './MixSummaryCard';
import type { PageScroller } from './PageScroller';

type ListProps = Pick<
  FlatListProps<MixLine>,
  'renderItem' | 'CellRendererComponent' | 'ListEmptyComponent' | 'windowSize'
>;

interface MixPageProps extends ListProps {
  lines: readonly MixLine[];
  totals: MixTotals;
  options: MixOptions;
  advice: readonly Advice[];
  scroller: PageScroller;
  header: ReactNode;
  previewMarker?: ReactNode;
  belowSummary?: ReactNode;
  belowAdvice?: ReactNode;
  actionBar: ReactNode;
}

/** The scroll offset at which the ratio on the summary card is out of view. */
const PINNED_BAR_OFFSET = 165;

/** The lines that fit below the summary card on a large phone. */
const VISIBLE_LINE_COUNT = 4;

function renderScrollView(props: ScrollViewProps): ReactElement<ScrollViewProps> {
  return <KeyboardAwareScrollView {...props} bottomOffset={FOCUSED_FIELD_OFFSET} />;
}

export function MixPage({
  lines,
  totals,
  options,
  advice,
  scroller,
  header,
  previewMarker,
  belowSummary,
  belowAdvice,
  actionBar,
  ...listProps
}: MixPageProps): ReactNode {
  const styles = useStyles();
  const [isSummaryHidden, setIsSummaryHidden] = useState(false);
  const {
    attachList,
    recordOffset,
    recordViewport,
    recordFooter,
    recordContentSize,
    scrollToFooter,
  } = scroller;
  const alerts = filterAlerts(advice);
  const hasLines = lines.length > 0;

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    recordOffset(nativeEvent.contentOffset.y);
    setIsSummaryHidden(nativeEvent.contentOffset.y > PINNED_BAR_OFFSET);
  }

  return (
    <Screen>
      <View onLayout={recordViewport} style={styles.viewport}>
        <FlatList
          {...listProps}
          ref={attachList}
          testID="mix-page"
          data={lines}
          initialNumToRender={VISIBLE_LINE_COUNT}
          renderScrollComponent={renderScrollView}
          keyboardShouldPersistTaps="handled"
          removeClippedSubviews={false}
          scrollEventThrottle={16}
          onScroll={handleScroll}
          onContentSizeChange={recordContentSize}
          contentContainerStyle={styles.content}
          ListHeaderComponent={
            <View style={styles.header}>
              {header}
              <MixSummaryCard
                totals={totals}
                options={options}
                previewMarker={previewMarker}
                onAlertPress={alerts.length > 0 ? scrollToFooter : undefined}
              />
              {belowSummary}
            </View>
          }
          ListFooterComponent={
            <View onLayout={recordFooter} style={styles.footer}>
              <AdviceCard advice={advice} />
              {belowAdvice}
            </View>
          }
        />
        {isSummaryHidden && hasLines && (
          <View style={styles.pinnedBar}>
            <BalanceBar name="Pinned ratio" balance={totals} hasAlerts={alerts.length > 0} />
          </View>
        )}
      </View>
      {hasLines && (
        <ActionBar>
          <AlertLine alerts={alerts} onPress={scrollToFooter} />
          {actionBar}
        </ActionBar>
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewport: { flex: 1 },
  content: { paddingHorizontal: SPACING.gutter },
  header: { gap: SPACING.gap, paddingBottom: SPACING.gap },
  footer: { gap: SPACING.gap, paddingTop: SPACING.gap, paddingBottom: SPACING.sm },
  pinnedBar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: 6,
    backgroundColor: colors.background,
  },
}));
