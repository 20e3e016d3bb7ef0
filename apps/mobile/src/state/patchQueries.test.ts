import { waitFor } from '@testing-library/react-native';
import { createTestQueryClient } from '@test/render';
import { patchQueries } from './patchQueries';

const queryKey = ['names'];
const addName = (name: string) => (names: string[]) => [...new Set([...names, name])];

it('applies patches again, in order, to a response that was in flight', async () => {
  const client = createTestQueryClient();
  const fetching = client.prefetchQuery({ queryKey, queryFn: async () => ['Ana'] });

  patchQueries(client, queryKey, addName('Beto'));
  patchQueries(client, queryKey, addName('Caro'));
  await fetching;

  await waitFor(() => expect(client.getQueryData(queryKey)).toEqual(['Ana', 'Beto', 'Caro']));
});

it('leaves an invalidated query due for a refetch', async () => {
  const client = createTestQueryClient();
  client.setQueryData(queryKey, ['Ana']);
  await client.invalidateQueries({ queryKey });

  patchQueries(client, queryKey, addName('Beto'));

  expect(client.getQueryState(queryKey)?.isInvalidated).toBe(true);
});
