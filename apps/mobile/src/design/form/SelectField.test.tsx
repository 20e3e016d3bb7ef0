import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '@test/controls';
import { renderWithProviders } from '@test/render';
import { SelectField } from './SelectField';

it("chooses from a long list in the platform's picker", async () => {
  const options = Array.from({ length: 13 }, (_, index) => ({
    value: `branch-${index}`,
    label: `Sede ${index}`,
  }));
  const onChange = jest.fn();
  renderWithProviders(
    <SelectField label="Sede" options={options} value={undefined} onChange={onChange} />,
  );

  await pressButton('Sede: Elegir');
  fireEvent(screen.getByTestId('select-picker'), 'change', '7');
  await pressButton('Listo');

  expect(onChange).toHaveBeenCalledWith('branch-7');
});
