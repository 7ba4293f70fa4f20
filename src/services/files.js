import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

/**
 * @typedef {object} PickedFile
 * @property {string} name
 * @property {number} sizeBytes
 * @property {() => Promise<string>} readText
 *
 * @typedef {object} Files Moves files in and out of the app. A cancelled share resolves normally.
 * @property {(file: { fileName: string, text: string, mimeType: string }) => Promise<void>}
 *   shareText
 * @property {(file: { fileName: string, html: string, pageSize: 'A4' | 'Letter' }) =>
 *   Promise<void>} sharePdf
 * @property {() => Promise<PickedFile | null>} pickFile Resolves to null when cancelled.
 * @property {() => Promise<void>} clearExports Deletes every shared, printed and picked file from
 *   the cache. Sharing cannot delete its own file: the receiving app may still be reading it.
 */

const EXPORT_DIRECTORY_NAME = 'Exports';
// expo-print and expo-document-picker choose the last two names.
const CACHE_DIRECTORY_NAMES = [EXPORT_DIRECTORY_NAME, 'Print', 'DocumentPicker'];

const PAGE_SIZES_PT = {
  A4: { width: 595, height: 842 },
  Letter: { width: 612, height: 792 },
};
// Equal to the HTML's @page margin. iOS ignores that rule, and Android ignores this option.
const PAGE_MARGINS_PT = { top: 36, right: 36, bottom: 36, left: 36 };

function prepareExportFile(fileName) {
  const exportDirectory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  exportDirectory.create({ idempotent: true });
  return new File(exportDirectory, fileName);
}

/** @type {Files} */
export const files = {
  async shareText({ fileName, text, mimeType }) {
    const file = prepareExportFile(fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },

  async sharePdf({ fileName, html, pageSize }) {
    const printResult = await printToFileAsync({
      html,
      ...PAGE_SIZES_PT[pageSize],
      margins: PAGE_MARGINS_PT,
    });
    const file = prepareExportFile(fileName);
    await new File(printResult.uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf' });
  },

  async pickFile() {
    // No MIME filter: mail and messaging apps often save JSON as application/octet-stream.
    const result = await getDocumentAsync({ copyToCacheDirectory: true });
    if (result.canceled) return null;
    const [{ name, uri }] = result.assets;
    const file = new File(uri);
    return { name, sizeBytes: file.size, readText: () => file.text() };
  },

  async clearExports() {
    for (const directoryName of CACHE_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, directoryName);
      if (directory.exists) directory.delete();
    }
  },
};
