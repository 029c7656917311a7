/**
 * The part of expo-file-system that the adapters use, on a real temporary directory. It fails
 * where the Swift and Kotlin sources do: on a missing parent, a missing file or an existing target.
 */
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, dirname, join } from 'node:path';

type PathSegment = string | Entry;

const ROOT_PATH = fs.mkdtempSync(join(tmpdir(), 'expo-file-system-'));

export const FileMode = { ReadOnly: 'r', WriteOnly: 'r+' };

class Entry {
  readonly path: string;

  constructor(...segments: PathSegment[]) {
    const parts = segments.map((segment) => (typeof segment === 'string' ? segment : segment.path));
    this.path = join(...parts.map((part) => part.replace('file://', '')));
  }

  get uri(): string {
    return `file://${this.path}`;
  }

  get name(): string {
    return basename(this.path);
  }

  get exists(): boolean {
    return fs.existsSync(this.path);
  }

  get parentDirectory(): Directory {
    return new Directory(dirname(this.path));
  }

  delete(): void {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class Directory extends Entry {
  create(options: { idempotent?: boolean } = {}): void {
    if (this.exists && !options.idempotent) throw new Error(`${this.path} already exists`);
    fs.mkdirSync(this.path, { recursive: true });
  }

  list(): Entry[] {
    return fs.readdirSync(this.path).map((name) => new Entry(this, name));
  }
}

class FileHandle {
  offset = 0;

  constructor(private readonly descriptor: number) {}

  readBytes(byteCount: number): Uint8Array {
    const bytes = new Uint8Array(byteCount);
    const readCount = fs.readSync(this.descriptor, bytes, 0, byteCount, this.offset);
    this.offset += readCount;
    return bytes.slice(0, readCount);
  }

  writeBytes(bytes: Uint8Array): void {
    this.offset += fs.writeSync(this.descriptor, bytes, 0, bytes.length, this.offset);
  }

  close(): void {
    fs.closeSync(this.descriptor);
  }
}

export class File extends Entry {
  get size(): number {
    return fs.statSync(this.path).size;
  }

  create(options: { intermediates?: boolean; overwrite?: boolean } = {}): void {
    if (options.intermediates) fs.mkdirSync(dirname(this.path), { recursive: true });
    fs.writeFileSync(this.path, '', { flag: options.overwrite ? 'w' : 'wx' });
  }

  write(content: string | Uint8Array): void {
    fs.writeFileSync(this.path, content);
  }

  textSync(): string {
    return fs.readFileSync(this.path, 'utf8');
  }

  async bytes(): Promise<Uint8Array> {
    return Uint8Array.from(await fs.promises.readFile(this.path));
  }

  base64(): Promise<string> {
    return fs.promises.readFile(this.path, 'base64');
  }

  async move(destination: File, options: { overwrite?: boolean } = {}): Promise<void> {
    if (destination.exists && !options.overwrite) throw new Error(`${destination.path} exists`);
    await fs.promises.rename(this.path, destination.path);
  }

  open(mode: string): FileHandle {
    return new FileHandle(fs.openSync(this.path, mode));
  }
}

export const Paths = {
  cache: new Directory(ROOT_PATH, 'cache'),
  document: new Directory(ROOT_PATH, 'documents'),
};

/** Writes a file as a native library would, and returns its URI. */
export function writeCacheFile(relativePath: string, content = 'content'): string {
  const file = new File(Paths.cache, relativePath);
  file.create({ intermediates: true });
  file.write(content);
  return file.uri;
}

export function createRootDirectories(): void {
  Paths.cache.create();
  Paths.document.create();
}

export function deleteRootDirectories(): void {
  fs.rmSync(ROOT_PATH, { recursive: true });
}
