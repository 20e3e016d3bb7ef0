import { pressButton } from '@test/controls';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createId } from '@test/factories';
import { createErrorResponse, type FakeHandler } from '@test/fakeApi';
import { renderRoute } from '@test/render';
import { assistantRoutes } from './routes';

const PRODUCT_INPUT = { name: 'Torta de mora', priceCOP: 45_000, description: '', inStock: true };
const PRODUCT = { id: createId(), ...PRODUCT_INPUT };
const CREATE_ROUTE = 'POST /assistant/products';

async function submitProduct(priceText: string, response: FakeHandler = PRODUCT) {
  const { api } = renderRoute(assistantRoutes, 'ProductForm', {
    handlers: { [CREATE_ROUTE]: response },
  });
  fireEvent.changeText(screen.getByLabelText('Nombre'), PRODUCT.name);
  fireEvent.changeText(screen.getByLabelText('Precio'), priceText);
  await pressButton('Guardar');
  return api;
}

it('creates a product with its price in pesos', async () => {
  const api = await submitProduct('45.000');

  await waitFor(() =>
    expect(api.getRequests(CREATE_ROUTE)).toMatchObject([{ body: PRODUCT_INPUT }]),
  );
});

it('rejects a product without a price', async () => {
  const api = await submitProduct('');
  await screen.findByText('Revisa los datos señalados.');

  expect(api.getRequests(CREATE_ROUTE)).toEqual([]);
});

it('shows that a name is taken', async () => {
  await submitProduct(
    '45.000',
    createErrorResponse(422, 'validation_failed', { name: 'name_taken' }),
  );

  expect(await screen.findByText('Ya tienes un producto con este nombre.')).toBeOnTheScreen();
});
