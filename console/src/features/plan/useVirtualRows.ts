import { defaultRangeExtractor, useWindowVirtualizer } from '@tanstack/react-virtual';
import { useCallback, useDeferredValue, useLayoutEffect, useRef, useState } from 'react';

/** Keeps a row that is scrolled to clear of the sticky day header. */
const scrollPaddingPx = 64;

/**
 * Virtualises rows of known heights in the scrolling window. The row at `pinnedIndex` stays
 * mounted, so that a card in it keeps its focus or its drag.
 */
export function useVirtualRows(rowHeights: number[], pinnedIndex = -1) {
  const containerRef = useRef<HTMLDivElement>(null);
  const [scrollMargin, setScrollMargin] = useState(0);
  useLayoutEffect(() => {
    // Notices above the rows come and go, which resizes the body.
    const observer = new ResizeObserver(() => {
      const top = containerRef.current?.getBoundingClientRect().top ?? 0;
      setScrollMargin(Math.round(top + window.scrollY));
    });
    observer.observe(document.body);
    return () => observer.disconnect();
  }, []);

  const virtualizer = useWindowVirtualizer({
    count: rowHeights.length,
    estimateSize: index => rowHeights[index] ?? 0,
    // The virtualizer computes its offsets anew when this function changes.
    getItemKey: useCallback((index: number) => `${index}:${rowHeights[index]}`, [rowHeights]),
    rangeExtractor: useCallback<typeof defaultRangeExtractor>(
      range => {
        const indexes = new Set([...defaultRangeExtractor(range), pinnedIndex]);
        return [...indexes].filter(index => index >= 0).sort((first, second) => first - second);
      },
      [pinnedIndex],
    ),
    overscan: 2,
    useFlushSync: false,
    scrollMargin,
    scrollPaddingStart: scrollPaddingPx,
    scrollPaddingEnd: scrollPaddingPx,
  });

  // A deferred render yields to the browser, so a jump that replaces every row is no long task.
  const virtualItems = useDeferredValue(virtualizer.getVirtualItems());

  return {
    containerRef,
    totalHeight: virtualizer.getTotalSize(),
    scrollToIndex: virtualizer.scrollToIndex,
    virtualRows: virtualItems.map(({ index, start, size }) => ({
      index,
      top: start - scrollMargin,
      height: size,
    })),
  };
}
