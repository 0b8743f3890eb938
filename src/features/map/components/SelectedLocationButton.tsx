import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { useOpenLocation } from "@/features/locations/hooks/useOpenLocation";
import type { Location } from "@/features/locations/Location";
import type { MarkerWind } from "@/features/map/mapProtocol";
import { useSetSelectedDate } from "@/features/selectedDate/hooks/useSelectedDate";
import { WindVerdictBadge } from "@/features/weather/components/WindVerdictBadge";
import { useToday } from "@/hooks/useClock";
import { MIN_TOUCH_SIZE, SPACING } from "@/theme/metrics";
import { TYPOGRAPHY } from "@/theme/typography";
import type { CalendarDate } from "@/utils/calendarDate";

/** The window width at which the longest wind description fits one line, at a font scale of 1. */
const MIN_SINGLE_LINE_WIDTH = 350;

type Props = { location: Location; date: CalendarDate; wind: MarkerWind };

/** The name and wind of `location`. A press opens it at `date`. */
export function SelectedLocationButton({ location, date, wind }: Props): ReactElement {
  const openLocation = useOpenLocation();
  const setSelectedDate = useSetSelectedDate();
  const today = useToday(location.timeZone);
  const { width, fontScale } = useWindowDimensions();
  // If only some descriptions wrapped, the slider below would move during a drag.
  const reservedLineCount = width / fontScale < MIN_SINGLE_LINE_WIDTH ? 2 : 1;

  function openDate(): void {
    setSelectedDate(date === today ? null : date);
    openLocation(location.id);
  }

  return (
    <Touchable
      aria-label={`${location.name}, ${wind.description}`}
      accessibilityHint="Shows the day at this place"
      onPress={openDate}
      style={styles.button}
    >
      <View style={styles.text}>
        <AppText variant="headline" color="textHighlight">
          {location.name}
        </AppText>
        <View style={{ minHeight: reservedLineCount * TYPOGRAPHY.footnote.lineHeight * fontScale }}>
          <WindVerdictBadge verdict={wind.verdict} text={wind.description} />
        </View>
      </View>
      <Icon name="chevron-forward" size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    paddingTop: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: 12,
  },
  text: { flex: 1 },
});
