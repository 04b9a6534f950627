import { Asset } from 'expo-asset';
import { Directory, File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { Asset as GalleryAsset, requestPermissionsAsync } from 'expo-media-library';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { DocumentService, FontUrls, LocalFile, SaveResult } from '@/app/device/document-service';
import { throwStorageError } from '@/app/services/app-error';
import { fontAssets } from '@/constants/fonts';

import { hasErrorCode } from './native-error';

const A4_SIZE_POINTS = { width: 595, height: 842 };
/** 18 mm. Only iOS reads this option; Android reads the margin of the HTML's `@page` rule. */
const PAGE_MARGINS_POINTS = { top: 51, right: 51, bottom: 51, left: 51 };
const PICKER_CANCELLED_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];
const ANDROID_11_API_LEVEL = 30;
const FLAG_GRANT_READ_URI_PERMISSION = 1;

async function loadFontUrl(assetModule: number): Promise<string> {
  const { localUri, name } = await Asset.fromModule(assetModule).downloadAsync();
  if (!localUri) throw new Error(`The font asset ${name} has no localUri.`);
  return `data:font/ttf;base64,${await new File(localUri).base64()}`;
}

async function loadFontUrls(): Promise<FontUrls> {
  return {
    regular: await loadFontUrl(fontAssets.IBMPlexSansThai_400Regular),
    semiBold: await loadFontUrl(fontAssets.IBMPlexSansThai_600SemiBold),
  };
}

async function renderPdf(html: string): Promise<Uint8Array> {
  // Without `textZoom`, Android's WebView applies the phone's font scale to the page.
  const options = { html, ...A4_SIZE_POINTS, margins: PAGE_MARGINS_POINTS, textZoom: 100 };
  const { uri } = await printToFileAsync(options).catch(throwStorageError);
  const file = new File(uri);
  const content = await file.bytes();
  // The file is outside the user's directory, so sign-out would not delete it.
  file.delete();
  return content;
}

/** iOS refuses a name that is in use. Android's document provider numbers it by itself. */
function findUnusedFileName(directory: Directory, { name, extension }: File): string {
  if (Platform.OS === 'android') return name;

  let fileName = name;
  for (let copyNumber = 1; new File(directory, fileName).exists; copyNumber += 1) {
    fileName = `${name.slice(0, -extension.length)}(${copyNumber})${extension}`;
  }
  return fileName;
}

async function saveToDirectory({ uri, mimeType }: LocalFile): Promise<SaveResult> {
  const sourceFile = new File(uri);
  const content = await sourceFile.bytes();

  let savedFile: File;
  try {
    const directory = await Directory.pickDirectoryAsync();
    savedFile = directory.createFile(findUnusedFileName(directory, sourceFile), mimeType);
  } catch (error) {
    return hasErrorCode(error, PICKER_CANCELLED_CODES) ? 'cancelled' : 'denied';
  }

  try {
    savedFile.write(content);
  } catch (error) {
    if (savedFile.exists) savedFile.delete();
    throwStorageError(error);
  }
  return 'saved';
}

async function saveToGallery({ uri }: LocalFile): Promise<SaveResult> {
  const needsPermission = Platform.OS !== 'android' || Platform.Version < ANDROID_11_API_LEVEL;
  if (needsPermission && !(await requestPermissionsAsync(true)).granted) return 'denied';
  await GalleryAsset.create(uri).catch(throwStorageError);
  return 'saved';
}

function shareFile({ uri, mimeType }: LocalFile): Promise<void> {
  return shareAsync(uri, { mimeType });
}

async function openFile(file: LocalFile): Promise<void> {
  // iOS lists its viewers in the share sheet.
  if (Platform.OS === 'ios') return shareFile(file);

  try {
    await startActivityAsync('android.intent.action.VIEW', {
      data: new File(file.uri).contentUri,
      type: file.mimeType,
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    });
  } catch {
    // The phone has no PDF viewer. That failure has no error code of its own.
    await shareFile(file);
  }
}

export const nativeDocumentService: DocumentService = {
  loadFontUrls,
  renderPdf,
  saveToDirectory,
  saveToGallery,
  shareFile,
  openFile,
};
