import { useState } from 'react';

/**
 * Holds an input's text beside the input. Inside a dialog the owner's `value` arrives one render late,
 * and writing that stale text back would interrupt Pinyin, Cangjie or handwriting composition.
 */
export function useFieldText(value, onChangeText) {
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setText(value);
  }

  function changeText(newText) {
    setText(newText);
    onChangeText(newText);
  }

  return [text, changeText];
}
