/** Validates the ALAORDEN_API_URL build setting and removes its trailing slash. */
export function parseApiUrl(value: unknown, { allowHttp }: { allowHttp: boolean }): string {
  const pattern = allowHttp ? /^https?:\/\/[^/\s]\S*$/ : /^https:\/\/[^/\s]\S*$/;
  if (typeof value !== 'string' || !pattern.test(value)) {
    const scheme = allowHttp ? 'an HTTP or HTTPS' : 'an HTTPS';
    throw new Error(`ALAORDEN_API_URL must be ${scheme} URL, received "${String(value)}"`);
  }
  return value.replace(/\/+$/, '');
}
