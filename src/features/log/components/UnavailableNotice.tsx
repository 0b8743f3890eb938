import type { ComponentProps, ReactElement, ReactNode } from "react";

import { Notice } from "@/components/Notice";
import { LIMIT_MESSAGES } from "@/features/log/editing/errorMessages";

const NOTICES = {
  logFull: { icon: "alert-circle-outline", title: "Your log is full", message: LIMIT_MESSAGES.tripCount },
  tripFull: { icon: "alert-circle-outline", title: "This trip is full", message: LIMIT_MESSAGES.entryCount },
  tripDeleted: { icon: "trash-outline", title: "This trip has been deleted" },
  locationRequired: {
    icon: "location-outline",
    title: "Add a place to log a trip",
    message: "A trip gets its periods, light and tide from its place.",
  },
} satisfies Record<string, ComponentProps<typeof Notice>>;

export type UnavailableReason = keyof typeof NOTICES;

/** Explains why a trip or an entry cannot be added or shown. */
export function UnavailableNotice({
  reason,
  children,
}: {
  reason: UnavailableReason;
  children?: ReactNode;
}): ReactElement {
  return <Notice {...NOTICES[reason]}>{children}</Notice>;
}
