import type { ReactElement } from "react";

import { ScreenHeader } from "@/components/ScreenHeader";
import { ScreenLayout } from "@/components/ScreenLayout";
import { useActiveLocation } from "@/features/locations/hooks/useLocations";
import { CompareOptionsList } from "@/features/planning/components/CompareOptionsList";
import { WindLimitCard } from "@/features/planning/components/WindLimitCard";

import type { StackScreenProps } from "./routes";

export function CompareOptionsScreen({ navigation }: StackScreenProps<"CompareOptions">): ReactElement {
  const activeLocation = useActiveLocation();
  return (
    <ScreenLayout
      header={<ScreenHeader overline="Compare" title="Options" onBack={navigation.goBack} />}
      isScrollable={activeLocation === null}
    >
      {activeLocation === null ? <WindLimitCard /> : <CompareOptionsList activeLocation={activeLocation} />}
    </ScreenLayout>
  );
}
