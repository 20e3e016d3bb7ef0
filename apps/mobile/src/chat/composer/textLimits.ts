import type { ChannelRules } from '@/api/generated';

function countUtf8Bytes(character: string): number {
  const codePoint = character.codePointAt(0) ?? 0;
  return 1 + [0x80, 0x800, 0x10000].filter(threshold => codePoint >= threshold).length;
}

/** The length as the channel counts it: in code points, or in UTF-8 bytes. */
export function measureText(text: string, rules: ChannelRules): number {
  const characters = [...text];
  return rules.countsTextBytes
    ? characters.reduce((sum, character) => sum + countUtf8Bytes(character), 0)
    : characters.length;
}

/** How far `text` is over the channel's limit; 0 when it fits or when `rules` are unknown. */
export function getExcessLength(text: string, rules: ChannelRules | null): number {
  return rules ? Math.max(0, measureText(text.trim(), rules) - rules.maxTextLength) : 0;
}
