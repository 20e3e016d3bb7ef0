import { getLinkUrl, splitTextSpans } from './textSpans';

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
