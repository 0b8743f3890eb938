import { useState } from "react";

import { MAX_FILE_BYTE_COUNT } from "@/features/waypoints/importLimits";
import type { ImportError } from "@/features/waypoints/importMessages";
import { parseWaypointFile, type WaypointFileResult } from "@/features/waypoints/parseWaypointFile";
import type { WaypointFileContent } from "@/features/waypoints/Waypoint";
import { useCancellableTask } from "@/hooks/useCancellableTask";
import { useExclusiveAction } from "@/hooks/useExclusiveAction";
import { useServices } from "@/hooks/useServices";
import type { PickedFile } from "@/services/Files";
import type { TaskOptions } from "@/utils/TaskOptions";

type WaypointFileReader = {
  /** From 0 to 1 while a file is being read, and otherwise null. */
  progress: number | null;
  importError: ImportError | null;
  chooseFile(): void;
  cancelRead(): void;
};

async function parsePickedFile(file: PickedFile, taskOptions: TaskOptions): Promise<WaypointFileResult> {
  if ((file.byteCount ?? 0) > MAX_FILE_BYTE_COUNT) return { ok: false, errorCode: "fileTooLarge" };
  return parseWaypointFile({ fileName: file.fileName, bytes: await file.readBytes() }, taskOptions);
}

/** Opens the file picker, reads the chosen file and passes its content to `onRead`. */
export function useWaypointFile(onRead: (content: WaypointFileContent) => void): WaypointFileReader {
  const { files, reportError } = useServices();
  const { progress, runTask, cancelTask } = useCancellableTask();
  const [importError, setImportError] = useState<ImportError | null>(null);

  function handleFailure(error: unknown): void {
    reportError(error);
    setImportError({ errorCode: "readFailed" });
  }

  async function readFile(file: PickedFile): Promise<void> {
    const result = await runTask((taskOptions) => parsePickedFile(file, taskOptions));
    if (result === null) return;
    if (result.ok) return onRead(result);
    if (result.cause !== undefined) reportError(result.cause);
    setImportError(result);
  }

  const { runAction: chooseFile } = useExclusiveAction(async () => {
    setImportError(null);
    const file = await files.pickFile().catch(handleFailure);
    // The read is not awaited, so that another file can be chosen while a cancelled download is still pending.
    if (file) readFile(file).catch(handleFailure);
  });

  return { progress, importError, chooseFile, cancelRead: cancelTask };
}
