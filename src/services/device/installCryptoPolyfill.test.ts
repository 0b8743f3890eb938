import { buildIcsText } from "@/features/sharing/buildIcsText";
import { createSharedDay, parseIcsEvents } from "@tests/support/sharingFixtures";

import { installCryptoPolyfill } from "./installCryptoPolyfill";

jest.mock("expo-crypto", () => ({ randomUUID: () => "00000000-0000-4000-8000-000000000000" }));

describe("without a global crypto, as on Hermes", () => {
  const nodeCrypto = globalThis.crypto;

  function setGlobalCrypto(value) {
    Object.defineProperty(globalThis, "crypto", { value, configurable: true, writable: true });
  }

  beforeEach(() => setGlobalCrypto(undefined));
  afterEach(() => setGlobalCrypto(nodeCrypto));

  test("buildIcsText requires the polyfill", () => {
    expect(() => buildIcsText(createSharedDay(), 0)).toThrow(/randomUUID/);
  });

  test("buildIcsText succeeds with the polyfill", () => {
    installCryptoPolyfill();

    expect(parseIcsEvents(buildIcsText(createSharedDay(), 0))).toHaveLength(4);
  });
});
