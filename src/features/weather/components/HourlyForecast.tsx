import { type ReactElement, useRef, useState } from "react";
import { FlatList, type LayoutChangeEvent, StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { SectionLabel } from "@/components/SectionLabel";
import { formatZoneLabel } from "@/features/locations/formatZoneLabel";
import type { Location } from "@/features/locations/Location";
import { useSetting, useTimeFormat } from "@/features/settings/hooks/useSettings";
import type { HourItem } from "@/features/weather/forecast/listHourItems";
import { getWindVerdict, isPreferredWind } from "@/features/weather/forecast/preferredWinds";
import { useToday } from "@/hooks/useClock";
import { SCREEN_PADDING, SPACING } from "@/theme/metrics";
import type { CalendarDate } from "@/utils/calendarDate";
import { formatDate } from "@/utils/formatDate";
import { formatHour } from "@/utils/formatTime";
import { WIND_UNIT_SYMBOLS } from "@/utils/formatUnits";
import { getLocalDate } from "@/utils/timeZone";

import { HourCard } from "./HourCard";
import { WindPanel } from "./WindPanel";

type Props = {
  items: HourItem[];
  date: CalendarDate;
  location: Location;
  isWindPanelVisible: boolean;
  onWindPanelLayout(event: LayoutChangeEvent): void;
};

function formatUpcomingHeading(hourCount: number): string {
  if (hourCount === 0) return "Last hour of the forecast";
  return hourCount === 1 ? "Next hour" : `Next ${hourCount} hours`;
}

/** The wind panel, and the hour cards that select its time. */
export function HourlyForecast({
  items,
  date,
  location,
  isWindPanelVisible,
  onWindPanelLayout,
}: Props): ReactElement | null {
  const { timeZone } = location;
  const isToday = date === useToday(timeZone);
  const timeFormat = useTimeFormat(timeZone);
  const windUnit = useSetting("windUnit");
  const [selectedStartMs, setSelectedStartMs] = useState<number | null>(null);
  const listRef = useRef<FlatList<HourItem>>(null);
  const hasScrolledRef = useRef(false);

  // A later date opens at its first hour of daylight.
  const firstDaylightIndex = items.findIndex(({ isDay }) => isDay);
  const initialIndex = isToday ? 0 : Math.max(0, firstDaylightIndex);
  const selectedItem = items.find(({ startMs }) => startMs === selectedStartMs) ?? items[initialIndex];
  if (selectedItem === undefined) return null;

  /** The cards have nearly equal widths. The hour before the initial one stays in view. */
  function scrollToInitialItem(contentWidth: number): void {
    if (hasScrolledRef.current || contentWidth === 0) return;
    hasScrolledRef.current = true;
    const cardWidth = (contentWidth - 2 * SCREEN_PADDING) / items.length;
    listRef.current?.scrollToOffset({ offset: cardWidth * Math.max(0, initialIndex - 1), animated: false });
  }

  function formatTimeLabel({ isNow, startMs }: HourItem): string {
    if (isNow) return "Now";
    const itemDate = getLocalDate(startMs, timeZone);
    const hourText = formatHour(startMs, timeFormat);
    return itemDate === date ? hourText : `${formatDate(itemDate, "weekday")} ${hourText}`;
  }

  return (
    <>
      <WindPanel
        conditions={selectedItem}
        verdict={getWindVerdict(location, selectedItem)}
        timeLabel={formatTimeLabel(selectedItem)}
        isVisible={isWindPanelVisible}
        onLayout={onWindPanelLayout}
      />
      <View style={styles.heading}>
        <SectionLabel>
          {isToday ? formatUpcomingHeading(items.length - 1) : `${formatDate(date, "longWeekday")} by the hour`}
        </SectionLabel>
        <AppText variant="footnote" color="textSecondary" style={styles.units}>
          {formatZoneLabel(location, selectedItem.startMs)} · Wind in {WIND_UNIT_SYMBOLS[windUnit]}
        </AppText>
      </View>
      <FlatList
        ref={listRef}
        horizontal
        role="radiogroup"
        aria-label="Hourly forecast"
        data={items}
        initialNumToRender={isToday ? undefined : items.length}
        onContentSizeChange={scrollToInitialItem}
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
  units: { flexShrink: 1 },
  list: { flexGrow: 0, marginHorizontal: -SCREEN_PADDING },
  listContent: { gap: SPACING.sm, paddingHorizontal: SCREEN_PADDING },
});
