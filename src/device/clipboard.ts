import { getStringAsync, setStringAsync } from 'expo-clipboard';

/** Empty too when reading is refused: iOS does not tell the two apart. Call it only on a tap. */
export function readClipboard(): Promise<string> {
  return getStringAsync().catch(() => '');
}

export function writeClipboard(text: string): Promise<boolean> {
  return setStringAsync(text).catch(() => false);
}
