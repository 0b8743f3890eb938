import type { ReactElement } from "react";

import { ScreenHeader } from "@/components/ScreenHeader";
import { ScreenLayout } from "@/components/ScreenLayout";
import type { Location } from "@/features/locations/Location";

export function WeekScreen({ location }: { location: Location }): ReactElement {
  return (
    <ScreenLayout>
      <ScreenHeader overline={location.name} title="Week" />
    </ScreenLayout>
  );
}
