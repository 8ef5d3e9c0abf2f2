import { readFileSync } from 'node:fs';
import type { FontFiles } from '../../src/services/fileService';

function readFont(weight: string): Uint8Array {
  const path = require.resolve(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`);
  return new Uint8Array(readFileSync(path));
}

export function readFontFiles(): FontFiles {
  return { regular: readFont('400Regular'), semibold: readFont('600SemiBold') };
}
