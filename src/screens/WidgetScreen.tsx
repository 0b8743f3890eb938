import type { ReactElement } from "react";

import { ExactAlarmNotice } from "@/components/ExactAlarmNotice";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ScreenLayout } from "@/components/ScreenLayout";
import { MissingWidgetLocationNotice } from "@/features/widget/components/MissingWidgetLocationNotice";
import { WidgetInstructionsCard } from "@/features/widget/components/WidgetInstructionsCard";
import { WidgetLocationCard } from "@/features/widget/components/WidgetLocationCard";
import { WidgetPreview } from "@/features/widget/components/WidgetPreview";

import type { StackScreenProps } from "./routes";

export function WidgetScreen({ navigation }: StackScreenProps<"Widget">): ReactElement {
  return (
    <ScreenLayout header={<ScreenHeader overline="Settings" title="Widget" onBack={navigation.goBack} />}>
      <MissingWidgetLocationNotice />
      <WidgetPreview />
      <WidgetLocationCard />
      <ExactAlarmNotice
        title="The widget may update late"
        message="Its countdown can run past zero unless you allow “Alarms & reminders” for Moonwake."
      />
      <WidgetInstructionsCard />
    </ScreenLayout>
  );
}
