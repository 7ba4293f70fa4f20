import { createFakeFiles } from '../files.fake';

function createObjectUrl(text, type) {
  return URL.createObjectURL(new Blob([text], { type }));
}

function pickFile() {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const [file] = input.files;
      resolve({ name: file.name, sizeBytes: file.size, readText: () => file.text() });
    });
    input.click();
  });
}

/** Downloads a shared file, and opens a report in a new tab for printing. */
export function createBrowserFiles() {
  const files = createFakeFiles();
  return {
    ...files,
    pickFile,
    async shareText(file) {
      await files.shareText(file);
      const href = createObjectUrl(file.text, file.mimeType);
      Object.assign(document.createElement('a'), { href, download: file.fileName }).click();
    },
    async sharePdf(file) {
      await files.sharePdf(file);
      const reportWindow = window.open(createObjectUrl(file.html, 'text/html;charset=utf-8'));
      reportWindow?.addEventListener('load', () => reportWindow.print());
    },
  };
}
