/** Unique on this device. It is not a secret: Hermes has no cryptographic random source. */
export function createRandomId(): string {
  return `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`;
}
