import { PERIOD_KIND_LABELS } from "@/features/solunar/labels";
import { TIDE_STAGE_LABELS } from "@/features/tides/tideLabels";
import { describeWeatherCode } from "@/features/weather/forecast/describeWeatherCode";
import { getUpwindBearingDeg } from "@/features/weather/forecast/wind";
import { getCompassPoint } from "@/utils/compass";
import { HOUR_MS } from "@/utils/durations";
import { type CsvCell, formatCsv, formatCsvRows } from "@/utils/formatCsv";
import { formatTime } from "@/utils/formatTime";
import {
  convertPressure,
  convertTemperature,
  convertWindSpeed,
  type Units,
  WIND_UNIT_SYMBOLS,
} from "@/utils/formatUnits";
import { mapBatches } from "@/utils/mapBatches";
import type { TaskOptions } from "@/utils/TaskOptions";
import { getLocalDate } from "@/utils/timeZone";

import { type EntryConditions, getEntryConditions } from "./analysis/tripConditions";
import type { Entry, EntryWeather, Trip } from "./Trip";
import { formatZone, LIGHT_LEVEL_LABELS } from "./tripTexts";

export type LogCsvOptions = { units: Units; includesCoordinates: boolean };

/** Without an `entry`, `conditions` are those at the start of `trip`. */
type Row = { trip: Trip; tripNumber: number; entry: Entry | null; isFirstOfTrip: boolean; conditions: EntryConditions };
type Column = [heading: string, getCell: (row: Row) => CsvCell];

/** Returns "2027-10-17 06:30", which spreadsheets read as a date and time in every locale. */
function formatLocalTime(timeMs: number, { location: { timeZone } }: Trip): string {
  return `${getLocalDate(timeMs, timeZone)} ${formatTime(timeMs, { timeZone, clockFormat: "24" })}`;
}

function getDurationHours({ startMs, endMs }: Trip): number | null {
  return endMs === null ? null : Number(((endMs - startMs) / HOUR_MS).toFixed(2));
}

function createWeatherColumn(
  heading: string,
  getValue: (weather: EntryWeather) => number | null,
  formatValue: (value: number) => CsvCell,
): Column {
  function getCell({ entry }: Row): CsvCell {
    const value = entry?.weather ? getValue(entry.weather) : null;
    return value === null ? null : formatValue(value);
  }
  return [heading, getCell];
}

function listWeatherColumns({ tempUnit, windUnit, pressureUnit }: Units): Column[] {
  return [
    createWeatherColumn(
      "Weather (Open-Meteo.com)",
      ({ code }) => code,
      (code) => describeWeatherCode(code).label,
    ),
    createWeatherColumn(
      `Temperature (°${tempUnit})`,
      ({ tempC }) => tempC,
      (tempC) => convertTemperature(tempC, tempUnit),
    ),
    createWeatherColumn(
      `Wind (${WIND_UNIT_SYMBOLS[windUnit]})`,
      ({ windKph }) => windKph,
      (windKph) => convertWindSpeed(windKph, windUnit),
    ),
    createWeatherColumn("Wind from", getUpwindBearingDeg, getCompassPoint),
    createWeatherColumn(
      `Pressure (${pressureUnit})`,
      ({ pressureHpa }) => pressureHpa,
      (pressureHpa) => convertPressure(pressureHpa, pressureUnit),
    ),
  ];
}

function listColumns({ units, includesCoordinates }: LogCsvOptions): Column[] {
  const coordinateColumns: Column[] = [
    ["Latitude", ({ trip }) => trip.location.lat],
    ["Longitude", ({ trip }) => trip.location.lon],
  ];
  return [
    ["Trip", ({ tripNumber }) => tripNumber],
    ["Place", ({ trip }) => trip.location.name],
    ...(includesCoordinates ? coordinateColumns : []),
    ["Trip start", ({ trip }) => formatLocalTime(trip.startMs, trip)],
    ["Trip end", ({ trip }) => (trip.endMs === null ? null : formatLocalTime(trip.endMs, trip))],
    // Once for each trip, so that the sum of the column is the time spent out.
    ["Trip hours", ({ trip, isFirstOfTrip }) => (isFirstOfTrip ? getDurationHours(trip) : null)],
    ["Trip note", ({ trip, isFirstOfTrip }) => (isFirstOfTrip ? trip.note : null)],
    ["Time", ({ trip, entry }) => entry && formatLocalTime(entry.timeMs, trip)],
    ["Time zone", ({ trip, entry }) => formatZone(trip.location, entry?.timeMs ?? trip.startMs)],
    ["Species", ({ entry }) => entry && entry.species],
    ["Count", ({ entry }) => entry?.count ?? 0],
    ["Note", ({ entry }) => entry && entry.note],
    [
      "Period",
      ({ entry, conditions: { periodKind } }) => entry && (periodKind ? PERIOD_KIND_LABELS[periodKind] : "None"),
    ],
    ["Light", ({ entry, conditions }) => entry && LIGHT_LEVEL_LABELS[conditions.lightLevel]],
    [
      "Predicted tide",
      ({ entry, conditions: { tideDirection } }) => entry && tideDirection && TIDE_STAGE_LABELS[tideDirection],
    ],
    ["Moon", ({ conditions }) => conditions.phaseName],
    ["Stars", ({ conditions }) => conditions.activityIndex],
    ...listWeatherColumns(units),
  ];
}

function listRows({ trip, tripNumber }: Pick<Row, "trip" | "tripNumber">): Row[] {
  const entries = trip.entries.length === 0 ? [null] : trip.entries;
  return entries.map((entry, index) => {
    const conditions = getEntryConditions(trip, entry?.timeMs ?? trip.startMs);
    return { trip, tripNumber, entry, isFirstOfTrip: index === 0, conditions };
  });
}

/** Returns a row for each entry and for each trip without one, oldest first. `trips` must be newest first. */
export async function buildLogCsv(
  trips: readonly Trip[],
  csvOptions: LogCsvOptions,
  options?: TaskOptions,
): Promise<string> {
  const columns = listColumns(csvOptions);
  const numberedTrips = [...trips].reverse().map((trip, index) => ({ trip, tripNumber: index + 1 }));
  const listCells = (row: Row): CsvCell[] => columns.map(([, getCell]) => getCell(row));
  const texts = await mapBatches(
    numberedTrips,
    (batch) => formatCsvRows(batch.flatMap(listRows).map(listCells)),
    options,
  );
  return formatCsv([columns.map(([heading]) => heading)]) + texts.join("");
}
