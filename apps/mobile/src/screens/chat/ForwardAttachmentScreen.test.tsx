import { fireEvent, screen } from '@testing-library/react-native';
import { createAttachment } from '@test/chat';
import { createConversation } from '@test/factories';
import { createPage, type FakeHandler, type FakeRequest } from '@test/fakeApi';
import { renderRoute } from '@test/render';
import { chatRoutes } from './routes';

function renderPicker(conversations: FakeHandler) {
  renderRoute(chatRoutes, 'ForwardAttachment', {
    params: { attachment: createAttachment() },
    handlers: { 'GET /conversations': conversations },
  });
}

it('finds a chat that is not among the recent ones', async () => {
  renderPicker(({ params }: FakeRequest) =>
    createPage(params.q === 'diego' ? [createConversation({ contactName: 'Diego Torres' })] : []),
  );

  fireEvent.changeText(screen.getByLabelText('Buscar un chat'), 'diego');

  expect(await screen.findByText('Diego Torres')).toBeOnTheScreen();
});

it('explains why a chat with a closed window cannot be chosen', async () => {
  renderPicker(createPage([createConversation({ windowEndsAt: '2020-01-01T00:00:00+00:00' })]));

  expect(await screen.findByText(/Se cerró el plazo/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Laura Gómez/ })).toBeNull();
});
