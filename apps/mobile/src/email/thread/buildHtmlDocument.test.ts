import { palettes } from '@/design';

import { buildHtmlDocument } from './buildHtmlDocument';

const OPTIONS = {
  html: '<p>Hola</p>',
  hasOwnColors: false,
  allowsRemoteImages: false,
  colors: palettes.dark,
};

describe('buildHtmlDocument', () => {
  it('allows no request by default', () => {
    expect(buildHtmlDocument(OPTIONS)).toContain(
      "default-src 'none'; style-src 'unsafe-inline'; img-src data:;",
    );
  });

  it('allows remote images on request', () => {
    expect(buildHtmlDocument({ ...OPTIONS, allowsRemoteImages: true })).toContain(
      'img-src data: https:',
    );
  });

  it("keeps dark text for an email with the sender's own colours", () => {
    expect(buildHtmlDocument({ ...OPTIONS, hasOwnColors: true })).toContain(
      `color: ${palettes.light.text}`,
    );
  });
});
