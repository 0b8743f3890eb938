import { useState } from "react";

import type { PickedFile } from "@/services/Files";
import type { TaskOptions } from "@/utils/TaskOptions";

import { useCancellableTask } from "./useCancellableTask";
import { useExclusiveAction } from "./useExclusiveAction";
import { useServices } from "./useServices";

type ReadFailure = { errorCode: "readFailed" | "fileTooLarge" };
/** `cause` is an exception, which is logged. */
type ParseResult<Content, Failure> = ({ ok: true } & Content) | ({ ok: false; cause?: unknown } & Failure);

type Options<Content, Failure> = {
  /** A file that reports a greater size is rejected before it is read. */
  maxByteCount: number;
  parseFile(
    file: { fileName: string; bytes: Uint8Array },
    taskOptions: TaskOptions,
  ): Promise<ParseResult<Content, Failure>>;
  onRead(content: Content): void;
};

export type FileReader<Failure> = {
  /** From 0 to 1 while a file is being read, and otherwise null. */
  progress: number | null;
  failure: Failure | ReadFailure | null;
  chooseFile(): void;
  cancelRead(): void;
};

/** Opens the file picker, parses the chosen file and passes its content to `onRead`. */
export function useFileReader<Content, Failure>({
  maxByteCount,
  parseFile,
  onRead,
}: Options<Content, Failure>): FileReader<Failure> {
  const { files, reportError } = useServices();
  const { progress, runTask, cancelTask } = useCancellableTask();
  const [failure, setFailure] = useState<Failure | ReadFailure | null>(null);

  function handleError(error: unknown): void {
    reportError(error);
    setFailure({ errorCode: "readFailed" });
  }

  async function readFile({ fileName, byteCount, readBytes }: PickedFile): Promise<void> {
    if ((byteCount ?? 0) > maxByteCount) return setFailure({ errorCode: "fileTooLarge" });
    const result = await runTask(async (taskOptions) => parseFile({ fileName, bytes: await readBytes() }, taskOptions));
    if (result === null) return;
    if (result.ok) return onRead(result);
    if (result.cause !== undefined) reportError(result.cause);
    setFailure(result);
  }

  const { runAction: chooseFile } = useExclusiveAction(async () => {
    setFailure(null);
    const file = await files.pickFile().catch(handleError);
    // The read is not awaited, so that another file can be chosen while a cancelled download is still pending.
    if (file) readFile(file).catch(handleError);
  });

  return { progress, failure, chooseFile, cancelRead: cancelTask };
}
