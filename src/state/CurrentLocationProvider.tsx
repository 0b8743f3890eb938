import type { PropsWithChildren, ReactElement } from "react";

export function CurrentLocationProvider({ children }: PropsWithChildren): ReactElement {
  return <>{children}</>;
}
