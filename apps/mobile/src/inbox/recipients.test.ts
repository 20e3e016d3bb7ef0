import { parseTypedPhone } from './recipients';

it.each([
  ['310 555 0142', '+573105550142'],
  ['+52 55 5555 0103', '+525555550103'],
  ['310 555', undefined],
  ['Laura 3105550142', undefined],
])('parses the typed text %s as %s', (text, expectedPhone) => {
  expect(parseTypedPhone(text)).toBe(expectedPhone);
});
