import type { ReactElement } from "react";

import { AppText } from "./AppText";
import { useAnnouncement } from "./useAnnouncement";

type Props = { children: string };

export function ErrorText({ children }: Props): ReactElement {
  useAnnouncement(children);
  return (
    <AppText role="alert" variant="caption" color="error">
      {children}
    </AppText>
  );
}
