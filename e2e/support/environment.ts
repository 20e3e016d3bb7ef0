import { existsSync } from 'node:fs';
import path from 'node:path';
import { getPortOffset, getPorts } from '../../dev/ports';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const DEFAULT_DATABASE_URL = 'postgresql://postgres@localhost:5432/alaorden';

/** The tests have their own ports and database, so they can run beside `npm run dev`. */
export const PORT_OFFSET = getPortOffset() + 100;

const ports = getPorts(PORT_OFFSET);

export const API_URL = `http://127.0.0.1:${ports.api}`;
export const PROVIDERS_URL = `http://127.0.0.1:${ports.providers}`;
export const PREVIEW_URL = `http://127.0.0.1:${ports.preview}`;

export function getDatabaseUrl(): string {
  const [address, ...query] = (process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL).split('?');
  return [`${address}_e2e`, ...query].join('?');
}

export function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath = CHROMIUM_NAMES.flatMap(name =>
    directories.map(directory => path.join(directory, name)),
  ).find(existsSync);
  if (!executablePath) {
    throw new Error('No chromium executable is on PATH. Install Chromium and try again.');
  }
  return executablePath;
}
