export type TextFile = { fileName: string; mimeType: string; text: string };

export type PickedFile = {
  fileName: string;
  /** Known before the content is read. It is null if the file provider does not report it. */
  byteCount: number | null;
  /** Call this at most once: it also deletes the app's copy of the file. */
  readBytes(): Promise<Uint8Array>;
};

export type Files = {
  /** Opens the system file picker. Resolves to null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Opens the system share sheet with `file`. */
  shareTextFile(file: TextFile): Promise<void>;
};
