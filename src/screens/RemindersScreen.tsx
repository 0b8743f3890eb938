import type { ReactElement } from "react";

import { ScreenHeader } from "@/components/ScreenHeader";
import { ScreenLayout } from "@/components/ScreenLayout";
import { ReminderSettingsCard } from "@/features/reminders/components/ReminderSettingsCard";

import type { StackScreenProps } from "./routes";

export function RemindersScreen({ navigation }: StackScreenProps<"Reminders">): ReactElement {
  return (
    <ScreenLayout header={<ScreenHeader overline="Settings" title="Reminders" onBack={navigation.goBack} />}>
      <ReminderSettingsCard />
    </ScreenLayout>
  );
}
