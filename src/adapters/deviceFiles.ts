import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';
import type { FileService } from '../services/fileService';
import { readFontAssets } from './readFontAssets';

/**
 * The receiving app may read a file after the share sheet has closed, so a file is deleted at the
 * next share instead.
 */
function recreateExportDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'exports');
  if (directory.exists) directory.delete();
  directory.create();
  return directory;
}

export const deviceFiles: FileService = {
  readFonts: () => readFontAssets((uri) => new File(uri).bytes()),

  async shareFile({ name, mimeType, content }) {
    const file = new File(recreateExportDirectory(), name);
    file.create();
    await file.write(content);
    await shareAsync(file.uri, { mimeType });
  },

  async pickFile() {
    const selection = await File.pickFileAsync({ multipleFiles: false });
    if (selection.canceled) return null;
    return { byteCount: selection.result.size, readBytes: () => selection.result.bytes() };
  },

  async captureView(view) {
    const location = await captureRef(view, { format: 'png', result: 'tmpfile' });
    // iOS returns a path, and Android a file URI.
    return new File(location.startsWith('/') ? `file://${location}` : location).bytes();
  },
};
