export type TextFile = { fileName: string; mimeType: string; text: string };

/** `byteCount` is known before the content is read, and is null if the file provider does not report it. */
export type PickedFile = { byteCount: number | null; readText(): Promise<string> };

export type Files = {
  /** Opens the system file picker. Resolves to null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Opens the system share sheet with `file`. */
  shareTextFile(file: TextFile): Promise<void>;
};
