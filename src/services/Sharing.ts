import type { View } from "react-native";

/** Whole points, at 72 to the inch. */
export type PageSize = { widthPt: number; heightPt: number };

/** `html` sets its own margins and page breaks. */
export type PrintDocument = PageSize & { html: string };

type PrintedPdf = { shareFile(fileName: string): Promise<void> };

/** Each `share` method opens the system share sheet. It also resolves if the user dismisses the sheet. */
export type Sharing = {
  shareText(text: string): Promise<void>;
  /** Shares a PNG of `view`, which must be mounted with `collapsable={false}`. */
  shareViewImage(view: View, fileName: string): Promise<void>;
  /** Renders `document` without any UI, which can take seconds. */
  printPdf(document: PrintDocument): Promise<PrintedPdf>;
};
