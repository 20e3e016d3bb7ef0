import { createMessage } from '@test/factories';
import { buildListRows, findUnreadMarker } from './listRows';

const BOGOTA = 'America/Bogota';

it("groups messages by the workspace's day", () => {
  const messages = ['2027-02-19T05:00:00Z', '2027-02-19T04:59:00Z', '2027-02-18T15:00:00Z'].map(
    createdAt => createMessage({ createdAt }),
  );

  const rows = buildListRows(messages, [], BOGOTA, null);

  expect(rows.map(row => (row.type === 'day' ? row.day : row.type))).toEqual([
    '2027-02-18',
    'message',
    'message',
    '2027-02-19',
    'message',
  ]);
});

it('starts the unread messages at the oldest unread inbound one', () => {
  const oldestUnread = createMessage();
  const messages = [
    createMessage(),
    createMessage({ direction: 'out' }),
    oldestUnread,
    createMessage(),
  ];

  expect(findUnreadMarker(messages, 2)).toEqual({ firstMessageId: oldestUnread.id, count: 2 });
});

it('has no unread marker when everything is read', () => {
  expect(findUnreadMarker([createMessage()], 0)).toBeNull();
});
