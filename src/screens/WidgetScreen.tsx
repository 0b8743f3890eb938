import type { ReactElement } from "react";

import { ScreenHeader } from "@/components/ScreenHeader";
import { ScreenLayout } from "@/components/ScreenLayout";
import { WidgetSettingsCard } from "@/features/widget/components/WidgetSettingsCard";

import type { StackScreenProps } from "./routes";

export function WidgetScreen({ navigation }: StackScreenProps<"Widget">): ReactElement {
  return (
    <ScreenLayout header={<ScreenHeader overline="Settings" title="Widget" onBack={navigation.goBack} />}>
      <WidgetSettingsCard />
    </ScreenLayout>
  );
}
