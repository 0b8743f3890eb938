import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { ProgressCard } from "@/components/ProgressCard";
import { useWeatherStores } from "@/features/weather/hooks/useWeatherStores";
import { useHasElapsed } from "@/hooks/useHasElapsed";
import { useScrollContentStyle } from "@/hooks/useScrollContentStyle";
import { useStoreValue } from "@/hooks/useStoreValue";
import { SPACING } from "@/theme/metrics";
import { SECOND_MS } from "@/utils/durations";

const DISPLAY_DELAY_MS = SECOND_MS;

/** The progress of a slow refresh of several locations. Render it below the scroll view, so that it moves no row. */
export function RefreshProgressCard(): ReactElement | null {
  const { refreshCoordinator } = useWeatherStores();
  const pendingCount = useStoreValue(
    refreshCoordinator,
    (statusesById) => [...statusesById.values()].filter((status) => status === "refreshing").length,
  );
  if (pendingCount === 0) return null;
  return <DelayedProgressCard pendingCount={pendingCount} onCancel={refreshCoordinator.cancelRefreshes} />;
}

type Props = { pendingCount: number; onCancel(): void };

function DelayedProgressCard({ pendingCount, onCancel }: Props): ReactElement | null {
  const contentStyle = useScrollContentStyle();
  const hasDelayElapsed = useHasElapsed(DISPLAY_DELAY_MS);
  const [totalCount, setTotalCount] = useState(pendingCount);
  if (pendingCount > totalCount) setTotalCount(pendingCount);

  if (!hasDelayElapsed || totalCount === 1) return null;
  return (
    <View style={[contentStyle, styles.container]}>
      <ProgressCard label="Updating weather…" fraction={1 - pendingCount / totalCount} onCancel={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: SPACING.sm },
});
