import type { Conversation } from '@/api/generated';
import { NBSP } from '@/format';

type ChannelKind = Conversation['channelKind'];

export interface TextSpan {
  text: string;
  style: 'plain' | 'link' | 'bold' | 'italic' | 'strikethrough';
}

const LINK_PATTERN = /(\b(?:https?:\/\/|www\.)[^\s<>]*[^\s<>.,;:!?)\]"'»*~])/i;
// A marker counts only at a word boundary, so "2*3*4" and "lista_de_precios" stay plain.
const MARKUP_PATTERN = /(^|[\s(¿¡])([*_~])([^\s*_~](?:[^\n*_~]*[^\s*_~])?)\2(?=$|[\s.,;:!?)])/g;
const AMOUNT_OR_TIME_PATTERN = /\$ \d|\d %|(?:\d |\b)[ap]\. m\./gi;
const MARKUP_STYLES = { '*': 'bold', _: 'italic', '~': 'strikethrough' } as const;

function splitMarkup(text: string): TextSpan[] {
  const spans: TextSpan[] = [];
  let offset = 0;
  for (const match of text.matchAll(MARKUP_PATTERN)) {
    const [matchedText, prefix = '', marker, content = ''] = match;
    spans.push({ text: text.slice(offset, match.index + prefix.length), style: 'plain' });
    spans.push({ text: content, style: MARKUP_STYLES[marker as keyof typeof MARKUP_STYLES] });
    offset = match.index + matchedText.length;
  }
  return [...spans, { text: text.slice(offset), style: 'plain' }];
}

/** Splits `text` into web links and, when `hasMarkup` is true, WhatsApp's `*_~` styles. */
export function splitTextSpans(text: string, hasMarkup: boolean): TextSpan[] {
  return text
    .split(LINK_PATTERN)
    .flatMap((part, index): TextSpan[] => {
      if (index % 2 === 1) {
        return [{ text: part, style: 'link' }];
      }
      return hasMarkup ? splitMarkup(part) : [{ text: part, style: 'plain' }];
    })
    .filter(span => span.text !== '');
}

export function supportsMarkup(channelKind: ChannelKind): boolean {
  return channelKind === 'whatsapp';
}

/** `text` without the channel's style markers, for previews that show no styles. */
export function removeMarkup(text: string, channelKind: ChannelKind): string {
  return splitTextSpans(text, supportsMarkup(channelKind))
    .map(span => span.text)
    .join('');
}

/** Joins `$ 85.000`, `20 %` and `8:00 p. m.` with non-breaking spaces, so that no line ends inside one. */
export function joinAmountsAndTimes(text: string): string {
  return text.replace(AMOUNT_OR_TIME_PATTERN, match => match.replaceAll(' ', NBSP));
}

export function getLinkUrl(linkText: string): string {
  return /^https?:\/\//i.test(linkText) ? linkText : `https://${linkText}`;
}
