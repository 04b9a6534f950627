import { toFormData } from 'axios';

import type { FileStore } from '@/app/device/file-store';

/** A view of `files`, which maps each URI on the phone to its content. */
export class MemoryFileStore implements FileStore {
  private readonly files: Map<string, Uint8Array>;
  private rootUri: string;

  constructor(files: Map<string, Uint8Array>, rootUri: string) {
    this.files = files;
    this.rootUri = rootUri;
  }

  listPaths() {
    return [...this.files.keys()]
      .filter((uri) => uri.startsWith(this.rootUri))
      .map((uri) => uri.slice(this.rootUri.length));
  }

  /** Moves the root with its files, as an iOS app update does. */
  moveRoot(newRootUri: string) {
    for (const path of this.listPaths()) {
      this.files.set(newRootUri + path, this.readFile(this.rootUri + path));
      this.files.delete(this.rootUri + path);
    }
    this.rootUri = newRootUri;
  }

  readFile(uri: string) {
    const content = this.files.get(uri);
    if (!content) throw new Error(`File ${uri} does not exist.`);
    return content;
  }

  async copyFile(sourceUri: string, path: string) {
    return this.writeFile(path, this.readFile(sourceUri));
  }

  async writeFile(path: string, content: Uint8Array) {
    this.files.set(this.rootUri + path, content);
    return this.rootUri + path;
  }

  async findFileUri(path: string) {
    return this.files.has(this.rootUri + path) ? this.rootUri + path : null;
  }

  async deleteDirectory(directory: string) {
    for (const path of this.listPaths()) {
      if (path.startsWith(directory)) this.files.delete(this.rootUri + path);
    }
  }

  async buildUploadBody(path: string) {
    return toFormData({ file: Buffer.from(this.readFile(this.rootUri + path)) }) as FormData;
  }
}
