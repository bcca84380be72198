import type { CreateAxiosDefaults } from 'axios';
import type { Camera } from './camera';
import type { OpenFolder } from './folder';

export type Unsubscribe = () => void;

/** Each `set` happens whole or not at all, and rejects when the store is full. */
export interface KeyValueStore {
  keys(): Promise<readonly string[]>;
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(keys: string[]): Promise<void>;
}

export interface SecretStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

/** `interrupted` is the system's doing, such as a call coming in, and is no failure of the user's. */
export type BiometricResult = 'success' | 'failed' | 'interrupted' | 'lockedOut' | 'unavailable';

export interface Biometrics {
  isAvailable(): Promise<boolean>;
  prompt(reason: string): Promise<BiometricResult>;
}

export interface SignInBrowser {
  redirectUri: string;
  /** Resolves with the link that the page returned by, or null if the browser just closed. */
  open(url: string): Promise<string | null>;
  /** Tells of the link that started the app, and of each that arrives later. */
  onLink(listener: (url: string) => void): Unsubscribe;
}

export interface Ids {
  /** From a cryptographic source. */
  uuid(): string;
  sha256Base64(text: string): Promise<string>;
}

export interface Network {
  adapter: CreateAxiosDefaults['adapter'];
  /** How many times the platform counts each byte in an upload's progress. */
  uploadCounts: number;
  /** A hint to look again. Only an answer from the server proves a connection. */
  onChange(listener: () => void): Unsubscribe;
  onForeground(listener: () => void): Unsubscribe;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  /** Apple's name for the type. */
  uti: string;
  bytes: Uint8Array<ArrayBuffer>;
}

/** A copy that the app may move. */
export interface PickedFile {
  uri: string;
  name: string;
}

export interface Files {
  /** Opens the system's file chooser. Gives none if the user backs out. */
  pick(options: { multiple: boolean }): Promise<PickedFile[]>;
  /** Saves the file among the app's downloads and opens the share sheet on it. */
  share(file: SharedFile): Promise<void>;
  /** As `share`, for a file of the app's that may be too large to hold in memory. */
  shareCopy(uri: string, name: string): Promise<void>;
  clearDownloads(): Promise<void>;
}

/** Whatever only a phone has. The entry point hands one to the app. */
export interface Device {
  storage: KeyValueStore;
  secrets: SecretStore;
  biometrics: Biometrics;
  signInBrowser: SignInBrowser;
  ids: Ids;
  network: Network;
  files: Files;
  camera: Camera;
  openFolder: OpenFolder;
  /** How far the app must enlarge text itself: 1 where the system does that. */
  textScale: number;
}
