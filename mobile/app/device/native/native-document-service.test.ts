import { randomUUID } from 'node:crypto';

import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import * as MediaLibrary from 'expo-media-library';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { createNativeError, mockPlatform } from '@/testing/native-mocks';

import { nativeDocumentService } from './native-document-service';

jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-media-library', () => ({ Asset: { create: jest.fn() }, requestPermissionsAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const QR_IMAGE = { uri: 'file:///qr.png', mimeType: 'image/png' };

function createPdf() {
  const file = new File(Paths.cache.createDirectory(randomUUID()), 'receipt.pdf');
  file.write('%PDF');
  return { uri: file.uri, mimeType: 'application/pdf' };
}

function mockPickedDirectory() {
  const directory = Paths.document.createDirectory(randomUUID());
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory);
  return directory;
}

afterEach(() => jest.restoreAllMocks());

describe('rendering', () => {
  it('embeds the fonts as data URLs', async () => {
    const fontFile = new File(Paths.cache, 'font.ttf');
    fontFile.write('font');
    jest
      .spyOn(Asset, 'fromModule')
      .mockReturnValue({ downloadAsync: async () => ({ localUri: fontFile.uri }) });

    expect((await nativeDocumentService.loadFontUrls()).regular).toBe('data:font/ttf;base64,Zm9udA==');
  });

  it('requests A4 pages with 18 mm margins at the default font scale', async () => {
    printToFileAsync.mockResolvedValue(createPdf());

    await nativeDocumentService.renderPdf('<p>');

    expect(printToFileAsync).toHaveBeenLastCalledWith({
      html: '<p>',
      width: 595,
      height: 842,
      margins: { top: 51, right: 51, bottom: 51, left: 51 },
      textZoom: 100,
    });
  });

  it('returns the content and leaves no file in the cache', async () => {
    const pdf = createPdf();
    printToFileAsync.mockResolvedValue(pdf);

    const content = await nativeDocumentService.renderPdf('<p>');

    expect(Buffer.from(content).toString()).toBe('%PDF');
    expect(new File(pdf.uri).exists).toBe(false);
  });
});

describe('saveToDirectory', () => {
  it('saves the file under its own name', async () => {
    const directory = mockPickedDirectory();

    expect(await nativeDocumentService.saveToDirectory(createPdf())).toBe('saved');

    expect(await new File(directory, 'receipt.pdf').text()).toBe('%PDF');
  });

  it('numbers a second file of the same name on iOS', async () => {
    mockPlatform('ios');
    const directory = mockPickedDirectory();
    await nativeDocumentService.saveToDirectory(createPdf());

    await nativeDocumentService.saveToDirectory(createPdf());

    expect(
      directory
        .list()
        .map((file) => file.name)
        .sort(),
    ).toEqual(['receipt(1).pdf', 'receipt.pdf']);
  });

  it.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])('reports %s as cancelled', async (code) => {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(createNativeError(code));

    expect(await nativeDocumentService.saveToDirectory(createPdf())).toBe('cancelled');
  });

  it('reports a read-only directory as denied', async () => {
    jest.spyOn(mockPickedDirectory(), 'createFile').mockImplementation(() => {
      throw createNativeError('ERR_UNABLE_TO_CREATE');
    });

    expect(await nativeDocumentService.saveToDirectory(createPdf())).toBe('denied');
  });

  it('leaves no partial file when the disk is full', async () => {
    const directory = mockPickedDirectory();
    const pdf = createPdf();
    jest.spyOn(File.prototype, 'write').mockImplementation(() => {
      throw new Error('ENOSPC');
    });

    await expect(nativeDocumentService.saveToDirectory(pdf)).rejects.toMatchObject({
      code: 'STORAGE_FAILED',
    });

    expect(directory.list()).toEqual([]);
  });
});

describe('saveToGallery', () => {
  it('asks for the add-only permission', async () => {
    mockPlatform('ios');
    MediaLibrary.requestPermissionsAsync.mockImplementation(async (writeOnly) => ({ granted: writeOnly }));
    MediaLibrary.Asset.create.mockResolvedValue({});

    await nativeDocumentService.saveToGallery(QR_IMAGE);

    expect(MediaLibrary.Asset.create).toHaveBeenCalledWith(QR_IMAGE.uri);
  });

  it.each([
    { os: 'ios', version: 18, expected: 'denied' },
    { os: 'android', version: 29, expected: 'denied' },
    { os: 'android', version: 30, expected: 'saved' },
  ])('reports $expected without the permission on $os $version', async ({ os, version, expected }) => {
    mockPlatform(os, version);
    MediaLibrary.requestPermissionsAsync.mockResolvedValue({ granted: false });
    MediaLibrary.Asset.create.mockResolvedValue({});

    expect(await nativeDocumentService.saveToGallery(QR_IMAGE)).toBe(expected);
  });
});

describe('openFile', () => {
  it('grants an Android viewer read access to a content URI', async () => {
    mockPlatform('android');
    jest.spyOn(File.prototype, 'contentUri', 'get').mockReturnValue('content://receipt.pdf');

    await nativeDocumentService.openFile(createPdf());

    expect(startActivityAsync).toHaveBeenLastCalledWith('android.intent.action.VIEW', {
      data: 'content://receipt.pdf',
      type: 'application/pdf',
      flags: 1,
    });
  });

  it.each(['android', 'ios'])('opens the share sheet on %s without a viewer', async (os) => {
    mockPlatform(os);
    startActivityAsync.mockRejectedValue(createNativeError('ERR_UNEXPECTED', 'No Activity found'));
    const pdf = createPdf();

    await nativeDocumentService.openFile(pdf);

    expect(shareAsync).toHaveBeenLastCalledWith(pdf.uri, { mimeType: 'application/pdf' });
  });
});
