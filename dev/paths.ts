import path from 'node:path';
import { fileURLToPath } from 'node:url';

// An old Node has no import.meta.dirname, and must reach the version check in start.ts.
export const ROOT_DIRECTORY = path.resolve(fileURLToPath(import.meta.url), '../..');
export const APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps/mobile');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');
