import { useState } from 'react';

/**
 * Mirrors `value` in local state. Inside an `Overlay`, props arrive one render
 * after the keystroke, and a controlled `TextInput` that renders with the stale
 * value reverts its text and loses the cursor position.
 */
export function useInputText(
  value: string,
  onChangeText: (text: string) => void
): [string, (text: string) => void] {
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);

  if (value !== previousValue) {
    setPreviousValue(value);
    setText(value);
  }

  function changeText(nextText: string): void {
    setText(nextText);
    onChangeText(nextText);
  }

  return [text, changeText];
}
