import { act, render, screen } from "@testing-library/react-native";

import { App } from "@/App";
import { SYNCHRONIZATION_DELAY_MS } from "@/features/locations/hooks/useUserDataSynchronization";
import { createFakeServices } from "@dev/fakes/createFakeServices";
import { SAMPLE_NOW, seedStorage } from "@dev/sampleData";

/** Runs pending promises and the timers that fall due within `durationMs`. The app's clock advances with them. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Waits until the widget and the reminders reflect the latest change. */
export function waitForSynchronization() {
  return advanceTime(SYNCHRONIZATION_DELAY_MS);
}

async function mountApp(services) {
  render(<App services={services} />);
  await advanceTime();
}

/**
 * Renders the whole app on fakes and returns them. `prepare` receives the fakes after `userData` has
 * been stored and before the first render.
 */
export async function launchApp({ now = SAMPLE_NOW, prepare, ...userData } = {}) {
  jest.setSystemTime(new Date(now));
  const services = createFakeServices({ getNowMs: () => Date.now() });
  await seedStorage(services.storage, userData);
  await prepare?.(services);
  await mountApp(services);
  return services;
}

/** Discards the app's memory and starts it again on the same storage. */
export async function restartApp(services) {
  screen.unmount();
  services.storage.discardMemory();
  await mountApp(services);
}

/** Returns from the background at the instant `now`. No timer runs in between, as on a phone. */
export async function resumeApp(services, now = Date.now()) {
  const backgroundDurationMs = new Date(now) - Date.now();
  jest.setSystemTime(new Date(now));
  act(() => services.lifecycle.emitResume(backgroundDurationMs));
  await advanceTime();
}

export async function setConnected(services, isConnected) {
  act(() => services.connectivity.setState(isConnected));
  await advanceTime();
}
