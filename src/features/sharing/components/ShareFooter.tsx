import { type ReactElement, type RefObject, useEffect } from "react";
import type { View } from "react-native";

import { Button } from "@/components/Button";
import { ProgressCard } from "@/components/ProgressCard";
import { useBlockTaps } from "@/components/TapShield";
import type { CalendarEvent } from "@/features/sharing/calendar/CalendarEvent";
import { useShareAction } from "@/features/sharing/hooks/useShareAction";
import type { SharedContent } from "@/features/sharing/SharedContent";
import { FORMAT_LABELS, type ShareFormat } from "@/features/sharing/shareFormats";
import { formatCount } from "@/utils/formatCount";

type Props = {
  format: ShareFormat;
  content: SharedContent | null;
  events: readonly CalendarEvent[];
  imageRef: RefObject<View | null>;
};

export function ShareFooter({ format, content, events, imageRef }: Props): ReactElement {
  const { progress, shareContent, cancelShare } = useShareAction(imageRef);
  const blockTaps = useBlockTaps();
  const isCalendar = format === "calendar" && content !== null;

  // A file that was started with other options, such as with coordinates, must not be shared.
  useEffect(() => cancelShare, [format, content, events, cancelShare]);

  function startShare(): void {
    if (content === null) return;
    // Cancel takes the position of this button, so a double tap would reach it.
    blockTaps();
    void shareContent({ format, content, events });
  }

  if (progress !== null) return <ProgressCard label="Making the file…" fraction={progress} onCancel={cancelShare} />;
  return (
    <Button
      icon="share-outline"
      label={isCalendar ? `Share ${formatCount(events.length, "event")}` : FORMAT_LABELS[format].button}
      disabled={content === null || (isCalendar && events.length === 0)}
      onPress={startShare}
    />
  );
}
