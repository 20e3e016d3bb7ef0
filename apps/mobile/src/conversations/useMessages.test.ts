import { act, waitFor } from '@testing-library/react-native';
import { createId, createMessage } from '@test/factories';
import { createPage, type FakeRequest } from '@test/fakeApi';
import { renderHookWithProviders } from '@test/render';
import { useMessages } from './useMessages';

const conversationId = createId();
const latest = createMessage({ conversationId });
const older = createMessage({ conversationId });

async function renderHistory() {
  const listMessages = ({ params }: FakeRequest) => ({
    ...(params.cursor ? createPage([older]) : createPage([latest], 'older')),
    newerCursor: null,
  });
  const environment = renderHookWithProviders(() => useMessages(conversationId), {
    handlers: { 'GET /messages': listMessages },
  });
  await waitFor(() => expect(environment.result.current.messages).toEqual([latest]));
  return environment;
}

it('loads an older page that was requested during a refetch', async () => {
  const { result, queryClient } = await renderHistory();

  act(() => {
    void queryClient.refetchQueries();
    result.current.loadOlder();
  });

  await waitFor(() => expect(result.current.messages).toEqual([latest, older]));
});

it('requests an older page once when asked twice', async () => {
  const { result, api } = await renderHistory();

  act(() => {
    result.current.loadOlder();
    result.current.loadOlder();
  });

  await waitFor(() => expect(result.current.messages).toEqual([latest, older]));
  expect(api.getRequests('GET /messages')).toHaveLength(2);
});
