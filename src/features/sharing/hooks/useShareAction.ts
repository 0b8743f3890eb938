import type { RefObject } from "react";
import type { View } from "react-native";

import { buildFileName } from "@/features/sharing/buildFileName";
import { buildSeasonCsv } from "@/features/sharing/buildSeasonCsv";
import { buildShareText } from "@/features/sharing/buildShareText";
import { buildIcsText } from "@/features/sharing/calendar/buildIcsText";
import type { CalendarEvent } from "@/features/sharing/calendar/CalendarEvent";
import type { SharedContent } from "@/features/sharing/SharedContent";
import type { ShareFormat } from "@/features/sharing/shareFormats";
import { buildPrintDocument } from "@/features/sharing/table/buildPrintDocument";
import { getPaperName } from "@/features/sharing/table/paper";
import { useCancellableTask } from "@/hooks/useCancellableTask";
import { useExclusiveAction } from "@/hooks/useExclusiveAction";
import { useServices } from "@/hooks/useServices";
import { useSnackbar } from "@/hooks/useSnackbar";
import { reportProgress, type TaskOptions } from "@/utils/TaskOptions";

/** The platform reports no progress while it renders a PDF, so the bar marks the start of each step. */
const PDF_PROGRESS = { buildingHtml: 0.2, printing: 0.6 };

/** `events` is read only for the `calendar` format. */
type ShareRequest = { format: ShareFormat; content: SharedContent; events: readonly CalendarEvent[] };
type OpenShareSheet = () => Promise<void>;

type ShareAction = {
  /** From 0 to 1 while a file is prepared in several steps, and otherwise null. */
  progress: number | null;
  shareContent(request: ShareRequest): Promise<void>;
  cancelShare(): void;
};

/** `imageRef` is the view that the `image` format captures. */
export function useShareAction(imageRef: RefObject<View | null>): ShareAction {
  const { clock, files, localization, sharing } = useServices();
  const { showFailure } = useSnackbar();
  const { progress, runTask, cancelTask } = useCancellableTask();
  // Android rejects a second request while a share sheet is open.
  const { runAction: runExclusively } = useExclusiveAction((openShareSheet: OpenShareSheet) => openShareSheet());

  async function prepareShare(
    { format, content, events }: ShareRequest,
    options: TaskOptions,
  ): Promise<OpenShareSheet> {
    switch (format) {
      case "image": {
        const view = imageRef.current;
        if (view === null) throw new Error("imageRef is not attached to a view");
        return () => sharing.shareViewImage(view, buildFileName(content, "png"));
      }
      case "text":
        return () => sharing.shareText(buildShareText(content));
      case "pdf": {
        await reportProgress(options, PDF_PROGRESS.buildingHtml);
        const document = buildPrintDocument(content, getPaperName(localization.getPreferences()));
        await reportProgress(options, PDF_PROGRESS.printing);
        const pdf = await sharing.printPdf(document);
        return () => pdf.shareFile(buildFileName(content, "pdf"));
      }
      case "csv": {
        const text = buildSeasonCsv(content);
        return () => files.shareTextFile({ fileName: buildFileName(content, "csv"), mimeType: "text/csv", text });
      }
      case "calendar": {
        const text = await buildIcsText(content, events, clock.getNowMs(), options);
        return () => files.shareTextFile({ fileName: buildFileName(content, "ics"), mimeType: "text/calendar", text });
      }
    }
  }

  async function shareContent(request: ShareRequest): Promise<void> {
    try {
      const openShareSheet = await runTask((options) => prepareShare(request, options));
      if (openShareSheet !== null) await runExclusively(openShareSheet);
    } catch (error) {
      showFailure(`Couldn’t share ${request.content.rows.length === 1 ? "this day" : "these days"}. Try again.`, error);
    }
  }

  return { progress: progress === 0 ? null : progress, shareContent, cancelShare: cancelTask };
}
