import { captureRef } from 'react-native-view-shot';
import { readFontAssets } from '../../src/adapters/readFontAssets';
import type { FileService } from '../../src/services/fileService';

/** A download stands in for the share sheet, and a file input for the picker. */
export const browserFiles: FileService = {
  readFonts: () => readFontAssets(async (uri) => (await fetch(uri)).bytes()),

  shareFile({ name, mimeType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
    link.download = name;
    link.click();
    return Promise.resolve();
  },

  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? { byteCount: file.size, readBytes: () => file.bytes() } : null);
      };
      input.click();
    }),

  async captureView(view) {
    const dataUri = await captureRef(view, { format: 'png', result: 'data-uri' });
    return (await fetch(dataUri)).bytes();
  },
};
