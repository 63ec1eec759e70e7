import type { SqlConnection } from "@/lib/db/sql-connection";

/** Encrypted SQLite files. A `name` holds only letters, digits, `-` and `_`. */
export interface DatabaseStore {
  /**
   * Creates the file if it is missing. `key` is 32 random bytes as 64 hexadecimal digits. Rejects
   * when the key is wrong or SQLite has no cipher.
   */
  open(name: string, key: string): Promise<SqlConnection>;
  exists(name: string): Promise<boolean>;
  /** Deletes the file and its journal. The caller closes the connection first. */
  erase(name: string): Promise<void>;
}

/** Tokens and database keys. A `key` holds only letters, digits, `.`, `-` and `_`. */
export interface SecretStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  delete(key: string): Promise<void>;
}

/** Cryptographically secure randomness. */
export interface RandomSource {
  getBytes(byteCount: number): Uint8Array;
  /** A time-ordered UUID (version 7). */
  createId(): string;
}

/**
 * Keeps the databases to one browser tab. No database may be opened before `acquire` resolves to
 * true or `takeOver` resolves.
 */
export interface InstanceLock {
  /** Resolves to false when another tab holds the lock. */
  acquire(): Promise<boolean>;
  /** Makes the holder release the lock, and resolves once this tab has it. */
  takeOver(): Promise<void>;
  /**
   * Calls `listener` when another tab takes over. This tab's connections are dead from then on, so
   * it opens them again after its own `takeOver`. Returns the unsubscribe function.
   */
  subscribeToLoss(listener: () => void): () => void;
}
