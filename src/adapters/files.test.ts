import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { mockFileSystem } from '../../test/mocks/expoFileSystem';
import { createFiles } from './files';

jest.mock('expo-file-system', () => jest.requireActual('../../test/mocks/expoFileSystem'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const files = createFiles();

beforeEach(() => {
  jest.resetAllMocks();
  mockFileSystem.reset();
});

function listFileNames() {
  return mockFileSystem.listFileUris().map((uri) => uri.split('/').at(-1));
}

describe('an output file', () => {
  test('reaches the share sheet with its chunks in order and its MIME type', async () => {
    const output = files.createOutputFile('Backup', 'zip');
    output.write(Uint8Array.of(1, 2));
    output.write(Uint8Array.of(3));
    await output.finish().share();

    const [uri, options] = jest.mocked(shareAsync).mock.calls[0];
    expect(uri).toMatch(/\/Backup\.zip$/);
    expect(options).toEqual({ mimeType: 'application/zip' });
    expect(await new File(uri).bytes()).toEqual(Uint8Array.of(1, 2, 3));
  });

  test('is closed once finished', () => {
    files.createOutputFile('Backup', 'zip').finish();

    expect(mockFileSystem.getOpenHandleCount()).toBe(0);
  });

  test('is deleted when discarded', () => {
    files.createOutputFile('Backup', 'zip').discard();

    expect(listFileNames()).toEqual([]);
  });

  test('replaces the previous file of its type only', () => {
    files.createOutputFile('First', 'zip').finish();
    files.createOutputFile('Pieces', 'csv').finish();
    files.createOutputFile('Second', 'zip').finish();

    expect(listFileNames()).toEqual(['Pieces.csv', 'Second.zip']);
  });
});

describe('printing', () => {
  const job = { html: '<p>Bowl</p>', pageWidthPt: 595, pageHeightPt: 842 };

  beforeEach(() => {
    jest.mocked(printToFileAsync).mockImplementation(async () => {
      const file = new File(Paths.cache, 'generated-name.pdf');
      file.write('%PDF');
      return { uri: file.uri, numberOfPages: 1 };
    });
  });

  test('uses the page size and ignores the system font size', async () => {
    await files.printToPdf('Card', job);

    expect(printToFileAsync).toHaveBeenCalledWith({
      html: '<p>Bowl</p>',
      width: 595,
      height: 842,
      textZoom: 100,
    });
  });

  test('keeps only the latest PDF, under its given name', async () => {
    await files.printToPdf('First', job);
    await files.printToPdf('Second', job);

    expect(listFileNames()).toEqual(['Second.pdf']);
  });
});

describe('a picked file', () => {
  async function pickFile(bytes: Uint8Array) {
    const file = new File(Paths.cache, 'picked.zip');
    file.write(bytes);
    jest.mocked(getDocumentAsync).mockResolvedValue({
      canceled: false,
      assets: [{ uri: file.uri, name: file.name, size: file.size, lastModified: 0 }],
    });
    return (await files.pickFile())!;
  }

  test('is null when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await files.pickFile()).toBeNull();
  });

  test('reports its size before it is opened', async () => {
    expect((await pickFile(new Uint8Array(5))).size).toBe(5);
  });

  test('is read by range in any order', async () => {
    const file = await (await pickFile(Uint8Array.of(1, 2, 3, 4, 5))).open();

    expect(await file.read(3, 9)).toEqual(Uint8Array.of(4, 5));
    expect(await file.read(1, 2)).toEqual(Uint8Array.of(2, 3));
  });

  test("leaves no copy once closed, and keeps Android's original document", async () => {
    (await (await pickFile(new Uint8Array(5))).open()).close();

    expect(listFileNames()).toEqual(Platform.OS === 'android' ? ['picked.zip'] : []);
  });
});
