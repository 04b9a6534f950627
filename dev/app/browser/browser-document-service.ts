import { Asset } from 'expo-asset';

import type { DocumentService, LocalFile, SaveResult } from '@/app/device/document-service';
import { fontAssets } from '@/constants/fonts';

import { fetchBlob } from './blobs';
import { renderHtmlPdf } from './html-pdf';

async function loadDataUrl(assetModule: number): Promise<string> {
  const blob = await fetchBlob(Asset.fromModule(assetModule).uri);
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = reject;
    reader.readAsDataURL(blob);
  });
}

function downloadFile({ uri }: LocalFile): Promise<void> {
  const link = document.createElement('a');
  link.href = uri;
  link.download = decodeURI(uri.slice(uri.lastIndexOf('/') + 1));
  link.click();
  return Promise.resolve();
}

async function saveFile(file: LocalFile): Promise<SaveResult> {
  await downloadFile(file);
  return 'saved';
}

/** A download stands in for the directory picker, the gallery, the share sheet and the PDF viewer. */
export const browserDocumentService: DocumentService = {
  loadFontUrls: async () => ({
    regular: await loadDataUrl(fontAssets.IBMPlexSansThai_400Regular),
    semiBold: await loadDataUrl(fontAssets.IBMPlexSansThai_600SemiBold),
  }),
  renderPdf: renderHtmlPdf,
  saveToDirectory: saveFile,
  saveToGallery: saveFile,
  shareFile: downloadFile,
  openFile: downloadFile,
};
