import { useRef } from 'react';
import type { TextInputSelectionChangeEvent } from 'react-native';

/** Inserts text at an input's cursor, or at its end until the input reports a selection. */
export function useCursorInsertion(value: string, onChange: (value: string) => void) {
  // A phone can report a selection before the text that moved it, so the index is stored as it is.
  const cursorIndexRef = useRef(Infinity);

  return {
    trackSelection: ({ nativeEvent }: TextInputSelectionChangeEvent) => {
      cursorIndexRef.current = nativeEvent.selection.end;
    },
    insertText: (text: string) => {
      const cursorIndex = cursorIndexRef.current;
      cursorIndexRef.current += text.length;
      onChange(value.slice(0, cursorIndex) + text + value.slice(cursorIndex));
    },
  };
}
