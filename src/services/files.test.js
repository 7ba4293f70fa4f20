import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { files } from './files';

// jest-expo backs expo-file-system with the library's own in-memory file system.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CSV_FILE = { fileName: 'log.csv', text: 'dose,75 µg\r\n', mimeType: 'text/csv' };
const PDF_FILE = { fileName: 'report.pdf', html: '<p>Report</p>', pageSize: 'A4' };

function writeCacheFile(directoryName, fileName, text) {
  const file = new File(Paths.cache, directoryName, fileName);
  file.create({ intermediates: true });
  file.write(text);
  return file.uri;
}

function mockPickedFile(name, text) {
  const uri = writeCacheFile('DocumentPicker', 'copy.json', text);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name, uri }] });
}

const readSharedFile = () => new File(shareAsync.mock.lastCall[0]).text();

beforeEach(() => {
  jest.clearAllMocks();
  Paths.cache.list().forEach((entry) => entry.delete());
  printToFileAsync.mockImplementation(async ({ html }) => ({
    uri: writeCacheFile('Print', 'output.pdf', `PDF of ${html}`),
  }));
});

describe('shareText', () => {
  test('shares a file with the given name and MIME type', async () => {
    await files.shareText(CSV_FILE);

    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/log\.csv$/), {
      mimeType: 'text/csv',
    });
  });

  test('writes the text unchanged', async () => {
    await files.shareText(CSV_FILE);

    expect(await readSharedFile()).toBe('dose,75 µg\r\n');
  });

  test('replaces an earlier file with the same name', async () => {
    await files.shareText(CSV_FILE);
    await files.shareText({ ...CSV_FILE, text: 'lab' });

    expect(await readSharedFile()).toBe('lab');
  });

  test('rejects when the share sheet cannot open', async () => {
    shareAsync.mockRejectedValueOnce(new Error('No view controller'));

    await expect(files.shareText(CSV_FILE)).rejects.toThrow('No view controller');
  });
});

describe('sharePdf', () => {
  test.each([
    ['A4', 595, 842],
    ['Letter', 612, 792],
  ])('prints %s at %i by %i pt with 36 pt margins', async (pageSize, width, height) => {
    await files.sharePdf({ ...PDF_FILE, pageSize });

    expect(printToFileAsync).toHaveBeenCalledWith({
      html: '<p>Report</p>',
      width,
      height,
      margins: { top: 36, right: 36, bottom: 36, left: 36 },
    });
  });

  test('shares the print output under the given name', async () => {
    await files.sharePdf(PDF_FILE);

    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/report\.pdf$/), {
      mimeType: 'application/pdf',
    });
  });

  test('replaces an earlier file with the same name', async () => {
    await files.sharePdf(PDF_FILE);
    await files.sharePdf({ ...PDF_FILE, html: '<p>Second</p>' });

    expect(await readSharedFile()).toBe('PDF of <p>Second</p>');
  });
});

describe('pickFile', () => {
  test('returns null when the picker is cancelled', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await files.pickFile()).toBeNull();
  });

  test('returns the original name and the size in bytes', async () => {
    mockPickedFile('backup.json', '"µg"');

    expect(await files.pickFile()).toMatchObject({ name: 'backup.json', sizeBytes: 5 });
  });

  test('reads the picked file through readText', async () => {
    mockPickedFile('backup.json', '"µg"');

    const pickedFile = await files.pickFile();

    expect(await pickedFile.readText()).toBe('"µg"');
  });
});

describe('clearExports', () => {
  test('deletes shared files, print output and picked copies', async () => {
    await files.shareText(CSV_FILE);
    writeCacheFile('Print', 'interrupted.pdf', 'PDF');
    writeCacheFile('DocumentPicker', 'copy.json', '{}');

    await files.clearExports();

    expect(Paths.cache.list()).toEqual([]);
  });

  test('keeps unrelated cache files', async () => {
    const uri = writeCacheFile('Fonts', 'figtree.ttf', 'font');

    await files.clearExports();

    expect(new File(uri).exists).toBe(true);
  });
});
