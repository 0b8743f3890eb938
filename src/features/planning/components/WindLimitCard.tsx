import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import type { IconName } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { stepWindLimitKph } from "@/features/planning/windLimit";
import { useSetting, useUpdateSettings } from "@/features/settings/hooks/useSettings";
import { formatWindSpeed } from "@/utils/formatUnits";

export function WindLimitCard(): ReactElement {
  const maxWindKph = useSetting("maxWindKph");
  const windUnit = useSetting("windUnit");
  const updateSettings = useUpdateSettings();

  function renderStepButton(direction: -1 | 1, icon: IconName, label: string): ReactElement {
    const nextLimitKph = stepWindLimitKph(maxWindKph, direction, windUnit);
    return (
      <IconButton
        icon={icon}
        label={nextLimitKph === null ? label : `${label} to ${formatWindSpeed(nextLimitKph, windUnit)}`}
        disabled={nextLimitKph === null}
        onPress={() => updateSettings({ maxWindKph: nextLimitKph ?? maxWindKph })}
      />
    );
  }

  return (
    <Card title="Wind limit">
      <View style={styles.stepper}>
        {renderStepButton(-1, "remove-circle-outline", "Lower the wind limit")}
        <AppText variant="largeValue" style={styles.limit}>
          {formatWindSpeed(maxWindKph, windUnit)}
        </AppText>
        {renderStepButton(1, "add-circle-outline", "Raise the wind limit")}
      </View>
      <AppText variant="caption" color="textSecondary">
        A stronger steady wind rules a window out. Gusts can be higher.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", alignItems: "center", justifyContent: "space-evenly" },
  limit: { flexShrink: 1, textAlign: "center" },
});
