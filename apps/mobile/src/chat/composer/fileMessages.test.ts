import { WHATSAPP_RULES } from '@test/chat';
import { splitFileMessages } from './fileMessages';
import { measureText } from './textLimits';

const createFile = (mimeType: string) => ({ uri: 'file:///a', name: 'a', mimeType, sizeBytes: 1 });

it('puts the caption on the last file', () => {
  const messages = splitFileMessages(
    [createFile('image/png'), createFile('image/png')],
    'Mira',
    WHATSAPP_RULES,
  );

  expect(messages.map(message => message.body)).toEqual(['', 'Mira']);
});

it.each([
  ['the file is audio', createFile('audio/mpeg'), WHATSAPP_RULES],
  [
    'the channel has no captions',
    createFile('image/png'),
    { ...WHATSAPP_RULES, maxCaptionLength: 0 },
  ],
])('sends the caption as a text when %s', (_name, file, rules) => {
  expect(splitFileMessages([file], 'Mira', rules)).toEqual([
    { body: '', files: [{ file }] },
    { body: 'Mira', files: [] },
  ]);
});

it('measures text in UTF-8 bytes on a channel that counts them', () => {
  expect(measureText('añ€🎂', { ...WHATSAPP_RULES, countsTextBytes: true })).toBe(10);
});
