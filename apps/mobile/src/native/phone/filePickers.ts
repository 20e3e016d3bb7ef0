import { errorCodes, isErrorWithCode, pick, types } from '@react-native-documents/picker';
import { launchImageLibrary } from 'react-native-image-picker';

import { i18n } from '@/i18n';

import type { LocalFile, PickOptions } from '../files';

const DEFAULT_MIME_TYPE = 'application/octet-stream';
const MAX_GALLERY_SELECTION = 10;
// Keeps a camera photo under WhatsApp's 5 MB image limit.
const PHOTO_LIMITS = { maxWidth: 2560, maxHeight: 2560, quality: 0.8 } as const;

export function isPickerCancellation(error: unknown): boolean {
  return isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
}

/** The system photo picker needs no permission. The iOS document picker cannot reach Photos. */
async function pickFromGallery({ kind, multiple }: PickOptions): Promise<LocalFile[]> {
  const { assets = [], errorCode } = await launchImageLibrary({
    ...PHOTO_LIMITS,
    mediaType: kind === 'image' ? 'photo' : 'mixed',
    selectionLimit: multiple ? MAX_GALLERY_SELECTION : 1,
    // JPEG and MP4 instead of HEIC and MOV, which the channels reject.
    assetRepresentationMode: 'compatible',
    formatAsMp4: true,
  });
  if (errorCode) throw new Error(`launchImageLibrary failed with ${errorCode}`);
  return assets.flatMap(({ uri, fileName, type = DEFAULT_MIME_TYPE, fileSize = 0 }) => {
    if (!uri) return [];
    // On iOS the library reports the unregistered type image/jpg.
    const mimeType = type === 'image/jpg' ? 'image/jpeg' : type;
    return { uri, name: fileName ?? '', mimeType, sizeBytes: fileSize };
  });
}

async function pickDocuments({ kind, multiple = false }: PickOptions): Promise<LocalFile[]> {
  // Android providers label CSV files inconsistently, some as plain text or legacy Excel.
  const spreadsheetTypes = [types.csv, types.xlsx, types.xls, types.plainText].flat();
  try {
    const documents = await pick({
      type: kind === 'spreadsheet' ? spreadsheetTypes : [types.allFiles],
      allowMultiSelection: multiple,
    });
    return documents.map(({ uri, name, type, size }) => ({
      uri,
      name: name ?? '',
      mimeType: type ?? DEFAULT_MIME_TYPE,
      sizeBytes: size ?? 0,
    }));
  } catch (error) {
    if (isPickerCancellation(error)) return [];
    throw error;
  }
}

/** Copies nothing, so that the caller can refuse an oversized file at once. */
export async function pickFiles(options: PickOptions = {}): Promise<LocalFile[]> {
  const isGallery = options.kind === 'image' || options.kind === 'media';
  const files = await (isGallery ? pickFromGallery(options) : pickDocuments(options));
  return files.map(file => ({ ...file, name: file.name || i18n.t('settings:device.unnamedFile') }));
}
