import type { ShootingHours } from "@/features/locations/Location";
import type { ReminderKind } from "@/features/settings/ReminderOptions";
import type { SolunarLocation } from "@/features/solunar/SolunarDay";
import { findLocationTideStation, type TideLocation } from "@/features/tides/findLocationTideStation";

export type ReminderLocation = SolunarLocation &
  TideLocation & { name: string; shootingHours?: ShootingHours; needsTimeZoneRefresh?: boolean };

export const SHOOTING_KINDS: readonly ReminderKind[] = ["shootingStart", "shootingEnd"];
export const TIDE_KINDS: readonly ReminderKind[] = ["highTide", "lowTide"];

/** Returns false if `location` lacks the feature that `kind` requires. A tide kind can load the station table. */
export function isKindAvailable(kind: ReminderKind, location: ReminderLocation): boolean {
  if (SHOOTING_KINDS.includes(kind)) return location.shootingHours !== undefined;
  if (TIDE_KINDS.includes(kind)) return findLocationTideStation(location) !== null;
  return true;
}
