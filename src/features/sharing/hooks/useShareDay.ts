import { type RefObject, useRef } from "react";
import type { View } from "react-native";

import { buildIcsText } from "@/features/sharing/buildIcsText";
import { buildShareText } from "@/features/sharing/buildShareText";
import type { SharedDay, ShareFormat } from "@/features/sharing/SharedDay";
import { useExclusiveAction } from "@/hooks/useExclusiveAction";
import { useServices } from "@/hooks/useServices";
import { useSnackbar } from "@/hooks/useSnackbar";

type ShareDayControls = {
  /** Attach to the view that the `image` format captures. */
  imageRef: RefObject<View | null>;
  shareDay(format: ShareFormat): Promise<void>;
};

export function useShareDay(sharedDay: SharedDay): ShareDayControls {
  const { clock, files, sharing } = useServices();
  const { showFailure } = useSnackbar();
  const imageRef = useRef<View>(null);

  function openShareSheet(format: ShareFormat): Promise<void> {
    const baseName = `moonwake-${sharedDay.day.date}`;
    switch (format) {
      case "image":
        if (imageRef.current === null) throw new Error("imageRef is not attached to a view");
        return sharing.shareViewImage(imageRef.current, `${baseName}.png`);
      case "text":
        return sharing.shareText(buildShareText(sharedDay));
      case "calendar":
        return files.shareTextFile({
          fileName: `${baseName}.ics`,
          mimeType: "text/calendar",
          text: buildIcsText(sharedDay, clock.getNowMs()),
        });
    }
  }

  // Android rejects a second request while a share sheet is open.
  const { runAction: shareDay } = useExclusiveAction(async (format: ShareFormat) => {
    try {
      await openShareSheet(format);
    } catch (error) {
      showFailure("Couldn’t share this day. Try again.", error);
    }
  });

  return { imageRef, shareDay };
}
