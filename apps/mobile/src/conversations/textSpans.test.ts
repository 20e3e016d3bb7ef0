import { getLinkUrl, joinAmountsAndTimes, removeMarkup, splitTextSpans } from './textSpans';

it("leaves a sentence's final point out of a link", () => {
  expect(splitTextSpans('Mira https://laespiga.example/a_b_c.', true)).toEqual([
    { text: 'Mira ', style: 'plain' },
    { text: 'https://laespiga.example/a_b_c', style: 'link' },
    { text: '.', style: 'plain' },
  ]);
});

it("applies WhatsApp's styles", () => {
  const spans = splitTextSpans('*Hoy* _solo_ ~$ 9.000~', true);

  expect(spans.filter(span => span.style !== 'plain')).toEqual([
    { text: 'Hoy', style: 'bold' },
    { text: 'solo', style: 'italic' },
    { text: '$ 9.000', style: 'strikethrough' },
  ]);
});

it.each(['2*3*4', 'lista_de_precios', '* uno *', 'javascript:alert(1)'])('keeps %s plain', text => {
  expect(splitTextSpans(text, true)).toEqual([{ text, style: 'plain' }]);
});

it('keeps markers on a channel without styles', () => {
  expect(splitTextSpans('*Hoy*', false)).toEqual([{ text: '*Hoy*', style: 'plain' }]);
});

it('opens a bare www address over HTTPS', () => {
  expect(getLinkUrl('www.laespiga.example')).toBe('https://www.laespiga.example');
});

it("removes WhatsApp's markers and keeps a link's underscores", () => {
  expect(removeMarkup('*Hoy* en www.laespiga.example/_a_', 'whatsapp')).toBe(
    'Hoy en www.laespiga.example/_a_',
  );
});

it('removes no markers on another channel', () => {
  expect(removeMarkup('*Hoy*', 'telegram')).toBe('*Hoy*');
});

it.each([
  ['vale $ 85.000 hoy', 'vale $\u00a085.000 hoy'],
  ['a las 8:00 p. m. cerramos', 'a las 8:00\u00a0p.\u00a0m. cerramos'],
])('allows no line break inside the amount or time of "%s"', (text, expectedText) => {
  expect(joinAmountsAndTimes(text)).toBe(expectedText);
});
