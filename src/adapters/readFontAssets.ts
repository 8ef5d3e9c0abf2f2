import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Asset } from 'expo-asset';
import type { FontFiles } from '../services/fileService';

/** Reads the bundled fonts. In a release build, `downloadAsync` only copies from the bundle. */
export async function readFontAssets(
  readUri: (uri: string) => Promise<Uint8Array>,
): Promise<FontFiles> {
  async function readAsset(moduleId: number) {
    const { localUri, name } = await Asset.fromModule(moduleId).downloadAsync();
    if (!localUri) throw new Error(`font asset "${name}" has no localUri`);
    return readUri(localUri);
  }
  return {
    regular: await readAsset(Inter_400Regular),
    semibold: await readAsset(Inter_600SemiBold),
  };
}
