import type { Period } from "@/features/solunar/SolunarDay";
import type { ColorName } from "@/theme/palettes";

export const PERIOD_COLORS: Record<Period["kind"], ColorName> = { major: "majorPeriod", minor: "minorPeriod" };
