import { createEmail, OWN_ADDRESS } from '@test/emailFactories';

import { getReplyAllRecipients, getReplyRecipients, splitAddresses } from './recipients';

describe('getReplyRecipients', () => {
  it('prefers Reply-To over the sender', () => {
    const parent = createEmail({}, { replyToAddress: 'compras@example.com' });

    expect(getReplyRecipients(parent, OWN_ADDRESS).to).toEqual(['compras@example.com']);
  });

  it("writes to the recipients of the business's own email again", () => {
    const parent = createEmail({ direction: 'out', toList: ['luis@example.com'] });

    expect(getReplyRecipients(parent, OWN_ADDRESS).to).toEqual(['luis@example.com']);
  });
});

describe('getReplyAllRecipients', () => {
  it('copies everyone once, except the business', () => {
    const parent = createEmail({
      toList: [OWN_ADDRESS, 'luis@example.com'],
      ccList: ['luis@example.com', 'paola@example.com', 'compras@example.com'],
    });

    expect(getReplyAllRecipients(parent, OWN_ADDRESS)).toEqual({
      to: ['paola@example.com'],
      cc: ['luis@example.com', 'compras@example.com'],
    });
  });
});

describe('splitAddresses', () => {
  it.each([
    'ana@example.com, luis@example.com, ',
    'Ana@Example.com luis@example.com',
    '"Rojas, Ana" <ana@example.com>; Luis Pardo <luis@example.com>',
    'ana@example.com <luis@example.com>',
  ])('reads both addresses of %s', text => {
    expect(splitAddresses(text)).toEqual(['ana@example.com', 'luis@example.com']);
  });
});
