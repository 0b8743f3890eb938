import type { Unsubscribe } from "@/utils/createStore";

export type GpsFix = {
  lat: number;
  lon: number;
  /** The radius of uncertainty, or `null` if the device does not report one. */
  accuracyM: number | null;
};

export type Gps = {
  /** Never prompts the user. */
  hasPermission(): Promise<boolean>;
  /** Prompts the user if the system still allows it, and resolves to whether the permission is granted. */
  requestPermission(): Promise<boolean>;
  /** The device-wide switch, which is independent of the app's permission. */
  hasServicesEnabled(): Promise<boolean>;
  /** Reports fixes until unsubscribed. It has no timeout. */
  watchPosition(onFix: (fix: GpsFix) => void, onError: (error: unknown) => void): Promise<Unsubscribe>;
};
