import type { ReactElement } from "react";

import { useAnnouncement } from "@/hooks/useAnnouncement";

import { AppText } from "./AppText";

type Props = { children: string };

export function ErrorText({ children }: Props): ReactElement {
  useAnnouncement(children);
  return (
    <AppText role="alert" variant="caption" color="error">
      {children}
    </AppText>
  );
}
