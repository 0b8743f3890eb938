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
};

export type WidgetCountdown = { nextPeriod: WidgetPeriod; countdownEndMs: number };

export type WidgetSummary = WidgetCountdown & { day: WidgetDay };

/**
 * What the native widgets draw from `startsAtMs` until the next entry; a tap opens `url`.
 * No field may be null, because iOS stores the entries in UserDefaults.
 */
export type WidgetEntry = { startsAtMs: number; url: string } & ({ message: string } | WidgetSummary);
