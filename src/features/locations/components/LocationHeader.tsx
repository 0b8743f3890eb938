import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { formatCoordinates } from "@/features/coordinates/formatCoordinates";
import { formatZoneLabel } from "@/features/locations/formatZoneLabel";
import type { Location } from "@/features/locations/Location";
import { useSetting } from "@/features/settings/hooks/useSettings";
import { useIsNarrowWindow } from "@/hooks/useIsNarrowWindow";
import { HEADER_MAX_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from "@/theme/metrics";
import type { CalendarDate } from "@/utils/calendarDate";
import { getInstantAtLocalHour } from "@/utils/timeZone";

/** A longer name is set smaller, because the header does not scroll. */
const MAX_FULL_SIZE_NAME_LENGTH = 18;

type Props = {
  location: Location;
  /** The header shows the zone abbreviation that is in effect at noon on this date. */
  date: CalendarDate;
  /** The tab to return to once a location is chosen. */
  returnTab: "Day" | "Week";
  /** Icon buttons at the end of the header. */
  children?: ReactNode;
};

/** The active location's name, coordinates and zone, which open the Locations tab. */
export function LocationHeader({ location, date, returnTab, children }: Props): ReactElement {
  const navigation = useNavigation();
  const coordFormat = useSetting("coordFormat");
  const isCompact = useIsNarrowWindow() || location.name.length > MAX_FULL_SIZE_NAME_LENGTH;
  const noonMs = getInstantAtLocalHour(date, 12, location.timeZone);
  const subtitle = `${formatCoordinates(location, coordFormat)} · ${formatZoneLabel(location, noonMs)}`;

  return (
    <View style={styles.header}>
      <Touchable
        aria-label={`${location.name}, ${subtitle}, change place`}
        onPress={() => navigation.navigate("Tabs", { screen: "Locations", params: { returnTab } })}
        style={styles.button}
      >
        <View style={styles.text}>
          <View style={styles.nameRow}>
            <AppText
              variant="smallTitle"
              color="textHighlight"
              maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
              style={[styles.name, isCompact && styles.compactName]}
            >
              {location.name}
            </AppText>
            <Icon name="chevron-down" size={16} />
          </View>
          <AppText variant="footnote" color="textSecondary" maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}>
            {subtitle}
          </AppText>
        </View>
      </Touchable>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center" },
  button: { flex: 1, flexDirection: "row", alignItems: "center", gap: SPACING.sm, minHeight: MIN_TOUCH_SIZE },
  text: { flex: 1 },
  nameRow: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  name: { flexShrink: 1 },
  compactName: { fontSize: 15, letterSpacing: 0 },
  actions: { flexDirection: "row", marginRight: -SPACING.sm },
});
