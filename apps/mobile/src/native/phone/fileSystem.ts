/** The app's directories. Each file has a directory of its own, so that it keeps its name. */
import BlobUtil from 'react-native-blob-util';

import { NativeError } from '../capability';
import type { LocalFile } from '../files';
import { createRandomId } from './randomId';

const { fs } = BlobUtil;

const KEPT_SEGMENT = '/alaorden-kept';
// 60 four-byte characters stay under the 255-byte limit of a file name.
const MAX_NAME_CHARACTERS = 60;

export const KEPT_DIRECTORY = `${fs.dirs.DocumentDir}${KEPT_SEGMENT}`;
export const TEMPORARY_DIRECTORY = `${fs.dirs.CacheDir}/alaorden-temporary`;
export const DOWNLOAD_DIRECTORY = `${fs.dirs.CacheDir}/alaorden-downloads`;

export function splitExtension(name: string): { stem: string; extension: string } {
  const extension = /\.[a-z0-9]{1,8}$/i.exec(name)?.[0] ?? '';
  return { stem: name.slice(0, name.length - extension.length), extension };
}

/** Makes a customer's file name a single path segment, keeping its accents and extension. */
export function sanitizeFileName(name: string): string {
  const { stem, extension } = splitExtension(name.replace(/[\p{Cc}/\\:*?"<>|]/gu, '_'));
  const visibleStem = [...stem.replace(/^\.+/, '')].slice(0, MAX_NAME_CHARACTERS).join('');
  return (visibleStem || '_') + extension;
}

export function convertPathToUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

/** Returns the decoded path that react-native-blob-util takes, or an Android content: URI. */
export function convertUriToPath(uri: string): string {
  if (!uri.startsWith('file://')) return uri;
  const path = decodeURIComponent(uri.slice('file://'.length));
  // iOS moves the app's container on each update, so a persisted path is rebased.
  const keptIndex = path.indexOf(`${KEPT_SEGMENT}/`);
  return keptIndex === -1 ? path : fs.dirs.DocumentDir + path.slice(keptIndex);
}

export async function getExistingPath({ uri }: LocalFile): Promise<string> {
  const path = convertUriToPath(uri);
  if (!path.startsWith('content://') && !(await fs.exists(path))) {
    throw new NativeError('file_missing', `No file at ${path}`);
  }
  return path;
}

export function getParentDirectory(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

export async function ensureDirectory(directory: string): Promise<void> {
  try {
    await fs.mkdir(directory);
  } catch (error) {
    if (!(await fs.isDir(directory))) throw error;
  }
}

/** Returns a path for `name` in a new subdirectory of `parentDirectory`. */
export async function createFilePath(parentDirectory: string, name: string): Promise<string> {
  const directory = `${parentDirectory}/${createRandomId()}`;
  await fs.mkdir(directory);
  return `${directory}/${sanitizeFileName(name)}`;
}

export async function describeFile(
  path: string,
  { name, mimeType }: Pick<LocalFile, 'name' | 'mimeType'>,
): Promise<LocalFile> {
  const { size } = await fs.stat(path);
  return { uri: convertPathToUri(path), name, mimeType, sizeBytes: Number(size) };
}

export async function copyFile(file: LocalFile, parentDirectory: string): Promise<LocalFile> {
  const sourcePath = await getExistingPath(file);
  const path = await createFilePath(parentDirectory, file.name);
  await fs.cp(sourcePath, path);
  return describeFile(path, file);
}

/** Deletes a file or a directory tree, if it exists. */
export async function removePath(path: string): Promise<void> {
  if (await fs.exists(path)) await fs.unlink(path);
}
