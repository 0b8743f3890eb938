import type { Files, PickedFile, TextFile } from "@/services/Files";

export type FakeFiles = Files & { pickedFile: PickedFile | null; sharedFiles: TextFile[] };

export function createPickedFile(fileName: string, bytes: Uint8Array): PickedFile {
  return { fileName, byteCount: bytes.length, readBytes: async () => bytes };
}

export function createFakeFiles(): FakeFiles {
  const files: FakeFiles = {
    pickedFile: null,
    sharedFiles: [],
    pickFile: async () => files.pickedFile,
    async shareTextFile(file) {
      files.sharedFiles.push(file);
    },
  };
  return files;
}
