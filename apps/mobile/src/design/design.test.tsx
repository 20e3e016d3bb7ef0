import { act, fireEvent, screen } from '@testing-library/react-native';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { renderHookWithProviders, renderWithProviders } from '@test/render';
import {
  Button,
  FormMoneyField,
  FormScreen,
  QueryView,
  TagsField,
  Text,
  useConfirm,
  useToast,
} from '.';
import { useQuery } from '@tanstack/react-query';
import { pressButton } from '@test/controls';

describe('Button', () => {
  it('ignores a press while busy', async () => {
    const onPress = jest.fn();
    renderWithProviders(<Button label="Guardar" isBusy onPress={onPress} />);

    await pressButton('Guardar');

    expect(onPress).not.toHaveBeenCalled();
  });

  it('gives the reason instead of acting when it needs a network that is missing', async () => {
    const onPress = jest.fn();
    const { native } = renderWithProviders(
      <Button label="Guardar" requiresNetwork onPress={onPress} />,
    );
    act(() => native.device.setOnline(false));

    await pressButton('Guardar');

    expect(screen.getByText(/Necesitas conexión/)).toBeOnTheScreen();
    expect(onPress).not.toHaveBeenCalled();
  });
});

it.each([
  ['1250000', 1250000],
  ['$ 45.000,50', 45000],
  ['', null],
])('reads the typed amount "%s" as %j', (text, expected) => {
  let form: UseFormReturn<{ amount: number | null }> | undefined;
  function AmountForm() {
    form = useForm<{ amount: number | null }>({ defaultValues: { amount: 1 } });
    return <FormMoneyField control={form.control} name="amount" label="Valor" />;
  }
  renderWithProviders(<AmountForm />);

  fireEvent.changeText(screen.getByLabelText('Valor'), text);

  expect(form?.getValues('amount')).toBe(expected);
});

it('adds pasted tags without repeating one', () => {
  const onChange = jest.fn();
  renderWithProviders(<TagsField label="Etiquetas" value={['Usaquén']} onChange={onChange} />);

  fireEvent.changeText(screen.getByLabelText('Etiquetas'), 'usaquen, Frecuente,');

  expect(onChange).toHaveBeenCalledWith(['Usaquén', 'Frecuente']);
});

it.each([
  ['Eliminar', true],
  ['Cancelar', false],
])('resolves a confirmation answered with %s to %s', async (label, expected) => {
  const { result } = renderHookWithProviders(useConfirm);
  const onAnswer = jest.fn();
  act(() => void result.current({ title: '¿Eliminar?', confirmLabel: 'Eliminar' }).then(onAnswer));

  await pressButton(label);

  expect(onAnswer).toHaveBeenCalledWith(expected);
});

it("runs a toast's undo action", async () => {
  const { result } = renderHookWithProviders(useToast);
  const onUndo = jest.fn();
  act(() => result.current({ message: 'Chat cerrado', onUndo }));

  await pressButton('Deshacer');

  expect(onUndo).toHaveBeenCalled();
});

it('scrolls a focused field above a footer that an error has made taller', () => {
  const footerHeight = 140;
  renderWithProviders(<FormScreen footer={<Text>Revisa los datos</Text>} />);

  fireEvent(screen.getByTestId('form-footer'), 'layout', {
    nativeEvent: { layout: { height: footerHeight } },
  });

  expect(screen.getByTestId('form-content').props.bottomOffset).toBeGreaterThan(footerHeight);
});

it('says that uncached data needs the network instead of loading forever', () => {
  const query = { data: undefined, isError: false, isFetching: false, refetch: jest.fn() };
  const { native } = renderWithProviders(<QueryView query={query}>{() => null}</QueryView>);

  act(() => native.device.setOnline(false));

  expect(screen.getByText('Necesitas internet para ver esto')).toBeOnTheScreen();
});

it("retries the screen's other failed queries with its own", async () => {
  const fetchTags = jest.fn().mockRejectedValueOnce(new Error('Outage')).mockResolvedValue('Suba');
  const failedQuery = { data: undefined, isError: true, isFetching: false, refetch: jest.fn() };
  function ContactsWithTags() {
    const tags = useQuery<string>({ queryKey: ['tags'], queryFn: fetchTags });
    return (
      <>
        <Text>{tags.data ?? tags.status}</Text>
        <QueryView query={failedQuery}>{() => null}</QueryView>
      </>
    );
  }
  renderWithProviders(<ContactsWithTags />);
  await screen.findByText('error');

  await pressButton('Reintentar');

  expect(await screen.findByText('Suba')).toBeOnTheScreen();
});

it('keeps cached data beside the error of a failed refresh', () => {
  const query = { data: 'Laura', isError: true, isFetching: false, refetch: jest.fn() };

  renderWithProviders(<QueryView query={query}>{name => <Text>{name}</Text>}</QueryView>);

  expect(screen.getByText('Laura')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Reintentar' })).toBeOnTheScreen();
});
