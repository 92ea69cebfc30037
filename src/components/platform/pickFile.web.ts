import type { PickedFile } from './pickFile';

/** Unlike `File.text`, a FileReader follows a byte order mark to UTF-16. */
const textOf = (file: File): Promise<string> =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsText(file);
  });

export const pickFile = (): Promise<PickedFile | null> =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
    });
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? { size: file.size, text: () => textOf(file) } : null);
    };
    input.oncancel = () => resolve(null);
    input.click();
  });
