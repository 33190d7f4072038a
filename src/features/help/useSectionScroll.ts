import { useRef, type RefObject } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

interface SectionScroll {
  scrollViewRef: RefObject<KeyboardAwareScrollViewRef | null>;
  /** offset is the section's y within the scroll view's content. */
  recordSectionOffset: (sectionId: string, offset: number) => void;
  scrollToSection: (sectionId: string) => void;
}

/** Jumps to initialSectionId on its first layout only, so a later layout keeps the reader's offset. */
export function useSectionScroll(initialSectionId: string | undefined): SectionScroll {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const offsetsRef = useRef(new Map<string, number>());
  const isMotionReduced = useReducedMotion();

  function recordSectionOffset(sectionId: string, offset: number): void {
    if (sectionId === initialSectionId && !offsetsRef.current.has(sectionId)) {
      scrollViewRef.current?.scrollTo({ y: offset, animated: false });
    }
    offsetsRef.current.set(sectionId, offset);
  }

  function scrollToSection(sectionId: string): void {
    const offset = offsetsRef.current.get(sectionId);
    if (offset === undefined) return;
    scrollViewRef.current?.scrollTo({ y: offset, animated: !isMotionReduced });
  }

  return { scrollViewRef, recordSectionOffset, scrollToSection };
}
