import { fireEvent, render, screen } from '@testing-library/react-native';
import { Touchable } from './Touchable';

it('offers its long press as a screen reader action', () => {
  const onLongPress = jest.fn();
  render(<Touchable onLongPress={onLongPress} />);

  fireEvent(screen.getByRole('button'), 'accessibilityAction');

  expect(onLongPress).toHaveBeenCalled();
});
