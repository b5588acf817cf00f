import { useEffect, useEffectEvent, useState } from 'react';
import { useDebouncedValue } from '../hooks/useDebouncedValue';
import { SearchField } from './SearchField';

/** A SearchField that calls `onChangeText` once typing pauses, so that a keystroke renders only the field. */
export function DebouncedSearchField({ value, onChangeText, ...props }) {
  const [text, setText] = useState(value);
  const debouncedText = useDebouncedValue(text);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    // The owner's echo of `debouncedText` must not overwrite what has been typed since.
    if (value !== debouncedText) setText(value);
  }

  const reportText = useEffectEvent(onChangeText);
  useEffect(() => {
    reportText(debouncedText);
  }, [debouncedText]);

  return <SearchField {...props} value={text} onChangeText={setText} />;
}
