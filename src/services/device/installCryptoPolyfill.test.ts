import { ICalCalendar } from "ical-generator";

import { installCryptoPolyfill } from "./installCryptoPolyfill";

jest.mock("expo-crypto", () => ({ randomUUID: () => "00000000-0000-4000-8000-000000000000" }));

function createEvent() {
  return new ICalCalendar().createEvent({ id: "event-1", start: new Date(0) });
}

describe("without a global crypto, as on Hermes", () => {
  const nodeCrypto = globalThis.crypto;

  function setGlobalCrypto(value) {
    Object.defineProperty(globalThis, "crypto", { value, configurable: true, writable: true });
  }

  beforeEach(() => setGlobalCrypto(undefined));
  afterEach(() => setGlobalCrypto(nodeCrypto));

  test("ical-generator requires the polyfill", () => {
    expect(createEvent).toThrow(/randomUUID/);
  });

  test("ical-generator succeeds with the polyfill", () => {
    installCryptoPolyfill();

    expect(createEvent().id()).toBe("event-1");
  });
});
