import { spawn } from "node:child_process";
import { once } from "node:events";
import { type AddressInfo, createServer } from "node:net";

const START_TIMEOUT_MS = 120_000;

type DevServer = { url: string; stop(): void };

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;
  await once(server.close(), "close");
  return port;
}

/** Starts the server of `npm run dev` on a free port, unless `DEV_SERVER_URL` names one that is already running. */
export async function startDevServer(): Promise<DevServer> {
  if (process.env.DEV_SERVER_URL !== undefined) return { url: process.env.DEV_SERVER_URL, stop: () => undefined };

  const port = await findFreePort();
  const url = `http://localhost:${port}`;
  const child = spawn(process.execPath, [require.resolve("expo/bin/cli"), "start", "dev", "--port", String(port)], {
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" },
    stdio: ["ignore", "pipe", "inherit"],
  });
  await new Promise<void>((resolve, reject) => {
    const timer = setTimeout(() => child.kill(), START_TIMEOUT_MS).unref();
    child.on("exit", (exitCode) =>
      reject(new Error(`The dev server exited with code ${exitCode} before serving ${url}`)),
    );
    child.stdout.on("data", (chunk: Buffer) => {
      if (!chunk.toString().includes(url)) return;
      clearTimeout(timer);
      resolve();
    });
  });
  return { url, stop: () => child.kill() };
}
