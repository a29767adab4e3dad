interface Transfer {
  signal: AbortSignal;
  /** Called whenever more of the file arrives. */
  onData(): void;
  /** The file is kept only if this says yes. */
  accepts(bytes: Uint8Array): boolean;
}

export interface OpenAudioFile {
  uri: string;
  close(): void;
}

/** The folder of cached recitation. Paths are relative to it. */
export interface AudioFiles {
  list(): Promise<string[]>;
  /** Resolves to the file's size. A download that fails leaves nothing behind. */
  download(url: string, path: string, transfer: Transfer): Promise<number>;
  /** Null when the file is gone. */
  open(path: string): Promise<OpenAudioFile | null>;
  remove(path: string): Promise<void>;
  clear(): Promise<void>;
  freeBytes(): Promise<number>;
}
