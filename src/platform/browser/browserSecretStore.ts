// Stores the secret in IndexedDB, encrypted with a WebCrypto key that scripts cannot export.
import { del, get, set } from 'idb-keyval';

import type { SecretStore } from '../secretStore';

const RECORD_KEY = 'stopline/priceApiKey';
const ALGORITHM = 'AES-GCM';

interface EncryptedSecret {
  cryptoKey: CryptoKey;
  iv: Uint8Array<ArrayBuffer>;
  ciphertext: ArrayBuffer;
}

export const browserSecretStore: SecretStore = {
  async readSecret() {
    const record = await get<EncryptedSecret>(RECORD_KEY);
    if (!record) return null;
    const { cryptoKey, iv, ciphertext } = record;
    const plaintext = await crypto.subtle.decrypt({ name: ALGORITHM, iv }, cryptoKey, ciphertext);
    return new TextDecoder().decode(plaintext);
  },

  async writeSecret(secret) {
    const isExtractable = false;
    const cryptoKey = await crypto.subtle.generateKey(
      { name: ALGORITHM, length: 256 },
      isExtractable,
      ['encrypt', 'decrypt'],
    );
    const iv = crypto.getRandomValues(new Uint8Array(12));
    const plaintext = new TextEncoder().encode(secret);
    const ciphertext = await crypto.subtle.encrypt({ name: ALGORITHM, iv }, cryptoKey, plaintext);
    await set(RECORD_KEY, { cryptoKey, iv, ciphertext } satisfies EncryptedSecret);
  },

  deleteSecret: () => del(RECORD_KEY),
};
