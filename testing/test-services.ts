import { randomBytes } from "node:crypto";
import Database from "better-sqlite3-multiple-ciphers";
import { createFailure, createSuccess } from "@/lib/ledger/result";
import type { AppServices } from "@/lib/services/app-services";
import type { NetworkMonitor } from "@/lib/services/communication";
import type { DownloadRequest, FileContent, HtmlDocument } from "@/lib/services/files";
import { createRandomSource } from "@/lib/services/random-source";
import type { DatabaseStore, SecretStore } from "@/lib/services/storage";
import { createSqlConnection } from "./sqlite-connection";

/** What the app handed to the device, in order. */
export interface ServiceLog {
  sharedFiles: FileContent[];
  viewedPdfs: FileContent[];
  downloads: DownloadRequest[];
  printedDocuments: HtmlDocument[];
  sharedDocuments: HtmlDocument[];
  whatsAppMessages: { phone: string | null; text: string }[];
  dialedPhones: string[];
}

export interface TestServices extends AppServices {
  log: ServiceLog;
  setConnected(isConnected: boolean): void;
}

/** Real in-memory SQLite databases, which keep their rows across `close` until they are erased. */
function createMemoryDatabaseStore(): DatabaseStore {
  const entries = new Map<string, { key: string; database: Database.Database }>();
  return {
    async open(name, key) {
      const entry = entries.get(name) ?? { key, database: new Database(":memory:") };
      if (entry.key !== key) throw new Error(`Wrong key for database "${name}"`);
      entries.set(name, entry);
      return { ...createSqlConnection(entry.database), close: async () => {} };
    },
    exists: async (name) => entries.has(name),
    async erase(name) {
      entries.get(name)?.database.close();
      entries.delete(name);
    },
  };
}

function createMemorySecretStore(): SecretStore {
  const values = new Map<string, string>();
  return {
    get: async (key) => values.get(key) ?? null,
    set: async (key, value) => void values.set(key, value),
    delete: async (key) => void values.delete(key),
  };
}

function createTestNetwork(): NetworkMonitor & Pick<TestServices, "setConnected"> {
  const listeners = new Set<(isConnected: boolean) => void>();
  let isCurrentlyConnected = true;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isCurrentlyConnected);
      return () => void listeners.delete(listener);
    },
    setConnected(isConnected) {
      isCurrentlyConnected = isConnected;
      listeners.forEach((listener) => listener(isConnected));
    },
  };
}

/** The required services, in memory. Pickers cancel; pass optional services in `overrides`. */
export function createTestServices(overrides: Partial<AppServices> = {}): TestServices {
  const network = createTestNetwork();
  const cancelPick = async () => createFailure({ code: "canceled" });
  const log: ServiceLog = {
    sharedFiles: [],
    viewedPdfs: [],
    downloads: [],
    printedDocuments: [],
    sharedDocuments: [],
    whatsAppMessages: [],
    dialedPhones: [],
  };
  return {
    log,
    setConnected: network.setConnected,
    serverUrl: "https://wafi.test",
    deviceName: "Test phone",
    databases: createMemoryDatabaseStore(),
    secrets: createMemorySecretStore(),
    random: createRandomSource((byteCount) => new Uint8Array(randomBytes(byteCount))),
    network,
    filePicker: { takePhoto: cancelPick, pickPhoto: cancelPick, pickDocument: cancelPick },
    fileSharing: {
      share: async (file) => void log.sharedFiles.push(file),
      viewPdf: async (file) => void log.viewedPdfs.push(file),
      async download(request) {
        log.downloads.push(request);
        return createSuccess(undefined);
      },
    },
    pdf: {
      paperFormats: ["a4"],
      print: async (document) => void log.printedDocuments.push(document),
      share: async (document) => void log.sharedDocuments.push(document),
      getFontUrl: async () => "data:font/ttf;base64,",
    },
    links: {
      openWhatsApp: async (phone, text) => void log.whatsAppMessages.push({ phone, text }),
      openDialer: async (phone) => void log.dialedPhones.push(phone),
    },
    ...overrides,
  };
}
