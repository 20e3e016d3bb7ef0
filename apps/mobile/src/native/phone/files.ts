import { saveDocuments } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import { NativeError } from '../capability';
import type { Files, LocalFile } from '../files';
import { isPickerCancellation, pickFiles } from './filePickers';
import {
  convertPathToUri,
  convertUriToPath,
  copyFile,
  DOWNLOAD_DIRECTORY,
  getExistingPath,
  getParentDirectory,
  KEPT_DIRECTORY,
  removePath,
  sanitizeFileName,
  splitExtension,
  TEMPORARY_DIRECTORY,
} from './fileSystem';
import { hasLegacyStorage, permissions } from './permissions';
import { downloadFile, uploadFile } from './transfers';

const APP_DIRECTORIES = [KEPT_DIRECTORY, TEMPORARY_DIRECTORY, DOWNLOAD_DIRECTORY];

async function saveWithDocumentPicker(path: string): Promise<void> {
  try {
    const [{ error }] = await saveDocuments({ sourceUris: [convertPathToUri(path)], copy: true });
    if (error) throw new Error(`saveDocuments failed: ${error}`);
  } catch (error) {
    if (isPickerCancellation(error)) throw new NativeError('cancelled', `Cancelled saving ${path}`);
    throw error;
  }
}

/** Numbers a repeated name as MediaStore does, so that no earlier download is overwritten. */
async function saveToLegacyDownloads(path: string, name: string): Promise<void> {
  if ((await permissions.request('storage')) !== 'granted') {
    throw new NativeError('permission_denied', 'WRITE_EXTERNAL_STORAGE is not granted');
  }
  const { fs } = BlobUtil;
  const { stem, extension } = splitExtension(name);
  let destination = `${fs.dirs.LegacyDownloadDir}/${name}`;
  for (let copyNumber = 1; await fs.exists(destination); copyNumber += 1) {
    destination = `${fs.dirs.LegacyDownloadDir}/${stem} (${copyNumber})${extension}`;
  }
  await fs.cp(path, destination);
  await fs.scanFile([{ path: destination }]);
}

async function saveToDevice(file: LocalFile): Promise<void> {
  const path = await getExistingPath(file);
  const name = sanitizeFileName(file.name);
  if (Platform.OS === 'ios') return saveWithDocumentPicker(path);
  if (hasLegacyStorage()) return saveToLegacyDownloads(path, name);
  const description = { name, parentFolder: 'Alaorden', mimeType: file.mimeType };
  await BlobUtil.MediaCollection.copyToMediaStore(description, 'Download', path);
}

async function openFile(file: LocalFile): Promise<void> {
  const path = await getExistingPath(file);
  try {
    await (Platform.OS === 'ios'
      ? BlobUtil.ios.openDocument(path)
      : BlobUtil.android.actionViewIntent(path, file.mimeType));
  } catch (error) {
    throw new NativeError('no_viewer', `No viewer for ${file.mimeType}: ${String(error)}`);
  }
}

export const files: Files = {
  availability: 'available',
  pick: pickFiles,
  keep: file => copyFile(file, KEPT_DIRECTORY),
  async resolveUri(file) {
    const path = await getExistingPath(file);
    return path.startsWith('/') ? convertPathToUri(path) : path;
  },
  upload: uploadFile,
  download: downloadFile,
  saveToDevice,
  open: openFile,
  async remove(file) {
    const path = convertUriToPath(file.uri);
    // A picked file can be the user's original, which is never deleted.
    if (APP_DIRECTORIES.some(directory => path.startsWith(`${directory}/`))) {
      await removePath(getParentDirectory(path));
    }
  },
  async clear() {
    await Promise.all(APP_DIRECTORIES.map(removePath));
  },
};
