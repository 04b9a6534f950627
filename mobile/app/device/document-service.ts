export interface LocalFile {
  /** The last segment is the name that the user sees. */
  uri: string;
  mimeType: 'application/pdf' | 'image/png';
}

export type SaveResult = 'saved' | 'cancelled' | 'denied';

/** `data:` URLs of the app's two fonts. */
export interface FontUrls {
  regular: string;
  semiBold: string;
}

/** Moves files out of the app: to a PDF, a directory, the gallery or another app. */
export interface DocumentService {
  loadFontUrls: () => Promise<FontUrls>;
  /** Renders A4 pages. */
  renderPdf: (html: string) => Promise<Uint8Array>;
  /** Asks the user for a directory. */
  saveToDirectory: (file: LocalFile) => Promise<SaveResult>;
  /** Asks for the add-only permission. */
  saveToGallery: (file: LocalFile) => Promise<SaveResult>;
  shareFile: (file: LocalFile) => Promise<void>;
  /** Shows a PDF in the platform's viewer. */
  openFile: (file: LocalFile) => Promise<void>;
}
