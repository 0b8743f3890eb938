import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";

import { StorageNotice } from "@/features/locations/components/StorageNotice";
import { useHasLoadFailed } from "@/features/locations/hooks/useHasLoadFailed";
import { MissingReminderLocationNotice } from "@/features/reminders/components/MissingReminderLocationNotice";
import { UnavailableKindsNotice } from "@/features/reminders/components/UnavailableKindsNotice";
import { DamagedSettingsNotice } from "@/features/settings/components/DamagedSettingsNotice";
import { MissingWidgetLocationNotice } from "@/features/widget/components/MissingWidgetLocationNotice";

/** Reports settings, reminders or a widget that no longer work as the user chose. It normally renders nothing. */
export const RecoveryNotices = memo(function RecoveryNotices(): ReactElement {
  const navigation = useNavigation();
  const hasLoadFailed = useHasLoadFailed();
  if (hasLoadFailed) return <StorageNotice />;

  const openReminders = (): void => navigation.navigate("Reminders");
  return (
    <>
      <DamagedSettingsNotice onOpenReminders={openReminders} />
      <MissingReminderLocationNotice onOpenReminders={openReminders} />
      <UnavailableKindsNotice />
      <MissingWidgetLocationNotice onOpenWidget={() => navigation.navigate("Widget")} />
    </>
  );
});
