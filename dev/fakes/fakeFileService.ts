import type { FileService, FontFiles, SharedFile } from '../../src/services/fileService';

export interface FakeFileService extends FileService {
  sharedFiles: SharedFile[];
  /** What the picker returns. Null cancels it. */
  pickedBytes: Uint8Array | null;
  /** What `readFonts` returns. In Node, `readFontFiles` supplies the real ones. */
  fonts: FontFiles | null;
}

const PNG_SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);

export function createFakeFileService(): FakeFileService {
  const service: FakeFileService = {
    sharedFiles: [],
    pickedBytes: null,
    fonts: null,
    readFonts: () =>
      service.fonts
        ? Promise.resolve(service.fonts)
        : Promise.reject(new Error('FakeFileService.fonts is not set')),
    shareFile(file) {
      service.sharedFiles.push(file);
      return Promise.resolve();
    },
    pickFile() {
      const bytes = service.pickedBytes;
      return Promise.resolve(
        bytes && { byteCount: bytes.length, readBytes: () => Promise.resolve(bytes) },
      );
    },
    captureView: () => Promise.resolve(PNG_SIGNATURE),
  };
  return service;
}
