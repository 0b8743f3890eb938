import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Touchable } from "@/components/Touchable";
import { getEntryConditions } from "@/features/log/analysis/tripConditions";
import type { Entry, Trip } from "@/features/log/Trip";
import { formatBriefConditions, formatEntryTime, formatEntryTitle } from "@/features/log/tripTexts";
import { useSetting } from "@/features/settings/hooks/useSettings";
import { MIN_TOUCH_SIZE, SPACING } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";

import { SplitRow } from "./SplitRow";

export function BriefEntryRow({ trip, entry }: { trip: Trip; entry: Entry }): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const title = formatEntryTitle(entry);
  const timeText = formatEntryTime(trip, entry, useSetting("clock"));
  const conditionsText = formatBriefConditions(getEntryConditions(trip, entry.timeMs));
  return (
    <Touchable
      aria-label={[title, timeText, conditionsText].filter((text) => text !== "").join(", ")}
      onPress={() => navigation.navigate("EntryEditor", { tripId: trip.id, entryId: entry.id })}
      style={[styles.row, { borderColor: colors.border }]}
    >
      <SplitRow trailing={<AppText>{timeText}</AppText>}>
        <AppText>
          <AppText variant="bodyStrong">{title}</AppText>
          {conditionsText !== "" && <AppText variant="caption" color="textSecondary">{` · ${conditionsText}`}</AppText>}
        </AppText>
      </SplitRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: "center",
    paddingVertical: SPACING.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
