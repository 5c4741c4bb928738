// Stands in for expo-file-system, as its Android source behaves: a write is not atomic, and a move
// over an existing file deletes that file first.

export const disk = {
  files: new Map<string, string>(),
  /** Called before each step that changes the disk. It may throw, as a kill or a full disk. */
  beforeStep: (): void => undefined,
  freeBytes: 2 ** 33,
  /** What the folder picker gives. Undefined is a cancel. */
  pickedFolder: undefined as string | undefined,
  /** The folders outside the app that it may use. */
  grants: new Set<string>(),
  reset(): void {
    disk.freeBytes = 2 ** 33;
    disk.pickedFolder = undefined;
    disk.grants.clear();
    disk.files.clear();
    disk.beforeStep = () => undefined;
  },
};

function isForbidden(uri: string): boolean {
  return uri.startsWith('content:') && ![...disk.grants].some((folder) => uri.startsWith(folder));
}

class Entry {
  uri: string;

  constructor(...parts: (string | Entry)[]) {
    this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }

  get name(): string {
    return this.uri.slice(this.uri.lastIndexOf('/') + 1);
  }
}

export class File extends Entry {
  get exists(): boolean {
    return disk.files.has(this.uri) && !isForbidden(this.uri);
  }

  get size(): number {
    return Buffer.byteLength(disk.files.get(this.uri) ?? '');
  }

  private content(): string {
    if (!this.exists) throw new Error(`No such file: ${this.uri}`);
    return disk.files.get(this.uri)!;
  }

  private put(content: string): void {
    disk.beforeStep();
    disk.files.set(this.uri, content);
  }

  create(): void {
    if (this.exists) throw new Error(`Already there: ${this.uri}`);
    this.put('');
  }

  write(content: string | Uint8Array, { append = false } = {}): void {
    const text = typeof content === 'string' ? content : Buffer.from(content).toString();
    const kept = append ? this.content() : '';
    this.put(kept + text.slice(0, text.length / 2));
    this.put(kept + text);
  }

  async text(): Promise<string> {
    return this.content();
  }

  async base64(): Promise<string> {
    return Buffer.from(this.content()).toString('base64');
  }

  open() {
    const bytes = Buffer.from(this.content());
    let offset = 0;
    return {
      readBytes: (length: number) => new Uint8Array(bytes.subarray(offset, (offset += length))),
      close: () => undefined,
    };
  }

  delete(): void {
    this.content();
    disk.beforeStep();
    disk.files.delete(this.uri);
  }

  async copy(target: File): Promise<void> {
    if (target.exists) throw new Error(`Already there: ${target.uri}`);
    target.put(this.content());
  }

  async move(target: File, { overwrite = false } = {}): Promise<void> {
    if (target.exists && !overwrite) throw new Error(`Already there: ${target.uri}`);
    if (target.exists) target.delete();
    target.put(this.content());
    disk.files.delete(this.uri);
    this.uri = target.uri;
  }
}

export class Directory extends Entry {
  static async pickDirectoryAsync(): Promise<Directory> {
    if (!disk.pickedFolder)
      throw Object.assign(new Error('Cancelled'), { code: 'ERR_PICKER_CANCELLED' });
    disk.grants.add(disk.pickedFolder);
    return new Directory(disk.pickedFolder);
  }

  get exists(): boolean {
    return disk.grants.has(this.uri) || this.list().some((file) => file.exists);
  }

  /** A name that is taken gets a number, as Android gives it. */
  createFile(name: string): File {
    if (!this.exists) throw new Error('file could not be created');
    let file = new File(this, name);
    for (let number = 1; file.exists; number += 1) {
      file = new File(this, name.replace('.json', ` (${number}).json`));
    }
    file.create();
    return file;
  }

  create(): void {}

  list(): File[] {
    return [...disk.files.keys()]
      .filter((uri) => uri.startsWith(`${this.uri}/`))
      .map((uri) => new File(uri));
  }

  delete(): void {
    this.list().forEach((file) => file.delete());
  }
}

export const FileMode = { ReadOnly: 'r' };

export const Paths = {
  get availableDiskSpace(): number {
    return disk.freeBytes;
  },
  document: new Directory('file:///documents'),
  cache: new Directory('file:///cache'),
};
