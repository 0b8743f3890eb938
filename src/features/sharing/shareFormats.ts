import type { ShareScope } from "./ShareSelection";

export type ShareFormat = "image" | "text" | "pdf" | "csv" | "calendar";

/** The first format of a scope is its default. */
export const FORMATS_BY_SCOPE: Record<ShareScope, [ShareFormat, ...ShareFormat[]]> = {
  day: ["image", "text", "calendar"],
  week: ["pdf", "csv", "text", "calendar"],
  month: ["pdf", "csv", "calendar"],
  bestDays: ["pdf", "csv", "text", "calendar"],
  custom: ["pdf", "csv", "calendar"],
};

export const FORMAT_LABELS: Record<ShareFormat, { tab: string; button: string }> = {
  image: { tab: "Image", button: "Share image" },
  text: { tab: "Text", button: "Share text" },
  pdf: { tab: "PDF", button: "Share PDF" },
  csv: { tab: "CSV", button: "Share CSV" },
  calendar: { tab: "Calendar", button: "Share events" },
};
