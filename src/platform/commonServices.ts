// The services whose library works on both phones and browsers.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { getLocales } from 'expo-localization';

export const commonServices = {
  storage: AsyncStorage,
  getDeviceLocale: () => getLocales()[0],
  getCurrentTime: () => new Date(),
  createId: () => randomUUID(),
};

/** Accepts every file type, because mail and cloud apps often relabel a JSON file. */
export async function pickDocument() {
  const { assets } = await getDocumentAsync({ base64: false });
  return assets?.[0];
}
