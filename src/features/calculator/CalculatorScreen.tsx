import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import type { ListRenderItemInfo } from 'react-native';

import { MAX_LINE_COUNT } from '@/lib/limits';
import type { MixLine } from '@/lib/schemas';
import { useServices } from '@/services/ServicesContext';
import { useAppSelector } from '@/state/hooks';
import { selectLines, selectMixAdvice, selectMixOptions, selectMixTotals } from '@/state/selectors';

import { MixPage } from '../mix/MixPage';
import { PageScroller } from '../mix/PageScroller';
import { CalculatorActions } from './CalculatorActions';
import { CalculatorHeader } from './CalculatorHeader';
import { DraggableCell } from './DraggableCell';
import { EmptyMix } from './EmptyMix';
import { EntryCard } from './EntryCard';
import { EntryPreviewMarker } from './EntryPreview';
import { getDisplayIndex } from './LineDragController';
import { MixLineRow } from './MixLineRow';
import { SourceRecipeBanner } from './SourceRecipeBanner';
import { LineDragContext, useLineDrag } from './useLineDrag';
import { useMixFeedback } from './useMixFeedback';

/** In viewport heights. A drag widens the window, because unmounting its row would cancel it. */
const WINDOW_SIZE = { resting: 5, dragging: MAX_LINE_COUNT };

export function CalculatorScreen(): ReactNode {
  const { locale } = useServices();
  const totals = useAppSelector(selectMixTotals);
  const options = useAppSelector(selectMixOptions);
  const advice = useAppSelector((state) => selectMixAdvice(state, locale));
  const lines = useAppSelector(selectLines);
  const [scroller] = useState(() => new PageScroller());
  const dragState = useLineDrag(scroller);
  const { drag, controller } = dragState;
  useMixFeedback(totals, advice);

  const renderLine = useCallback(
    ({ item, index }: ListRenderItemInfo<MixLine>): ReactElement => {
      const displayIndex = getDisplayIndex(index, drag);
      return (
        <MixLineRow
          line={item}
          dragController={controller}
          isFirst={displayIndex === 0}
          isLast={displayIndex === lines.length - 1}
          isDragged={drag?.fromIndex === index}
        />
      );
    },
    [drag, controller, lines.length],
  );

  return (
    <LineDragContext value={dragState}>
      <MixPage
        lines={lines}
        totals={totals}
        options={options}
        advice={advice}
        scroller={scroller}
        header={<CalculatorHeader />}
        previewMarker={<EntryPreviewMarker />}
        belowSummary={
          <>
            <EntryCard />
            <SourceRecipeBanner />
          </>
        }
        actionBar={<CalculatorActions />}
        renderItem={renderLine}
        CellRendererComponent={DraggableCell}
        ListEmptyComponent={EmptyMix}
        windowSize={drag ? WINDOW_SIZE.dragging : WINDOW_SIZE.resting}
      />
    </LineDragContext>
  );
}
