import { normalizeForSearch } from '@/format';

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

const WORD = /([\p{L}\p{M}\p{N}]+)/u;
/** The server's search ignores these endings. */
const PLURAL_ENDING = /(?<=[a-z]{3}[lnrd])es$|(?<=[a-z]{3})s$/;

/** Splits `text` so that each word that begins with a word of `query` is a segment of its own. */
export function splitByMatches(text: string, query: string): TextSegment[] {
  const prefixes = normalizeForSearch(query)
    .split(/[^a-z0-9]+/)
    .filter(Boolean)
    .map(word => word.replace(PLURAL_ENDING, ''));
  return text.split(WORD).map(part => ({
    text: part,
    isMatch: prefixes.some(prefix => normalizeForSearch(part).startsWith(prefix)),
  }));
}
