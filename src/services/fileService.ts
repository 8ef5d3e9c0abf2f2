import type { ComponentRef, RefObject } from 'react';
import type { View } from 'react-native';

export interface SharedFile {
  /** A file name with its extension, and without user text. */
  name: string;
  mimeType: string;
  /** A string is written as UTF-8. */
  content: string | Uint8Array;
}

interface PickedFile {
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

/** The TrueType files of the app's font. */
export interface FontFiles {
  regular: Uint8Array;
  semibold: Uint8Array;
}

export interface FileService {
  readFonts(): Promise<FontFiles>;
  /** Opens the system share sheet. It resolves when the sheet closes, whatever the user chose. */
  shareFile(file: SharedFile): Promise<void>;
  /** Opens the system file picker. Null means that the user cancelled. */
  pickFile(): Promise<PickedFile | null>;
  /** Returns the view as PNG bytes. */
  captureView(view: RefObject<ComponentRef<typeof View> | null>): Promise<Uint8Array>;
}
