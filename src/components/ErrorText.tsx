import type { ReactElement } from "react";

import { AppText } from "./AppText";

type Props = { children: string };

export function ErrorText({ children }: Props): ReactElement {
  return (
    <AppText role="alert" aria-live="polite" variant="caption" color="error">
      {children}
    </AppText>
  );
}
