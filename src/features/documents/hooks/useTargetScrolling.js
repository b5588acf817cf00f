import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';

const MAX_SCROLL_ATTEMPT_COUNT = 4;
const OFFSET_TOLERANCE = 2;
const MAX_TARGET_DEPTH = 0.6;

const getViewportTop = (list) => list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset();

function getExpectedTop(list, { rowIndex, fraction, leadRowIndex }) {
  const { y, height } = list.getLayout(rowIndex);
  const pointY = y + fraction * height;
  if (leadRowIndex === undefined) return pointY;
  return Math.max(list.getLayout(leadRowIndex).y, pointY - MAX_TARGET_DEPTH * list.getWindowSize().height);
}

// The row that ends exactly at the top of the viewport is not in view.
function getVisibleRange(list) {
  const { startIndex, endIndex } = list.computeVisibleIndices();
  const layout = list.getLayout(startIndex);
  if (!layout) return null;
  const isAbove = layout.y + layout.height - getViewportTop(list) <= OFFSET_TOLERANCE;
  return { startIndex: isAbove ? Math.min(startIndex + 1, endIndex) : startIndex, endIndex };
}

/**
 * Returns the props that make a VirtualList scroll to each new ReaderTarget, and back to the text that
 * was in view whenever `layoutKey` changes, as on rotation.
 */
export function useTargetScrolling({ target, layoutKey, onVisibleRangeChange }) {
  const listRef = useRef(null);
  const anchorRef = useRef(target);
  const activeScrollRef = useRef(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const [initialScrollIndex] = useState(target.leadRowIndex);

  function reportVisibleRange() {
    const range = getVisibleRange(listRef.current);
    if (range) onVisibleRangeChange(range);
    return range;
  }

  // A row's height is an estimate until it is drawn, so one scroll can miss.
  const scrollToAnchor = useEffectEvent(async () => {
    const anchor = anchorRef.current;
    const scroll = {};
    const isActive = () => activeScrollRef.current === scroll && listRef.current;
    activeScrollRef.current = scroll;
    for (let attempt = 0; attempt < MAX_SCROLL_ATTEMPT_COUNT; attempt += 1) {
      const list = listRef.current;
      const viewOffset = getExpectedTop(list, anchor) - list.getLayout(anchor.rowIndex).y;
      await list.scrollToIndex({ index: anchor.rowIndex, viewOffset, animated: false });
      if (!isActive()) return;
      if (Math.abs(getExpectedTop(list, anchor) - getViewportTop(list)) <= OFFSET_TOLERANCE) break;
    }
    activeScrollRef.current = null;
    reportVisibleRange();
  });

  useLayoutEffect(() => {
    anchorRef.current = target;
  }, [target]);

  useEffect(() => {
    if (isLoaded && layoutKey !== null) scrollToAnchor();
  }, [isLoaded, target, layoutKey]);

  function trackScroll() {
    const list = listRef.current;
    if (!isLoaded || layoutKey === null || activeScrollRef.current) return;
    const range = reportVisibleRange();
    if (!range) return;
    const { y, height } = list.getLayout(range.startIndex);
    anchorRef.current = { rowIndex: range.startIndex, fraction: (getViewportTop(list) - y) / height };
  }

  return {
    ref: listRef,
    initialScrollIndex,
    onLoad: () => setIsLoaded(true),
    onScroll: trackScroll,
    onScrollBeginDrag: () => (activeScrollRef.current = null),
  };
}
