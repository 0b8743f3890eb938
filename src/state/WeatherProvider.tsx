import type { PropsWithChildren, ReactElement } from "react";

export function WeatherProvider({ children }: PropsWithChildren): ReactElement {
  return <>{children}</>;
}
