// A SecretStore that lasts until the page or process ends.
import type { SecretStore } from '../../src/platform/secretStore';

export function createMemorySecretStore(initialSecret: string | null = null): SecretStore {
  let storedSecret = initialSecret;
  return {
    readSecret: async () => storedSecret,
    async writeSecret(secret) {
      storedSecret = secret;
    },
    async deleteSecret() {
      storedSecret = null;
    },
  };
}
