import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Card } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ScreenLayout } from "@/components/ScreenLayout";
import { HuntingOptionsCard } from "@/features/hunting/components/HuntingOptionsCard";
import { StorageNotice } from "@/features/locations/components/StorageNotice";
import { ReminderSettingsCard } from "@/features/reminders/components/ReminderSettingsCard";
import { SettingControl } from "@/features/settings/components/SettingControl";
import { ThemePicker } from "@/features/settings/components/ThemePicker";
import { WidgetSettingsCard } from "@/features/widget/components/WidgetSettingsCard";

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <ScreenLayout header={<ScreenHeader overline="Moonwake" title="Settings" />}>
      <StorageNotice />
      <Card title="Theme">
        <ThemePicker />
      </Card>
      <Card title="Units">
        <SettingControl name="tempUnit" />
        <SettingControl name="windUnit" />
        <SettingControl name="pressureUnit" />
      </Card>
      <Card title="Formats">
        <SettingControl name="clock" />
        <SettingControl name="coordFormat" />
        <SettingControl name="weekStart" />
      </Card>
      <ReminderSettingsCard />
      <HuntingOptionsCard />
      <WidgetSettingsCard />
      <Card>
        <ListRow
          icon="swap-vertical-outline"
          label="Import and export places"
          description="Back up your places, or bring in GPX waypoints"
          onPress={() => navigation.navigate("GpxTransfer")}
        />
        <ListRow
          icon="information-circle-outline"
          label="About Moonwake"
          description="Method, privacy and credits"
          onPress={() => navigation.navigate("About")}
        />
      </Card>
    </ScreenLayout>
  );
}
