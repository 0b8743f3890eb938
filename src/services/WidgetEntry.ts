export type WidgetPeriod = { kind: "major" | "minor"; label: string; timeText: string };

export type WidgetDay = {
  locationName: string;
  dateText: string;
  activityIndex: number;
  /** The moon's shape in eighths of a cycle: 0 is dark, 2 is lit on the right, 4 is full and 6 is lit on the left. */
  phaseIndex: number;
  /** What a screen reader announces for the stars and the phase icon. */
  spokenText: string;
  sunText: string;
  periods: WidgetPeriod[];
  /** Absent unless the location has shooting hours. */
  shootingText?: string;
  /** Absent unless the times are in the device's zone because the location's is unknown. */
  timeZoneText?: string;
};

export type WidgetCountdown = { nextPeriod: WidgetPeriod; countdownEndMs: number };

/** An entry that lasts a whole date has `activityIndexLabel` instead of a countdown. */
export type WidgetSummary = { day: WidgetDay } & (WidgetCountdown | { activityIndexLabel: string });

/**
 * What the native widgets draw from `startsAtMs` until the next entry; a tap opens `url`.
 * No field may be null or undefined, because iOS stores the entries in UserDefaults.
 */
export type WidgetEntry = { startsAtMs: number; url: string } & ({ message: string } | WidgetSummary);
