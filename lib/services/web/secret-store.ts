import { createStore, del, get, set, update } from "idb-keyval";
import type { SecretStore } from "../storage";

const WRAPPING_KEY_ID = "wrapping-key";
const IV_BYTE_COUNT = 12;

interface EncryptedSecret {
  iv: Uint8Array<ArrayBuffer>;
  ciphertext: ArrayBuffer;
}

/** Secrets in IndexedDB, encrypted with a key that scripts can use but not export. */
export function createWebSecretStore(): SecretStore {
  const store = createStore("wafi-secrets", "entries");
  const encoder = new TextEncoder();
  const getEntryId = (key: string): string => `secret:${key}`;

  async function getWrappingKey(): Promise<CryptoKey> {
    const storedKey = await get<CryptoKey>(WRAPPING_KEY_ID, store);
    if (storedKey) return storedKey;
    const newKey = await crypto.subtle.generateKey({ name: "AES-GCM", length: 256 }, false, [
      "encrypt",
      "decrypt",
    ]);
    // `update` is one transaction, so concurrent first writes agree on one key.
    await update<CryptoKey>(WRAPPING_KEY_ID, (currentKey) => currentKey ?? newKey, store);
    return getWrappingKey();
  }

  return {
    async get(key) {
      const secret = await get<EncryptedSecret>(getEntryId(key), store);
      if (!secret) return null;
      const plaintext = await crypto.subtle.decrypt(
        { name: "AES-GCM", iv: secret.iv },
        await getWrappingKey(),
        secret.ciphertext,
      );
      return new TextDecoder().decode(plaintext);
    },
    async set(key, value) {
      const iv = crypto.getRandomValues(new Uint8Array(IV_BYTE_COUNT));
      const ciphertext = await crypto.subtle.encrypt(
        { name: "AES-GCM", iv },
        await getWrappingKey(),
        encoder.encode(value),
      );
      await set(getEntryId(key), { iv, ciphertext } satisfies EncryptedSecret, store);
    },
    delete: (key) => del(getEntryId(key), store),
  };
}
