import { getRandomValues, randomUUID } from "expo-crypto";

/** Hermes has no global `crypto`, and ical-generator calls `crypto.randomUUID` even for an event that has an `id`. */
export function installCryptoPolyfill(): void {
  if (globalThis.crypto === undefined) Object.assign(globalThis, { crypto: { getRandomValues, randomUUID } });
}
