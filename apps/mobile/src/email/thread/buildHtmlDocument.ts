import { fixedColors, palettes, radius, spacing, typography, type Colors } from '@/design';

interface HtmlDocumentOptions {
  /** HTML that the server sanitised. */
  html: string;
  /** The sender's colours assume a white page, so the theme's are not used. */
  hasOwnColors: boolean;
  allowsRemoteImages: boolean;
  colors: Colors;
}

/** Wraps an email's HTML in a document whose policy forbids scripts, forms and other requests. */
export function buildHtmlDocument(options: HtmlDocumentOptions): string {
  const { html, hasOwnColors, allowsRemoteImages } = options;
  const colors = hasOwnColors ? palettes.light : options.colors;
  const policy = [
    "default-src 'none'",
    "style-src 'unsafe-inline'",
    `img-src data:${allowsRemoteImages ? ' https: http:' : ''}`,
    "form-action 'none'",
    "base-uri 'none'",
  ].join('; ');
  const page = `background: ${fixedColors.white}; padding: ${spacing.md}px; border-radius: ${radius.chip}px;`;
  return `<!doctype html>
<html lang="es">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy}">
<meta name="referrer" content="no-referrer">
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>
body { margin: 0; color: ${colors.text}; overflow-wrap: break-word; -webkit-text-size-adjust: 100%;
  font: ${typography.message.fontSize}px/1.4 -apple-system, Roboto, system-ui, sans-serif; }
/* Follows the text size of iOS. Android's web view scales its text by itself. */
@supports (font: -apple-system-body) { body { font: -apple-system-body; line-height: 1.4; } }
main { overflow-x: auto; ${hasOwnColors ? page : ''} }
main > :first-child { margin-top: 0; }
main > :last-child { margin-bottom: 0; }
a { color: ${colors.accent}; }
img { max-width: 100% !important; height: auto !important; }
img:not([src]) { display: none !important; }
table, div { max-width: 100% !important; }
table[width], table[style*="width"] { width: 100% !important; }
pre { white-space: pre-wrap; }
blockquote { margin: ${spacing.sm}px 0; padding-left: ${spacing.md}px; border-left: 2px solid ${colors.borderStrong}; }
</style>
</head>
<body><main>${html}</main></body>
</html>`;
}
