import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { ListRow } from "@/components/ListRow";
import { RowCard } from "@/components/RowCard";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ScreenLayout } from "@/components/ScreenLayout";
import { BackupRow } from "@/features/backup/components/BackupRow";
import { StorageNotice } from "@/features/locations/components/StorageNotice";
import { useActiveLocation } from "@/features/locations/hooks/useLocations";
import { RemindersRow } from "@/features/reminders/components/RemindersRow";
import { DamagedSettingsNotice } from "@/features/settings/components/DamagedSettingsNotice";
import { SettingControl } from "@/features/settings/components/SettingControl";
import { WeekStartRow } from "@/features/settings/components/WeekStartRow";
import { WidgetRow } from "@/features/widget/components/WidgetRow";

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const location = useActiveLocation();
  return (
    <ScreenLayout header={<ScreenHeader overline="Moonwake" title="Settings" />}>
      <StorageNotice />
      <DamagedSettingsNotice onOpenReminders={() => navigation.navigate("Reminders")} />
      <RowCard>
        <SettingControl name="theme" />
        <RemindersRow onPress={() => navigation.navigate("Reminders")} />
        <WidgetRow onPress={() => navigation.navigate("Widget")} />
      </RowCard>
      <RowCard title="Units and formats">
        <SettingControl name="tempUnit" />
        <SettingControl name="windUnit" />
        <SettingControl name="pressureUnit" />
        <SettingControl name="lengthUnit" />
        <SettingControl name="clock" />
        <SettingControl name="coordFormat" />
        <WeekStartRow />
      </RowCard>
      <RowCard>
        {location !== null && (
          <ListRow
            icon="options-outline"
            label="Hours, wind and tides"
            description={location.name}
            onPress={() => navigation.navigate("LocationOptions", { locationId: location.id })}
          />
        )}
        <BackupRow onPress={() => navigation.navigate("Transfer")} />
        <ListRow
          icon="information-circle-outline"
          label="About Moonwake"
          onPress={() => navigation.navigate("About")}
        />
      </RowCard>
    </ScreenLayout>
  );
}
