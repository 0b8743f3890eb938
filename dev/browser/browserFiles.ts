import type { Files, PickedFile } from "@/services/Files";

function convertToPickedFile(file: File): PickedFile {
  return { fileName: file.name, byteCount: file.size, readBytes: async () => new Uint8Array(await file.arrayBuffer()) };
}

/** Replaces the system file picker with the browser's file chooser, and the share sheet with a download. */
export const browserFiles: Files = {
  pickFile() {
    return new Promise((resolve) => {
      const input = document.createElement("input");
      input.type = "file";
      input.addEventListener("cancel", () => resolve(null));
      input.addEventListener("change", () => {
        const file = input.files?.[0];
        resolve(file === undefined ? null : convertToPickedFile(file));
      });
      input.click();
    });
  },
  async shareTextFile({ fileName, mimeType, text }) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
