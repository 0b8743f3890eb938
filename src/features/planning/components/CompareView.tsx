import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { ScrollView } from "react-native";

import { AppRefreshControl } from "@/components/AppRefreshControl";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { ListRow } from "@/components/ListRow";
import { Notice } from "@/components/Notice";
import { RowCard } from "@/components/RowCard";
import { formatZoneLabel } from "@/features/locations/formatZoneLabel";
import { useActiveLocation } from "@/features/locations/hooks/useLocations";
import type { Location } from "@/features/locations/Location";
import { listRecommendations, summarizeDates } from "@/features/planning/comparison";
import { formatComparedCount, needsZoneLabels } from "@/features/planning/comparisonLabels";
import { useComparedLocations } from "@/features/planning/hooks/useComparedLocations";
import { useComparisonRows } from "@/features/planning/hooks/useComparisonRows";
import { useSetting } from "@/features/settings/hooks/useSettings";
import { WeatherFooter } from "@/features/weather/components/WeatherFooter";
import { useForecastRefresh } from "@/features/weather/hooks/useForecastRefresh";
import { useDeviceTimeZone, useFocusedNowMs } from "@/hooks/useClock";
import { useScrollContentStyle } from "@/hooks/useScrollContentStyle";
import type { CalendarDate } from "@/utils/calendarDate";
import { formatWindSpeed } from "@/utils/formatUnits";

import { BestWindowCard } from "./BestWindowCard";
import { ComparisonTable } from "./ComparisonTable";
import { DateStrip } from "./DateStrip";
import { NoRecommendationNotice } from "./NoRecommendationNotice";

/** The best windows of the next 7 days across the compared locations. It scrolls itself. */
export function CompareView(): ReactElement {
  const navigation = useNavigation();
  const activeLocation = useActiveLocation();
  const contentStyle = useScrollContentStyle();
  if (activeLocation !== null) return <Comparison activeLocation={activeLocation} />;
  return (
    <ScrollView contentContainerStyle={contentStyle}>
      <Notice
        icon="git-compare-outline"
        title="No places to compare"
        message="Save a spot to see where and when to go this week."
      >
        <Button label="Add place" onPress={() => navigation.navigate("LocationEditor", {})} />
      </Notice>
    </ScrollView>
  );
}

function Comparison({ activeLocation }: { activeLocation: Location }): ReactElement {
  const navigation = useNavigation();
  const contentStyle = useScrollContentStyle();
  const { allLocations, comparedLocations } = useComparedLocations(activeLocation);
  const { status, isConnected, forceRefresh } = useForecastRefresh(comparedLocations);
  const windLimitText = formatWindSpeed(useSetting("maxWindKph"), useSetting("windUnit"));

  // On iOS the spinner moves the content down, so an automatic refresh does not show it.
  const [isManualRefresh, setIsManualRefresh] = useState(false);
  async function refreshManually(): Promise<void> {
    setIsManualRefresh(true);
    await forceRefresh();
    setIsManualRefresh(false);
  }

  return (
    <ScrollView
      contentContainerStyle={contentStyle}
      refreshControl={<AppRefreshControl refreshing={isManualRefresh} onRefresh={refreshManually} />}
    >
      <ComparisonResults locations={comparedLocations} activeLocation={activeLocation} />
      {status === "refreshing" && (
        <AppText variant="footnote" color="textSecondary">
          Updating forecasts…
        </AppText>
      )}
      {status === "failed" && !isConnected && (
        <Notice
          icon="cloud-offline-outline"
          title="You’re offline"
          message="Forecasts will update when you’re back online."
        />
      )}
      {status === "failed" && isConnected && (
        <Notice
          icon="cloud-offline-outline"
          title="Couldn’t update every forecast"
          message="The weather service didn’t answer."
        >
          <Button variant="secondary" label="Try again" onPress={forceRefresh} />
        </Notice>
      )}
      <WeatherFooter locations={comparedLocations} />
      <RowCard>
        <ListRow
          icon="options-outline"
          label={formatComparedCount(comparedLocations.length, allLocations.length)}
          description={`Wind up to ${windLimitText}`}
          onPress={() => navigation.navigate("CompareOptions")}
        />
      </RowCard>
    </ScrollView>
  );
}

type ResultsProps = { locations: Location[]; activeLocation: Location };

function ComparisonResults({ locations, activeLocation }: ResultsProps): ReactElement {
  const nowMs = useFocusedNowMs();
  const rows = useComparisonRows(locations, nowMs);
  const hasZoneLabels = needsZoneLabels(locations, useDeviceTimeZone());
  const [best] = listRecommendations(rows);
  const summaries = summarizeDates(rows, nowMs);

  const [selectedDate, setSelectedDate] = useState<CalendarDate | null>(null);
  const summary =
    summaries.find(({ date }) => date === selectedDate) ??
    summaries.find(({ date }) => date === best?.window.date) ??
    summaries[0];

  return (
    <>
      {best === undefined ? (
        <NoRecommendationNotice windows={rows.flatMap(({ windows }) => windows)} rangeText="in the next 7 days" />
      ) : (
        <BestWindowCard
          {...best}
          title="Best in the next 7 days"
          locationName={best.location.name}
          zoneLabel={hasZoneLabels ? formatZoneLabel(best.location, best.window.startMs) : undefined}
        />
      )}
      {summary !== undefined && (
        <>
          <DateStrip summaries={summaries} selectedDate={summary.date} onSelectDate={setSelectedDate} />
          <ComparisonTable
            rows={rows}
            summary={summary}
            activeLocation={activeLocation}
            hasZoneLabels={hasZoneLabels}
          />
        </>
      )}
    </>
  );
}
