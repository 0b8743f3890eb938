import type { Station } from "@neaps/tide-database";

import { encodePhasors, type Phasor } from "@/features/tides/data/phasorEncoding";
import type { Constituent, HarmonicTable } from "@/features/tides/data/tideTables";
import { getTideSource, type TideSource } from "@/features/tides/TideStation";

import { createConstituentBuilder, type Predictor } from "./createConstituentBuilder";
import { readStationConstants } from "./readStationConstants";

type StationConstants = { source: TideSource; constantsByName: Map<string, Phasor> };

const ZERO_PHASOR: Phasor = { magnitude: 0, angleDeg: 0 };

/** Returns the constituent names of `source`, most used first, so that rare ones lengthen only their own stations. */
function listConstituentNames(stations: readonly StationConstants[], source: TideSource): string[] {
  const stationCountsByName = new Map<string, number>();
  for (const { constantsByName } of stations.filter((station) => station.source === source)) {
    for (const name of constantsByName.keys()) stationCountsByName.set(name, (stationCountsByName.get(name) ?? 0) + 1);
  }
  return [...stationCountsByName]
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .map(([name]) => name);
}

function encodeConstants(constantsByName: Map<string, Phasor>, names: readonly string[]): string {
  const lastUsedIndex = names.findLastIndex((name) => constantsByName.has(name));
  return encodePhasors(names.slice(0, lastUsedIndex + 1).map((name) => constantsByName.get(name) ?? ZERO_PHASOR));
}

export function buildHarmonicTable(referenceStations: readonly Station[], predictor: Predictor): HarmonicTable {
  const stations = referenceStations.map((station) => ({
    source: getTideSource(station.id),
    constantsByName: readStationConstants(station),
  }));
  const namesBySource = {
    noaa: listConstituentNames(stations, "noaa"),
    kartverket: listConstituentNames(stations, "kartverket"),
    ticon: listConstituentNames(stations, "ticon"),
  };
  const buildConstituent = createConstituentBuilder(predictor);
  const buildConstituents = (source: TideSource): Constituent[] =>
    namesBySource[source].map((name) => buildConstituent(source, name));

  return {
    constituentsBySource: {
      noaa: buildConstituents("noaa"),
      kartverket: buildConstituents("kartverket"),
      ticon: buildConstituents("ticon"),
    },
    stationPhasors: stations.map(({ source, constantsByName }) =>
      encodeConstants(constantsByName, namesBySource[source]),
    ),
  };
}
