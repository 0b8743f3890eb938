import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement, useDeferredValue, useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/Card";
import { IconButton } from "@/components/IconButton";
import { ListRow } from "@/components/ListRow";
import { useLocationStore } from "@/features/locations/hooks/useLocations";
import type { Location } from "@/features/locations/Location";
import { useSetting } from "@/features/settings/hooks/useSettings";
import { findTideOffer, type TideOffer } from "@/features/tides/findTideOffer";
import { describeLostStation, TIDES_PAUSED_TEXT } from "@/features/tides/stationTexts";
import { formatStationName } from "@/features/tides/tideLabels";
import { buildTidesOnFields, type TideOptions } from "@/features/tides/tideOptions";
import { useSnackbar } from "@/hooks/useSnackbar";
import { SPACING } from "@/theme/metrics";
import { formatDistance, type LengthUnit } from "@/utils/formatUnits";

function describeOffer(
  location: Location,
  { nearest }: TideOffer,
  lengthUnit: LengthUnit,
): { label: string; description?: string } {
  const { tideStationId } = location;
  const lossText = tideStationId === undefined ? undefined : describeLostStation(location, tideStationId, lengthUnit);
  if (nearest === null) return { label: TIDES_PAUSED_TEXT, description: lossText };

  const stationText = `${formatStationName(nearest.station)} · ${formatDistance(nearest.distanceKm, lengthUnit)}`;
  if (lossText === undefined) return { label: "Show tides", description: stationText };
  return { label: `Switch tides to ${stationText}`, description: lossText };
}

export const TideOfferRow = memo(function TideOfferRow({ location }: { location: Location }): ReactElement | null {
  const navigation = useNavigation();
  const store = useLocationStore();
  const { showFailure } = useSnackbar();
  const lengthUnit = useSetting("lengthUnit");
  // The search loads the station table, so it waits until the first render has been committed.
  const canSearch = useDeferredValue(true, false);
  const offer = useMemo(() => (canSearch ? findTideOffer(location) : null), [canSearch, location]);
  if (offer === null) return null;
  const { nearest, dismissalId } = offer;

  function saveChanges(changes: Partial<TideOptions>): void {
    store.updateLocation(location.id, changes).catch((error: unknown) => {
      showFailure("Couldn’t save. Check your phone’s storage and try again.", error);
    });
  }

  function acceptOffer(): void {
    if (nearest === null) navigation.navigate("LocationOptions", { locationId: location.id });
    else saveChanges(buildTidesOnFields(location, nearest.station.id));
  }

  return (
    <Card style={styles.card}>
      <View style={styles.offer}>
        <ListRow
          {...describeOffer(location, offer, lengthUnit)}
          icon="water-outline"
          accessory={false}
          onPress={acceptOffer}
        />
      </View>
      <IconButton
        icon="close"
        color="textSecondary"
        label="Dismiss tide suggestion"
        onPress={() => saveChanges({ dismissedTideStationId: dismissalId })}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: 0, paddingVertical: SPACING.xs, paddingRight: SPACING.xs },
  offer: { flex: 1 },
});
