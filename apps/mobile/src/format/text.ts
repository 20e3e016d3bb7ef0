import { parsePhoneNumberFromString } from 'libphonenumber-js';

import { NBSP } from './numbers';

/** `310 555 0142` for a Colombian number, `+52 55 5555 0103` for any other. */
export function formatPhone(phone: string): string {
  const parsed = parsePhoneNumberFromString(phone, 'CO');
  if (!parsed) {
    return phone;
  }
  const text =
    parsed.country === 'CO'
      ? parsed.nationalNumber.replace(/^(\d{3})(\d{3})(\d{4})$/, '$1 $2 $3')
      : parsed.formatInternational();
  return text.replace(/ /g, NBSP);
}

const NAME_PARTICLES = new Set(['de', 'del', 'la', 'las', 'los', 'y']);

/** The first letters of the first two words, without particles; empty when `name` has no letters. */
export function getInitials(name: string): string {
  const words = name.match(/\p{L}[\p{L}\p{M}]*/gu) ?? [];
  return words
    .filter((word, index) => index === 0 || !NAME_PARTICLES.has(word))
    .slice(0, 2)
    .map(([letter]) => letter)
    .join('')
    .toUpperCase();
}

export function getFirstName(name: string): string {
  return name.trim().split(/\s+/)[0] ?? '';
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Trims `text` and removes its case and accents. */
export function normalizeForSearch(text: string): string {
  return text
    .trim()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}
