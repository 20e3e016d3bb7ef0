import type { MessageMatchPage } from '@/api/generated';
import { expect, openApp, openLink, test as baseTest } from './support';
import { getBubble, openChat } from './support/chat';
import { advanceClockUntilVisible, pauseClock } from './support/clock';
import { getButton } from './support/controls';

const CUSTOMER = { customerId: '573105550142', customerName: 'Laura Gómez' };
/** More than two pages. */
const MESSAGE_COUNT = 90;
const MATCH_INDEX = 30;
const LATEST_TEXT = 'Hablo de este';

const test = baseTest.extend<{ sendHistory: () => Promise<void> }>({
  sendHistory: async ({ simulator, connectChannel }, use) => {
    const { account } = await connectChannel('whatsapp');
    const sendText = (text: string, targetId?: string) =>
      simulator.sendAsCustomer(account, { ...CUSTOMER, text, targetId });
    const firstMessage = await sendText('Primer pedido');
    await use(async () => {
      for (let index = 1; index < MESSAGE_COUNT; index += 1) {
        await sendText(index === MATCH_INDEX ? 'Y una almojábana' : `Pedido número ${index}`);
      }
      await sendText(LATEST_TEXT, firstMessage.id);
    });
  },
});

test('an open chat follows a burst of messages', async ({ page, owner, sendHistory }) => {
  await openChat(page, owner, CUSTOMER.customerName);

  await sendHistory();

  await expect(getBubble(page, LATEST_TEXT)).toBeInViewport();
});

test('scrolling up loads older messages', async ({ page, owner, sendHistory }) => {
  await sendHistory();
  await openChat(page, owner, CUSTOMER.customerName);
  await getBubble(page, LATEST_TEXT).hover();

  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(getBubble(page, /^Primer pedido/)).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [100] });
});

test('a quote jumps to a message that is not loaded, and back', async ({
  page,
  owner,
  sendHistory,
}) => {
  await sendHistory();
  await openChat(page, owner, CUSTOMER.customerName);

  await getBubble(page, LATEST_TEXT).getByRole('button').click();
  await expect(getBubble(page, /^Primer pedido/)).toBeInViewport();
  await getButton(page, 'Ir al último mensaje').click();

  await expect(getBubble(page, LATEST_TEXT)).toBeInViewport();
});

test('a search match opens highlighted', async ({ page, owner, sendHistory }) => {
  await sendHistory();
  const [match] = (await owner.get<MessageMatchPage>('/messages/search?q=almojabana')).items;
  const highlightedMessage = page.getByTestId('highlighted-message');
  await page.clock.install();
  await openApp(page, owner);
  await pauseClock(page);

  await openLink(page, `chat/${match?.conversation.id}?messageId=${match?.messageId}`);

  await advanceClockUntilVisible(page, highlightedMessage);
  await expect(highlightedMessage).toContainText('Y una almojábana');
  await page.clock.resume();
  await expect(highlightedMessage).toBeHidden();
  await expect(getBubble(page, 'Y una almojábana')).toBeInViewport();
});
