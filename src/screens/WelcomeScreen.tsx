import type { ReactElement } from "react";

import { ScreenHeader } from "@/components/ScreenHeader";
import { ScreenLayout } from "@/components/ScreenLayout";

export function WelcomeScreen(): ReactElement {
  return (
    <ScreenLayout>
      <ScreenHeader overline="Moonwake" title="Welcome" />
    </ScreenLayout>
  );
}
