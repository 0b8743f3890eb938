import { memo, type ReactElement, useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { IconButton } from "@/components/IconButton";
import type { Location } from "@/features/locations/Location";
import { WeatherFooter } from "@/features/weather/components/WeatherFooter";
import { useWeatherRefresh, type WeatherRefresh } from "@/features/weather/hooks/useWeatherRefresh";
import { useWeatherSnapshot } from "@/features/weather/hooks/useWeatherSnapshot";
import { MIN_TOUCH_SIZE } from "@/theme/metrics";

function describeMissingForecast({ status, isConnected }: WeatherRefresh): string {
  if (!isConnected) return "You’re offline. The wind appears when you have a signal.";
  if (status === "cancelled") return "The update was canceled.";
  return status === "failed" ? "Couldn’t get the forecast." : "Getting the forecast…";
}

/** The age of the forecast of `location`, or the reason why there is none. */
export const ForecastStatus = memo(function ForecastStatus({ location }: { location: Location }): ReactElement {
  const locations = useMemo(() => [location], [location]);
  const refresh = useWeatherRefresh(locations);
  const hasSnapshot = useWeatherSnapshot(location) !== null;
  const canRetry = refresh.isConnected && (refresh.status === "failed" || refresh.status === "cancelled");
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        {hasSnapshot ? (
          <WeatherFooter locations={locations} />
        ) : (
          <AppText variant="footnote" color="textSecondary">
            {describeMissingForecast(refresh)}
          </AppText>
        )}
      </View>
      {canRetry && <IconButton icon="refresh" label="Refresh wind" onPress={refresh.forceRefresh} />}
    </View>
  );
});

const styles = StyleSheet.create({
  // Every state has this height, so that the map does not resize when a forecast arrives.
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: "row", alignItems: "center" },
  text: { flex: 1 },
});
