import type { OnProgress } from '../shop/progress';

export interface PickedFile {
  /** In bytes, or 0 if the picker does not say. */
  size: number;
  /** Called for each piece in turn, from the start of the file. It gives no bytes at the end. */
  read: (start: number, length: number) => Promise<Uint8Array>;
}

/** Hands over a file's text in pieces, so that a large one is never one string. */
export type WriteText = (append: (text: string) => void) => Promise<void>;

export interface TextFile {
  name: string;
  mediaType: string;
  text: string;
}

export interface Folder {
  uri: string;
  name: string;
}

/** The folders that the user has let the app write to. */
export interface Folders {
  /** Undefined if the user cancels. */
  choose: () => Promise<Folder | undefined>;
  /** False once the folder is gone or the grant is. */
  isReachable: (folder: Folder) => boolean;
  /** Makes an empty file beside any of the same name, and gives its address. */
  create: (folder: Folder, name: string, mediaType: string) => string;
  /** Rejects unless the file then reads back exactly as it was written. */
  fill: (uri: string, write: WriteText, onReadingBack: OnProgress) => Promise<void>;
  remove: (uri: string) => void;
}

/** The files that come into the app and leave it. */
export interface Files {
  /** Has `read` go through the file that the user chooses. Undefined if they cancel. */
  pick: <Result>(read: (file: PickedFile) => Promise<Result>) => Promise<Result | undefined>;
  /** Has `write` fill a new file, and offers the file to the user. */
  share: (name: string, mediaType: string, write: WriteText) => Promise<void>;
  /** Only Android keeps the grant of a folder. */
  folders?: Folders;
  /** Deletes the copies that picking and sharing leave behind. */
  clearCache: () => void;
}

/** Resolves the same whether the user sends the file or cancels. */
export function shareText(files: Files, { name, mediaType, text }: TextFile): Promise<void> {
  return files.share(name, mediaType, async (append) => append(text));
}
