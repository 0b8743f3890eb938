import type { LocalePreferences } from "@/services/Localization";
import type { PageSize } from "@/services/Sharing";

export type PaperName = "Letter" | "A4";

const PORTRAIT_SIZES: Record<PaperName, PageSize> = {
  Letter: { widthPt: 612, heightPt: 792 },
  A4: { widthPt: 595, heightPt: 842 },
};

const LETTER_REGION_CODES = "AS BZ CA CL CO CR GT GU MP MX NI PA PH PR SV US VE VI".split(" ");

export function getPaperName({ regionCode, measurementSystem }: LocalePreferences): PaperName {
  const usesLetter = regionCode === null ? measurementSystem === "us" : LETTER_REGION_CODES.includes(regionCode);
  return usesLetter ? "Letter" : "A4";
}

export function getPageSize(paperName: PaperName, orientation: "portrait" | "landscape"): PageSize {
  const { widthPt, heightPt } = PORTRAIT_SIZES[paperName];
  return orientation === "portrait" ? { widthPt, heightPt } : { widthPt: heightPt, heightPt: widthPt };
}
