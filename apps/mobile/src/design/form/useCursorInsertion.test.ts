import { renderHook } from '@testing-library/react-native';
import type { TextInputSelectionChangeEvent } from 'react-native';
import { useCursorInsertion } from './useCursorInsertion';

function renderInsertion(initialValue: string) {
  const onChange = jest.fn();
  const { result, rerender } = renderHook((value: string) => useCursorInsertion(value, onChange), {
    initialProps: initialValue,
  });
  const moveCursor = (index: number) =>
    result.current.trackSelection({
      nativeEvent: { selection: { start: index, end: index } },
    } as TextInputSelectionChangeEvent);
  return { result, onChange, moveCursor, setValue: rerender };
}

it('appends until the input reports a selection', () => {
  const { result, onChange } = renderInsertion('Hola ');

  result.current.insertText('Ana');

  expect(onChange).toHaveBeenCalledWith('Hola Ana');
});

it('inserts at a cursor that was reported before its text', () => {
  const { result, onChange, moveCursor, setValue } = renderInsertion('Hola x');
  moveCursor(5);
  setValue('Hola ');

  result.current.insertText('Ana');

  expect(onChange).toHaveBeenCalledWith('Hola Ana');
});

it('inserts a second text after the first', () => {
  const { result, onChange, moveCursor, setValue } = renderInsertion('Hola !');
  moveCursor(5);
  result.current.insertText('Ana');
  setValue('Hola Ana!');

  result.current.insertText(' Ruiz');

  expect(onChange).toHaveBeenLastCalledWith('Hola Ana Ruiz!');
});
