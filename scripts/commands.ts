import { execFileSync } from "node:child_process";

const MAX_OUTPUT_BYTE_COUNT = 64 * 1024 * 1024;

/** Returns the standard output of `command`. Throws an error that holds both output streams if the command fails. */
export function runCommand(command: string, commandArguments: string[], workingDirectory = "."): string {
  return execFileSync(command, commandArguments, {
    cwd: workingDirectory,
    encoding: "utf8",
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    maxBuffer: MAX_OUTPUT_BYTE_COUNT,
    stdio: "pipe",
  });
}
