import { useEffect, useState } from 'react';
import { useDispatch, useStore } from 'react-redux';
import { saveReaderPosition } from '../../../store/historySlice';

const SAVE_DELAY_MS = 300;

/** Returns the position that was saved when the reader opened. */
export function useSavedPosition(versionId) {
  const store = useStore();
  const [savedPosition] = useState(() => store.getState().history.readerPositions[versionId] ?? 0);
  return savedPosition;
}

/** Saves `position` once scrolling pauses, since each save is a write to storage. */
export function usePositionSaving(versionId, position) {
  const dispatch = useDispatch();
  useEffect(() => {
    const timer = setTimeout(() => dispatch(saveReaderPosition({ versionId, position })), SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [dispatch, versionId, position]);
}
