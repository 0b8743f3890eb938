import type { ReactElement } from "react";

import { Notice } from "@/components/Notice";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ScreenLayout } from "@/components/ScreenLayout";
import { ReminderKindsCard } from "@/features/reminders/components/ReminderKindsCard";
import { ReminderStatusNotice } from "@/features/reminders/components/ReminderStatusNotice";
import { ReminderSwitchCard } from "@/features/reminders/components/ReminderSwitchCard";
import { ReminderTimingCard } from "@/features/reminders/components/ReminderTimingCard";
import { useReminderLocation } from "@/features/reminders/hooks/useReminders";
import { DamagedSettingsNotice } from "@/features/settings/components/DamagedSettingsNotice";
import { useSetting } from "@/features/settings/hooks/useSettings";

import type { StackScreenProps } from "./routes";

export function RemindersScreen({ navigation }: StackScreenProps<"Reminders">): ReactElement {
  const isEnabled = useSetting("remindersEnabled");
  const location = useReminderLocation();
  return (
    <ScreenLayout header={<ScreenHeader overline="Settings" title="Reminders" onBack={navigation.goBack} />}>
      <DamagedSettingsNotice />
      <ReminderSwitchCard />
      {isEnabled ? (
        <>
          <ReminderStatusNotice />
          {location !== null && <ReminderKindsCard location={location} />}
          <ReminderTimingCard />
        </>
      ) : (
        <Notice
          icon="cloud-offline-outline"
          title="No signal needed"
          message="Get reminded of majors, minors and first light at one place, and of its shooting hours and tides if you use them."
        />
      )}
    </ScreenLayout>
  );
}
