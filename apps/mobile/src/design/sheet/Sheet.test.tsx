import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { renderWithProviders } from '@test/render';
import { Sheet, spacing } from '..';

const KEYBOARD_HEIGHT = 336;

function TagsSheet({ isOpen }: { isOpen: boolean }) {
  return <Sheet isOpen={isOpen} title="Etiquetas" onClose={jest.fn()} />;
}

afterEach(() => jest.mocked(useKeyboardState).mockReturnValue(0));

it('pads its content by the height of the keyboard', () => {
  jest.mocked(useKeyboardState).mockReturnValue(KEYBOARD_HEIGHT);

  renderWithProviders(<TagsSheet isOpen />);

  expect(screen.getByLabelText('Etiquetas')).toHaveStyle({
    paddingBottom: KEYBOARD_HEIGHT + spacing.lg,
  });
});

describe('on Android', () => {
  let platform: jest.ReplaceProperty<typeof Platform.OS>;
  beforeEach(() => {
    platform = jest.replaceProperty(Platform, 'OS', 'android');
  });
  afterEach(() => platform.restore());

  // The library's mock renders a sheet inside the screen, so the underlay is read directly.
  const isUnderlayHidden = () =>
    screen.getByTestId('sheet-underlay', { hidden: true }).props['aria-hidden'] as boolean;

  it('hides the screen from TalkBack while it is open', () => {
    renderWithProviders(<TagsSheet isOpen />);

    expect(isUnderlayHidden()).toBe(true);
  });

  it('reveals the screen once it closes', () => {
    const { view } = renderWithProviders(<TagsSheet isOpen />);

    view.rerender(<TagsSheet isOpen={false} />);

    expect(isUnderlayHidden()).toBe(false);
  });
});
