import { useEffect, useEffectEvent, useRef, type ComponentProps, type RefObject } from 'react';
import type { LayoutChangeEvent, LayoutRectangle, ScrollView } from 'react-native';

/** The space left above a sentence that is scrolled into view. */
const TOP_MARGIN = 96;

interface SentenceScrolling {
  scrollViewProps: ComponentProps<typeof ScrollView> & { ref: RefObject<ScrollView | null> };
  /** Sentences must be direct children of the scroll view's content. */
  handleSentenceLayout: (sentenceIndex: number, event: LayoutChangeEvent) => void;
}

/** Keeps the current sentence in view. onPositionChange receives it, or the top sentence if the learner scrolls away. */
export function useSentenceScrolling(
  currentIndex: number,
  onPositionChange?: (sentenceIndex: number) => void,
): SentenceScrolling {
  const scrollViewRef = useRef<ScrollView>(null);
  const layoutsRef = useRef<(LayoutRectangle | undefined)[]>([]);
  const viewportRef = useRef({ y: 0, height: 0 });
  const reportedIndexRef = useRef(currentIndex);

  function isVisible(layout: LayoutRectangle | undefined): boolean {
    const { y, height } = viewportRef.current;
    return layout !== undefined && layout.y >= y && layout.y + layout.height <= y + height;
  }

  function reportPosition(sentenceIndex: number): void {
    if (sentenceIndex === -1 || sentenceIndex === reportedIndexRef.current) return;
    reportedIndexRef.current = sentenceIndex;
    onPositionChange?.(sentenceIndex);
  }

  function revealCurrentSentence(animated: boolean): void {
    const layout = layoutsRef.current[currentIndex];
    if (layout && !isVisible(layout))
      scrollViewRef.current?.scrollTo({ y: currentIndex === 0 ? 0 : layout.y - TOP_MARGIN, animated });
  }

  const handleIndexChange = useEffectEvent(() => {
    revealCurrentSentence(true);
    reportPosition(currentIndex);
  });
  useEffect(() => handleIndexChange(), [currentIndex]);

  return {
    scrollViewProps: {
      ref: scrollViewRef,
      scrollEventThrottle: 200,
      onLayout: event => {
        viewportRef.current.height = event.nativeEvent.layout.height;
      },
      onScroll: event => {
        viewportRef.current.y = event.nativeEvent.contentOffset.y;
        reportPosition(
          isVisible(layoutsRef.current[currentIndex]) ? currentIndex : layoutsRef.current.findIndex(isVisible),
        );
      },
    },
    handleSentenceLayout: (sentenceIndex, event) => {
      const isFirstLayout = layoutsRef.current[sentenceIndex] === undefined;
      layoutsRef.current[sentenceIndex] = event.nativeEvent.layout;
      if (isFirstLayout && sentenceIndex === currentIndex) revealCurrentSentence(false);
    },
  };
}
