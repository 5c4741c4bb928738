export interface PickedFile {
  size: number;
  /** Called for each piece in turn, from the start of the file. */
  read: (start: number, length: number) => Promise<Uint8Array>;
}

/** Hands over a file's text in pieces, so that a large one is never one string. */
export type WriteText = (append: (text: string) => void) => Promise<void>;

export interface TextFile {
  name: string;
  mediaType: string;
  text: string;
}

/** The files that come into the app and leave it. */
export interface Files {
  /** Has `read` take the text from the file that the user chooses. Undefined if they cancel. */
  pick: (read: (file: PickedFile) => Promise<string>) => Promise<string | undefined>;
  /** Has `write` fill a new file, offers the file to the user, and gives its size in bytes. */
  share: (name: string, write: WriteText, mediaType?: string) => Promise<number>;
  /** Deletes the copies that picking and sharing leave behind. */
  clearCache: () => void;
}

/** Resolves the same whether the user sends the file or cancels. */
export async function shareText(files: Files, { name, mediaType, text }: TextFile): Promise<void> {
  await files.share(name, async (append) => append(text), mediaType);
}
