// Stands in for expo-file-system, as its Android source behaves: a write is not atomic, and a move
// over an existing file deletes that file first.

export const disk = {
  files: new Map<string, string>(),
  /** Called before each step that changes the disk. It may throw, as a kill or a full disk. */
  beforeStep: (): void => undefined,
  reset(): void {
    disk.files.clear();
    disk.beforeStep = () => undefined;
  },
};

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
    return disk.files.has(this.uri);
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

  write(text: string, { append = false } = {}): void {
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

  async move(target: File, { overwrite = false } = {}): Promise<void> {
    if (target.exists && !overwrite) throw new Error(`Already there: ${target.uri}`);
    if (target.exists) target.delete();
    target.put(this.content());
    disk.files.delete(this.uri);
    this.uri = target.uri;
  }
}

export class Directory extends Entry {
  get exists(): boolean {
    return this.list().length > 0;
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
  document: new Directory('file:///documents'),
  cache: new Directory('file:///cache'),
};
