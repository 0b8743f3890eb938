import { type ReactElement, useCallback, useMemo, useState } from "react";

import { AppText } from "@/components/AppText";
import { Columns } from "@/components/Columns";
import { Notice } from "@/components/Notice";
import { analyzeTrips, type LogAnalysis } from "@/features/log/analysis/analyzeTrips";
import { useAutomaticTask } from "@/features/log/hooks/useAutomaticTask";
import { useOpenTrip } from "@/features/log/hooks/useTrips";
import { getSpeciesKey, type SpeciesCount } from "@/features/log/species";
import type { Trip } from "@/features/log/Trip";
import { formatCount, formatInteger } from "@/utils/formatCount";
import type { TaskOptions } from "@/utils/TaskOptions";

import { ComparisonCard } from "./ComparisonCard";
import { FilterButton, type FilterChoice } from "./FilterButton";
import { GroupRatesCard } from "./GroupRatesCard";
import { TaskStatus } from "./TaskStatus";

const ALL_SPECIES: FilterChoice = { value: null, name: "All species" };
const ALL_LOCATIONS: FilterChoice = { value: null, name: "All places" };
const MIN_FILTER_WIDTH = 130;

function listSpeciesChoices(speciesCounts: readonly SpeciesCount[]): FilterChoice[] {
  const choices = speciesCounts.map(({ species, count }) => ({
    value: getSpeciesKey(species),
    name: species,
    description: `${formatInteger(count)} logged`,
  }));
  return [ALL_SPECIES, ...choices];
}

/** A location that was renamed has the name of its latest trip. */
function listLocationChoices(trips: readonly Trip[]): FilterChoice[] {
  const groupsById = new Map<string, { name: string; tripCount: number }>();
  for (const { location } of trips) {
    const group = groupsById.get(location.id) ?? { name: location.name, tripCount: 0 };
    group.tripCount += 1;
    groupsById.set(location.id, group);
  }
  const choices = [...groupsById].map(([value, { name, tripCount }]) => ({
    value,
    name,
    description: formatCount(tripCount, "trip"),
  }));
  return [ALL_LOCATIONS, ...choices];
}

/** The "What works" view. */
export function AnalysisView({ trips }: { trips: readonly Trip[] }): ReactElement {
  const [species, setSpecies] = useState(ALL_SPECIES);
  const [location, setLocation] = useState(ALL_LOCATIONS);
  const analyzeSelection = useCallback(
    (options: TaskOptions) => analyzeTrips(trips, { speciesKey: species.value, locationId: location.value }, options),
    [trips, species, location],
  );
  const task = useAutomaticTask(analyzeSelection);
  const analysis = task.result;
  const speciesChoices = useMemo(() => listSpeciesChoices(analysis?.speciesCounts ?? []), [analysis]);
  const locationChoices = useMemo(() => listLocationChoices(trips), [trips]);
  const hasSeveralLocations = trips.some((trip) => trip.location.id !== trips[0]?.location.id);

  return (
    <>
      {trips.length > 0 && (
        <Columns minColumnWidth={MIN_FILTER_WIDTH}>
          <FilterButton title="Species" choices={speciesChoices} selectedChoice={species} onSelect={setSpecies} />
          <FilterButton title="Place" choices={locationChoices} selectedChoice={location} onSelect={setLocation} />
        </Columns>
      )}
      {species.value !== null && location.value === null && hasSeveralLocations && (
        <AppText variant="caption" color="textSecondary">
          These hours are from all your trips. Pick a place to leave out trips for other species.
        </AppText>
      )}
      <TaskStatus task={task} progressLabel="Comparing your trips" failureTitle="Couldn’t compare your trips">
        {analysis && <AnalysisCards analysis={analysis} />}
      </TaskStatus>
    </>
  );
}

function AnalysisCards({ analysis }: { analysis: LogAnalysis }): ReactElement {
  const hasOpenTrip = useOpenTrip() !== null;
  if (analysis.tripCount === 0) {
    return (
      <Notice
        icon="stats-chart-outline"
        title="Too early to tell"
        message="Finish a trip or add a past one to see your count per hour. Trips with nothing count too."
      />
    );
  }
  return (
    <>
      <ComparisonCard name="periods" comparison={analysis.periods} />
      <ComparisonCard name="sun" comparison={analysis.sun} />
      {analysis.tide !== null && <ComparisonCard name="tide" comparison={analysis.tide} />}
      <GroupRatesCard
        title="By stars"
        tallies={analysis.byActivityIndex}
        formatGroup={(activityIndex) => formatCount(activityIndex, "star")}
      />
      <GroupRatesCard title="By moon phase" tallies={analysis.byPhase} formatGroup={(phaseName) => phaseName} />
      {hasOpenTrip && (
        <AppText variant="caption" color="textSecondary">
          Your open trip counts once it has an end.
        </AppText>
      )}
    </>
  );
}
