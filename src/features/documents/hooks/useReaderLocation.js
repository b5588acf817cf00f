import { useState } from 'react';

/** Holds the ReaderTarget, and derives the row and the page being read from the rows in view. */
export function useReaderLocation(rows, createOpeningTarget) {
  const [target, setTarget] = useState(createOpeningTarget);
  const [visibleRange, setVisibleRange] = useState(null);
  const isTargetVisible =
    !visibleRange || (visibleRange.startIndex <= target.rowIndex && target.rowIndex <= visibleRange.endIndex);
  const rowIndex = isTargetVisible ? target.rowIndex : visibleRange.startIndex;
  return {
    target,
    rowIndex,
    page: isTargetVisible ? target.page : rows[rowIndex].page,
    goToTarget(newTarget) {
      setTarget(newTarget);
      setVisibleRange(null);
    },
    changeVisibleRange(range) {
      const isSameRange =
        range.startIndex === visibleRange?.startIndex && range.endIndex === visibleRange.endIndex;
      if (!isSameRange) setVisibleRange(range);
    },
  };
}
