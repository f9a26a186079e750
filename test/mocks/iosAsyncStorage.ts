import type { KeyValueStorage } from '@/storage/keyValueStorage';

/** `fail` rejects one disk write. `kill` also discards every later one, until a restart. */
export type FaultKind = 'fail' | 'kill';

const INLINE_VALUE_LIMIT = 1024;

/** A key's inlined value, or null where the value is in a file of its own. */
type Index = Map<string, string | null>;

/**
 * AsyncStorage as RNCAsyncStorage.mm implements it. `multiSet` writes key by key and continues
 * after an error, and a value whose write failed stays readable until the process ends.
 */
export class IosAsyncStorage implements KeyValueStorage {
  /** Disk writes attempted since the last `injectFault` or `restart`. */
  writeCount = 0;
  private diskIndex: Index = new Map();
  private files = new Map<string, string>();
  private memoryIndex: Index = new Map();
  private readCache = new Map<string, string>();
  private fault: { kind: FaultKind; writeIndex: number } | null = null;

  injectFault(kind: FaultKind, writeIndex: number) {
    this.fault = { kind, writeIndex };
    this.writeCount = 0;
  }

  clearFault() {
    this.fault = null;
  }

  /** The storage that a new process would open. Later writes to either do not affect the other. */
  restart() {
    const storage = new IosAsyncStorage();
    storage.diskIndex = new Map(this.diskIndex);
    storage.memoryIndex = new Map(this.diskIndex);
    storage.files = new Map(this.files);
    return storage;
  }

  async getAllKeys() {
    return [...this.memoryIndex.keys()];
  }

  async getItem(key: string) {
    if (!this.memoryIndex.has(key)) return null;
    return this.memoryIndex.get(key) ?? this.readCache.get(key) ?? this.files.get(key) ?? null;
  }

  multiGet(keys: readonly string[]) {
    return Promise.all(keys.map(async (key) => [key, await this.getItem(key)] as const));
  }

  setItem(key: string, value: string) {
    return this.multiSet([[key, value]]);
  }

  async multiSet(entries: [string, string][]) {
    let hasFailed = false;
    let hasIndexChanged = false;
    for (const [key, value] of entries) {
      if (value.length <= INLINE_VALUE_LIMIT) {
        if (this.memoryIndex.get(key) === null) this.removeFile(key);
        this.memoryIndex.set(key, value);
        hasIndexChanged = true;
        continue;
      }
      this.readCache.set(key, value);
      if (!this.writeToDisk(() => this.files.set(key, value))) hasFailed = true;
      else if (this.memoryIndex.get(key) !== null) {
        this.memoryIndex.set(key, null);
        hasIndexChanged = true;
      }
    }
    if (hasIndexChanged && !this.writeIndex()) hasFailed = true;
    if (hasFailed) throw new Error('Simulated multiSet failure');
  }

  async multiRemove(keys: readonly string[]) {
    for (const key of keys) {
      if (this.memoryIndex.get(key) === null) this.removeFile(key);
      this.memoryIndex.delete(key);
    }
    if (!this.writeIndex()) throw new Error('Simulated multiRemove failure');
  }

  private removeFile(key: string) {
    this.readCache.delete(key);
    this.writeToDisk(() => this.files.delete(key));
  }

  private writeIndex() {
    return this.writeToDisk(() => (this.diskIndex = new Map(this.memoryIndex)));
  }

  /** Returns whether `write` ran. */
  private writeToDisk(write: () => unknown) {
    const writeIndex = this.writeCount++;
    if (this.fault?.writeIndex === writeIndex) return false;
    if (this.fault?.kind === 'kill' && writeIndex > this.fault.writeIndex) return false;
    write();
    return true;
  }
}
