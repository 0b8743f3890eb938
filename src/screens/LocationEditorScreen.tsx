import type { ReactElement } from "react";

import { ScreenHeader } from "@/components/ScreenHeader";
import { ScreenLayout } from "@/components/ScreenLayout";

export function LocationEditorScreen(): ReactElement {
  return (
    <ScreenLayout>
      <ScreenHeader overline="Moonwake" title="LocationEditor" />
    </ScreenLayout>
  );
}
