/**
 * Files under one root directory. Store only a relative `path`, never a URI: iOS moves the root on an
 * app update. Writes create missing parent directories and replace an existing file.
 */
export interface FileStore {
  /** Resolves to the URI of the copy. */
  copyFile: (sourceUri: string, path: string) => Promise<string>;
  /** Resolves to the file's URI. A failed write leaves no partial file at `path`. */
  writeFile: (path: string, content: Uint8Array) => Promise<string>;
  /** Resolves to null when the file does not exist. */
  findFileUri: (path: string) => Promise<string | null>;
  /** Succeeds when the directory does not exist. */
  deleteDirectory: (path: string) => Promise<void>;
  /** Builds a multipart body whose field `file` holds the image at `path`. */
  buildUploadBody: (path: string) => Promise<FormData>;
}
