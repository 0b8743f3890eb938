import type { ReactElement } from "react";

import { ScreenHeader } from "@/components/ScreenHeader";
import { ScreenLayout } from "@/components/ScreenLayout";

export function LocationsScreen(): ReactElement {
  return (
    <ScreenLayout>
      <ScreenHeader overline="Moonwake" title="Locations" />
    </ScreenLayout>
  );
}
