// The contract for storing the app's one secret, the price provider key.

export interface SecretStore {
  readSecret(): Promise<string | null>;
  writeSecret(secret: string): Promise<void>;
  deleteSecret(): Promise<void>;
}
