import type { FileType } from '@/lib/fileTypes';

export interface FileFacts {
  bytes: number;
  modifiedAt: number;
}

export interface Download {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress(): void;
  /** A Wi-Fi login page also answers with 200. */
  type: FileType;
}

/** A number is the status with which the server refused. */
export type Downloaded = 'stored' | 'wrongType' | 'noRoom' | 'cut' | number;

/** Files are known by name alone, because iOS moves an app's folders when it updates the app. */
export interface Folder {
  names(): Promise<string[]>;
  /** Good for this run only. Like `facts`, it is undefined where there is no such file. */
  uri(name: string): Promise<string | undefined>;
  facts(name: string): Promise<FileFacts | undefined>;
  read(name: string): Promise<Uint8Array<ArrayBuffer>>;
  /** Like `moveIn`, it happens whole or not at all, and replaces a file of the same name. */
  write(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  moveIn(uri: string, name: string): Promise<void>;
  /** Goes straight to the disk, and takes the name only once it is whole. */
  download(name: string, download: Download): Promise<Downloaded>;
  /** Adds a file to a form as its `file`, to be read from the disk as it is sent. */
  attach(name: string, form: FormData, type: FileType): Promise<void>;
  remove(name: string): Promise<void>;
  clear(): Promise<void>;
}

/** The system may empty `cache` when it needs the space. It never touches `documents`. */
export type OpenFolder = (place: 'documents' | 'cache', name: string) => Folder;
