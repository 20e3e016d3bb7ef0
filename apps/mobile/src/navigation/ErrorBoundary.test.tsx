import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text, ThemeProvider } from '@/design';
import { ErrorBoundary } from './ErrorBoundary';

it('mounts a failed screen again on request', () => {
  jest.spyOn(console, 'error').mockImplementation();
  let isBroken = true;
  function Content() {
    if (isBroken) {
      throw new Error('Render failed');
    }
    return <Text>Bandeja</Text>;
  }
  render(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
    { wrapper: ThemeProvider },
  );
  isBroken = false;

  fireEvent.press(screen.getByText('Volver a cargar'));

  expect(screen.getByText('Bandeja')).toBeVisible();
});
