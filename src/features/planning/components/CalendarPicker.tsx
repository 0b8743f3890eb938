import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { SegmentedControl } from "@/components/SegmentedControl";
import { Touchable } from "@/components/Touchable";
import type { SolunarLocation } from "@/features/solunar/SolunarDay";
import { COMPACT_MAX_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from "@/theme/metrics";
import { addMonths, type CalendarDate, getDateParts, getMonthRange, MAX_DATE, MIN_DATE } from "@/utils/calendarDate";
import { formatDate } from "@/utils/formatDate";

import { MonthGrid } from "./MonthGrid";
import { YearPicker } from "./YearPicker";

type Panel = "date" | "month" | "year";

const MONTHS_PER_YEAR = 12;
const MONTH_OPTIONS = Array.from({ length: MONTHS_PER_YEAR }, (_, monthOffset) => {
  const date = addMonths(MIN_DATE, monthOffset);
  return {
    value: getDateParts(date).month,
    label: formatDate(date, "month"),
    spokenLabel: formatDate(date, "longMonth"),
  };
});

type Props = { location: SolunarLocation; selectedDate: CalendarDate; onSelectDate(date: CalendarDate): void };

export function CalendarPicker({ location, selectedDate, onSelectDate }: Props): ReactElement {
  const [visibleDate, setVisibleDate] = useState(selectedDate);
  const [panel, setPanel] = useState<Panel>("date");
  const { year, month } = getDateParts(visibleDate);
  const { startDate, endDate } = getMonthRange(visibleDate);

  function shiftMonths(monthCount: number, nextPanel: Panel = "date"): void {
    setVisibleDate(addMonths(visibleDate, monthCount));
    setPanel(nextPanel);
  }

  function renderPanelButton(targetPanel: Panel, label: string): ReactElement {
    const isExpanded = panel === targetPanel;
    return (
      <Touchable
        aria-label={`${label}, change ${targetPanel}`}
        aria-expanded={isExpanded}
        onPress={() => setPanel(isExpanded ? "date" : targetPanel)}
        style={styles.panelButton}
      >
        <AppText variant="value" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {label}
        </AppText>
        <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={16} />
      </Touchable>
    );
  }

  return (
    <>
      <View style={styles.toolbar}>
        <IconButton
          icon="chevron-back"
          label="Previous month"
          disabled={startDate === MIN_DATE}
          onPress={() => shiftMonths(-1)}
        />
        <View style={styles.panelButtons}>
          {renderPanelButton("month", formatDate(visibleDate, "longMonth"))}
          {renderPanelButton("year", String(year))}
        </View>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          disabled={endDate === MAX_DATE}
          onPress={() => shiftMonths(1)}
        />
      </View>
      {panel === "date" && (
        <MonthGrid
          location={location}
          visibleDate={visibleDate}
          selectedDate={selectedDate}
          onSelectDate={onSelectDate}
        />
      )}
      {panel === "month" && (
        <SegmentedControl
          label="Month"
          options={MONTH_OPTIONS}
          value={month}
          onChange={(nextMonth) => shiftMonths(nextMonth - month)}
          minSegmentWidth="30%"
        />
      )}
      {panel === "year" && (
        <YearPicker
          year={year}
          onSelectYear={(nextYear) => shiftMonths((nextYear - year) * MONTHS_PER_YEAR, "month")}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: "row", alignItems: "center", marginHorizontal: -SPACING.md },
  panelButtons: { flex: 1, flexDirection: "row", justifyContent: "center" },
  panelButton: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
  },
});
