import type { FlatList, LayoutChangeEvent } from 'react-native';

import type { MixLine } from '@/lib/schemas';

/** The time for which a jump to the footer follows content that is still being rendered. */
const FOOTER_JUMP_TIMEOUT_MS = 1000;
/** Keeps the footer's top below the pinned ratio bar. */
const FOOTER_TOP_MARGIN = 52;

/** The scroll geometry of a MixPage, kept outside React state so that scrolling renders nothing. */
export class PageScroller {
  offset = 0;
  viewportTop = 0;
  viewportHeight = 0;
  private contentHeight = 0;
  private footerHeight = 0;
  private footerJumpDeadline = 0;
  private list: FlatList<MixLine> | null = null;

  readonly attachList = (list: FlatList<MixLine> | null): void => {
    this.list = list;
  };

  readonly recordOffset = (offset: number): void => {
    this.offset = offset;
  };

  readonly recordViewport = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    this.viewportTop = layout.y;
    this.viewportHeight = layout.height;
  };

  readonly recordFooter = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    this.footerHeight = layout.height;
  };

  readonly recordContentSize = (_width: number, height: number): void => {
    this.contentHeight = height;
    if (Date.now() < this.footerJumpDeadline) this.scrollToFooter();
  };

  readonly scrollToFooter = (): void => {
    this.footerJumpDeadline = Date.now() + FOOTER_JUMP_TIMEOUT_MS;
    const footerOffset = this.contentHeight - this.footerHeight - FOOTER_TOP_MARGIN;
    this.list?.scrollToOffset({ offset: this.clampOffset(footerOffset), animated: true });
  };

  scrollBy(distance: number): void {
    this.offset = this.clampOffset(this.offset + distance);
    this.list?.scrollToOffset({ offset: this.offset, animated: false });
  }

  private clampOffset(offset: number): number {
    return Math.max(0, Math.min(offset, this.contentHeight - this.viewportHeight));
  }
}
