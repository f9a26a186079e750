/**
 * An in-memory expo-file-system. Where iOS and Android differ, it behaves as the stricter one.
 *
 *   jest.mock('expo-file-system', () => jest.requireActual('../../test/mocks/expoFileSystem'));
 *   beforeEach(() => mockFileSystem.reset());
 */
import { Buffer } from 'node:buffer';
import { posix } from 'node:path';

type PathSegment = string | { uri: string };
type Operation = 'write' | 'move' | 'copy' | 'delete';

const files = new Map<string, Uint8Array>();
const directories = new Set<string>();
const failingOperations = new Set<Operation>();
const openHandles = new Set<FileHandle>();
let containerPath = '';

function joinPath(segments: PathSegment[]): string {
  const uris = segments.map((segment) => (typeof segment === 'string' ? segment : segment.uri));
  return posix.resolve(posix.join(...uris.map((uri) => uri.replace(/^file:\/\//, ''))));
}

function createDirectories(path: string): void {
  for (let current = path; current !== '/'; current = posix.dirname(current)) {
    directories.add(current);
  }
}

function throwIfFailing(operation: Operation): void {
  if (failingOperations.delete(operation)) throw new Error(`Injected ${operation} failure`);
}

function readBytes(path: string): Uint8Array {
  const bytes = files.get(path);
  if (bytes === undefined) throw new Error(`File ${path} does not exist`);
  return bytes;
}

function storeBytes(path: string, bytes: Uint8Array): void {
  if (!directories.has(posix.dirname(path))) throw new Error(`Parent of ${path} does not exist`);
  files.set(path, Uint8Array.from(bytes));
}

/** Native writes are not atomic: a failed one leaves the first half of `bytes` on disk. */
function writeBytes(path: string, bytes: Uint8Array): void {
  storeBytes(path, failingOperations.has('write') ? bytes.subarray(0, bytes.length / 2) : bytes);
  throwIfFailing('write');
}

export enum FileMode {
  ReadWrite = 'rw',
  ReadOnly = 'r',
  WriteOnly = 'w',
  Append = 'wa',
  Truncate = 'wt',
}

export class FileHandle {
  offset: number;

  constructor(
    private readonly path: string,
    private readonly mode: FileMode,
  ) {
    const { length } = readBytes(path);
    if (mode === FileMode.Truncate) storeBytes(path, new Uint8Array());
    this.offset = mode === FileMode.Append ? length : 0;
    openHandles.add(this);
  }

  get size(): number | null {
    return openHandles.has(this) ? readBytes(this.path).length : null;
  }

  readBytes(length: number): Uint8Array {
    if (!openHandles.has(this) || !this.mode.includes('r')) throw new Error('Handle is unreadable');
    const bytes = readBytes(this.path).slice(this.offset, this.offset + length);
    this.offset += bytes.length;
    return bytes;
  }

  writeBytes(bytes: Uint8Array): void {
    if (!openHandles.has(this) || !this.mode.includes('w')) throw new Error('Handle is unwritable');
    const previousBytes = readBytes(this.path);
    const nextBytes = new Uint8Array(Math.max(previousBytes.length, this.offset + bytes.length));
    nextBytes.set(previousBytes);
    nextBytes.set(bytes, this.offset);
    writeBytes(this.path, nextBytes);
    this.offset += bytes.length;
  }

  close(): void {
    openHandles.delete(this);
  }
}

abstract class Entry {
  protected path: string;

  constructor(...segments: PathSegment[]) {
    this.path = joinPath(segments);
  }

  abstract get exists(): boolean;

  get name(): string {
    return posix.basename(this.path);
  }

  get parentDirectory(): Directory {
    return new Directory(posix.dirname(this.path));
  }

  delete(): void {
    throwIfFailing('delete');
    if (!this.exists) throw new Error(`Path ${this.path} does not exist`);
    for (const paths of [files, directories]) {
      for (const path of paths.keys()) {
        if (`${path}/`.startsWith(`${this.path}/`)) paths.delete(path);
      }
    }
  }
}

export class File extends Entry {
  get uri(): string {
    return `file://${this.path}`;
  }

  get exists(): boolean {
    return files.has(this.path);
  }

  get size(): number {
    return files.get(this.path)?.length ?? 0;
  }

  create({ intermediates = false, overwrite = false } = {}): void {
    if (this.exists && !overwrite) throw new Error(`File ${this.path} already exists`);
    if (intermediates) createDirectories(posix.dirname(this.path));
    storeBytes(this.path, new Uint8Array());
  }

  write(content: string | Uint8Array, { append = false } = {}): void {
    const previousBytes = append && this.exists ? readBytes(this.path) : new Uint8Array();
    writeBytes(this.path, Buffer.concat([previousBytes, Buffer.from(content)]));
  }

  async bytes(): Promise<Uint8Array> {
    return readBytes(this.path).slice();
  }

  async text(): Promise<string> {
    return Buffer.from(readBytes(this.path)).toString();
  }

  async base64(): Promise<string> {
    return Buffer.from(readBytes(this.path)).toString('base64');
  }

  open(mode = FileMode.ReadWrite): FileHandle {
    return new FileHandle(this.path, mode);
  }

  async copy(destination: File | Directory, { overwrite = false } = {}): Promise<void> {
    await this.duplicate('copy', destination, overwrite);
  }

  /** Like the native class, the instance refers to the destination afterwards. */
  async move(destination: File | Directory, { overwrite = false } = {}): Promise<void> {
    const destinationPath = await this.duplicate('move', destination, overwrite);
    files.delete(this.path);
    this.path = destinationPath;
  }

  private async duplicate(operation: Operation, destination: File | Directory, overwrite: boolean) {
    // Yields first, so that a caller that omits `await` does not see the result.
    await Promise.resolve();
    throwIfFailing(operation);
    const path = joinPath(destination instanceof File ? [destination] : [destination, this.name]);
    if (files.has(path) && !overwrite) throw new Error(`File ${path} already exists`);
    storeBytes(path, readBytes(this.path));
    return path;
  }
}

export class Directory extends Entry {
  get uri(): string {
    return `file://${this.path}/`;
  }

  get exists(): boolean {
    return directories.has(this.path);
  }

  create({ intermediates = false, idempotent = false } = {}): void {
    if (this.exists && !idempotent) throw new Error(`Directory ${this.path} already exists`);
    if (!intermediates && !this.parentDirectory.exists) {
      throw new Error(`Parent of ${this.path} does not exist`);
    }
    createDirectories(this.path);
  }

  list(): (File | Directory)[] {
    if (!this.exists) throw new Error(`Directory ${this.path} does not exist`);
    const isChild = (path: string) => posix.dirname(path) === this.path;
    return [
      ...[...directories].filter(isChild).map((path) => new Directory(path)),
      ...[...files.keys()].filter(isChild).map((path) => new File(path)),
    ];
  }
}

export const Paths = {
  get document(): Directory {
    return new Directory(containerPath, 'Documents');
  },
  get cache(): Directory {
    return new Directory(containerPath, 'Caches');
  },
};

export const mockFileSystem = {
  reset(): void {
    [files, directories, failingOperations, openHandles].forEach((values) => values.clear());
    containerPath = '/containers/original';
    Paths.document.create({ intermediates: true });
    Paths.cache.create();
  },
  failNext: (operation: Operation): void => void failingOperations.add(operation),
  listFileUris: (): string[] => [...files.keys()].map((path) => `file://${path}`),
  getOpenHandleCount: (): number => openHandles.size,
  /** Changes the container's absolute path and keeps its contents, as an iOS app update does. */
  relocateContainer(): void {
    const relocatePath = (path: string) => path.replace(containerPath, `${containerPath}-updated`);
    for (const path of [...directories]) {
      directories.delete(path);
      directories.add(relocatePath(path));
    }
    for (const [path, bytes] of [...files]) {
      files.delete(path);
      files.set(relocatePath(path), bytes);
    }
    containerPath = relocatePath(containerPath);
  },
};

mockFileSystem.reset();
