// Calls to the Expo modules that exist only on phones.
import { Directory, File, Paths } from 'expo-file-system';
import * as Haptics from 'expo-haptics';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';

import { pickDocument } from '../commonServices';
import type { ExportedFile, PickedFile } from '../platformServices';

const SECRET_NAME = 'priceApiKey';
// Keeps the key out of iOS device backups.
const SECRET_OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };
const MAX_UTF8_BYTES_PER_CHARACTER = 3;

const EXPORT_DIRECTORY_NAME = 'exports';
// expo-document-picker copies each picked file into this directory.
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

const UNIFORM_TYPE_IDENTIFIERS = {
  'application/json': 'public.json',
  'text/csv': 'public.comma-separated-values-text',
};

export function readSecret() {
  return SecureStore.getItemAsync(SECRET_NAME, SECRET_OPTIONS);
}

export function writeSecret(secret: string) {
  return SecureStore.setItemAsync(SECRET_NAME, secret, SECRET_OPTIONS);
}

export function deleteSecret() {
  return SecureStore.deleteItemAsync(SECRET_NAME, SECRET_OPTIONS);
}

export async function presentWindow(backgroundColor: string): Promise<void> {
  SplashScreen.hide();
  await setBackgroundColorAsync(backgroundColor);
}

export function playHaptic(): void {
  // A device without a vibration motor rejects, which must not fail the action.
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium).catch(() => undefined);
}

export async function shareFile({ name, mimeType, text }: ExportedFile): Promise<void> {
  const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, name);
  file.create({ overwrite: true, intermediates: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType, UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType] });
}

export async function pickFile(): Promise<PickedFile | null> {
  const asset = await pickDocument();
  if (!asset) return null;
  const file = new File(asset.uri);
  return { byteCount: file.size, readText: () => file.text() };
}

export function deleteCachedFiles(): void {
  for (const name of [EXPORT_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}

export function getFreeCapacity(): number {
  return Paths.availableDiskSpace / MAX_UTF8_BYTES_PER_CHARACTER;
}
