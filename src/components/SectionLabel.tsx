import type { ReactElement } from "react";

import type { ColorName } from "@/theme/palettes";

import { AppText } from "./AppText";

type Props = { children: string; color?: ColorName };

export function SectionLabel({ children, color = "accent" }: Props): ReactElement {
  return (
    <AppText role="heading" variant="label" color={color}>
      {children}
    </AppText>
  );
}
