import { type ReactElement, useState } from "react";
import { FlatList, type LayoutChangeEvent, StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { SectionLabel } from "@/components/SectionLabel";
import type { Location } from "@/features/locations/Location";
import { useSetting, useTimeFormat } from "@/features/settings/hooks/useSettings";
import type { HourItem } from "@/features/weather/forecast/listHourItems";
import { isPreferredWind } from "@/features/weather/forecast/preferredWinds";
import { useToday } from "@/hooks/useClock";
import { SCREEN_PADDING, SPACING } from "@/theme/metrics";
import { formatCount } from "@/utils/formatCount";
import { formatDate } from "@/utils/formatDate";
import { formatHour } from "@/utils/formatTime";
import { WIND_UNIT_SYMBOLS } from "@/utils/formatUnits";
import { getLocalDate } from "@/utils/timeZone";

import { HourCard } from "./HourCard";
import { WindPanel } from "./WindPanel";

type Props = {
  nowItem: HourItem;
  upcomingItems: HourItem[];
  location: Location;
  isWindPanelVisible: boolean;
  onWindPanelLayout(event: LayoutChangeEvent): void;
};

/** The wind panel, and the hour cards that select its time. */
export function HourlyForecast({
  nowItem,
  upcomingItems,
  location,
  isWindPanelVisible,
  onWindPanelLayout,
}: Props): ReactElement {
  const { timeZone } = location;
  const today = useToday(timeZone);
  const timeFormat = useTimeFormat(timeZone);
  const windUnit = useSetting("windUnit");
  const [selectedStartMs, setSelectedStartMs] = useState<number | null>(null);
  const selectedItem = upcomingItems.find(({ startMs }) => startMs === selectedStartMs) ?? nowItem;

  function formatTimeLabel({ isNow, startMs }: HourItem): string {
    if (isNow) return "Now";
    const date = getLocalDate(startMs, timeZone);
    const hourText = formatHour(startMs, timeFormat);
    return date === today ? hourText : `${formatDate(date, "weekday")} ${hourText}`;
  }

  return (
    <>
      <WindPanel
        conditions={selectedItem}
        timeLabel={formatTimeLabel(selectedItem)}
        isVisible={isWindPanelVisible}
        onLayout={onWindPanelLayout}
      />
      <View style={styles.heading}>
        <SectionLabel>{`Next ${formatCount(upcomingItems.length, "hour")}`}</SectionLabel>
        <AppText variant="footnote" color="textSecondary">
          Wind in {WIND_UNIT_SYMBOLS[windUnit]}
        </AppText>
      </View>
      <FlatList
        horizontal
        role="radiogroup"
        aria-label="Hourly forecast"
        data={[nowItem, ...upcomingItems]}
        keyExtractor={({ isNow, startMs }) => (isNow ? "now" : String(startMs))}
        renderItem={({ item }) => (
          <HourCard
            item={item}
            timeLabel={formatTimeLabel(item)}
            isSelected={item === selectedItem}
            hasPreferredWind={isPreferredWind(location, item)}
            onSelect={setSelectedStartMs}
          />
        )}
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.listContent}
      />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: SPACING.sm },
  list: { flexGrow: 0, marginHorizontal: -SCREEN_PADDING },
  listContent: { gap: SPACING.sm, paddingHorizontal: SCREEN_PADDING },
});
