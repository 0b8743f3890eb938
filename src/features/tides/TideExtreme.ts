export type TideExtremeKind = "high" | "low";

/** `heightM` is measured from the station's chart datum and can be negative. */
export type TideExtreme = { readonly kind: TideExtremeKind; readonly timeMs: number; readonly heightM: number };
