import './intlPolyfills';

import { fireEvent, render, screen } from '@testing-library/react-native';

import { DateTimePicker } from './pickers';
import { AuthorizationWebView, HtmlView } from './webViews';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('react-native-modal-datetime-picker', () => 'DateTimePickerModal');

it('passes the authorization redirect to the app', () => {
  const onRedirect = jest.fn();
  render(
    <AuthorizationWebView
      url="https://provider.example"
      redirectPrefix="alaorden://"
      onRedirect={onRedirect}
      accessibilityLabel="Conectar"
    />,
  );

  fireEvent(screen.getByLabelText('Conectar'), 'shouldStartLoadWithRequest', {
    url: 'alaorden://channels',
  });

  expect(onRedirect).toHaveBeenCalledWith('alaorden://channels');
});

describe('HtmlView', () => {
  const onOpenLink = jest.fn();

  function postMessage(message: object) {
    render(<HtmlView html="<p>Hola</p>" onOpenLink={onOpenLink} accessibilityLabel="Correo" />);
    const nativeEvent = { data: JSON.stringify(message) };
    fireEvent(screen.getByLabelText('Correo'), 'message', { nativeEvent });
  }

  it('takes the height of its content', () => {
    postMessage({ height: 420 });

    expect(screen.root).toHaveStyle({ height: 420 });
  });

  it('passes a tapped link to the app', () => {
    postMessage({ url: 'https://tienda.example' });

    expect(onOpenLink).toHaveBeenCalledWith('https://tienda.example');
  });
});

it("reads the picked time in the workspace's time zone", () => {
  const onConfirm = jest.fn();
  render(
    <DateTimePicker
      isVisible
      mode="datetime"
      value={new Date()}
      timeZone="America/Bogota"
      isDark
      confirmLabel="Listo"
      cancelLabel="Cancelar"
      onConfirm={onConfirm}
      onCancel={jest.fn()}
    />,
  );

  fireEvent(screen.root, 'confirm', new Date(2027, 2, 15, 15, 30));

  expect(onConfirm).toHaveBeenCalledWith(new Date('2027-03-15T20:30:00Z'));
});

it("keeps an open picker's date when the value changes", () => {
  const createPicker = (value: Date) => (
    <DateTimePicker
      isVisible
      mode="datetime"
      value={value}
      isDark
      confirmLabel="Listo"
      cancelLabel="Cancelar"
      onConfirm={jest.fn()}
      onCancel={jest.fn()}
    />
  );
  const initialDate = new Date('2027-03-15T20:30:00Z');
  render(createPicker(initialDate));

  screen.rerender(createPicker(new Date('2027-03-15T20:30:30Z')));

  expect(screen.root).toHaveProp('date', initialDate);
});
