import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Touchable } from "@/components/Touchable";
import { getEntryConditions } from "@/features/log/analysis/tripConditions";
import type { Entry, Trip } from "@/features/log/Trip";
import { formatConditions, formatEntryTime, formatEntryTitle, formatEntryWeather } from "@/features/log/tripTexts";
import { useSetting } from "@/features/settings/hooks/useSettings";
import { useUnits } from "@/features/settings/hooks/useUnits";

import { SplitRow } from "./SplitRow";

export function EntryRow({ trip, entry }: { trip: Trip; entry: Entry }): ReactElement {
  const navigation = useNavigation();
  const units = useUnits();
  const title = formatEntryTitle(entry);
  const timeText = formatEntryTime(trip, entry, useSetting("clock"));
  const conditionsText = formatConditions(getEntryConditions(trip, entry.timeMs));
  const weatherText = entry.weather === null ? "" : formatEntryWeather(entry.weather, units);
  return (
    <Touchable
      aria-label={[title, timeText, conditionsText, weatherText, entry.note].filter((text) => text !== "").join(", ")}
      onPress={() => navigation.navigate("EntryEditor", { tripId: trip.id, entryId: entry.id })}
    >
      <Card>
        <View>
          <SplitRow trailing={<AppText>{timeText}</AppText>}>
            <AppText variant="bodyStrong">{title}</AppText>
          </SplitRow>
          <AppText variant="caption" color="textSecondary">
            {conditionsText}
          </AppText>
          {weatherText !== "" && (
            <AppText variant="caption" color="textSecondary">
              {weatherText}
            </AppText>
          )}
        </View>
        {entry.note !== "" && <AppText>{entry.note}</AppText>}
      </Card>
    </Touchable>
  );
}
