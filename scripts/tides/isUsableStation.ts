import type { Station } from "@neaps/tide-database";

const PRINCIPAL_CONSTITUENT_NAMES = ["M2", "S2", "K1", "O1"];
/** A gauge with a smaller range is on a lake or another tideless water. */
const MIN_TIDAL_RANGE_M = 0.1;
/** These providers have a clock error. Against adjacent NOAA stations, "sfwmd" is about 5 hours early and "cm" 7. */
const EXCLUDED_ID_SUFFIXES = ["-hct", "-sfwmd", "-cm"];
/** Unlike the rest of their provider, these agree with the nearest NOAA station. */
const EXEMPT_STATION_IDS = ["ticon/los_osos_creek_bridge-los-usa-cm", "ticon/morro_bay_coast_guard_pier-mor-usa-cm"];
const EXCLUDED_STATION_IDS = [
  // No offset between mean sea level and chart datum.
  "noaa/8519024",
  // A median error of 19 to 66 minutes against official tables.
  "ticon/cape_bouvard-dvbvd01-aus-bom",
  "ticon/recife_uscgs-712a-bra-uhslc_rq",
  "ticon/southampton-sou-gbr-da_idh",
  "ticon/tauranga-taut-nzl-ttw",
  "ticon/wanganui-075a-nzl-uhslc_rq",
];

function getTidalRangeM(station: Station): number {
  return station.harmonic_constituents
    .filter(({ name }) => PRINCIPAL_CONSTITUENT_NAMES.includes(name))
    .reduce((rangeM, { amplitude }) => rangeM + 2 * amplitude, 0);
}

function hasClockError({ id }: Station): boolean {
  return EXCLUDED_ID_SUFFIXES.some((suffix) => id.endsWith(suffix)) && !EXEMPT_STATION_IDS.includes(id);
}

export function isUsableStation(station: Station): boolean {
  return (
    station.kind === "tide" &&
    station.license.commercial_use &&
    station.quality?.accepted === true &&
    !hasClockError(station) &&
    !EXCLUDED_STATION_IDS.includes(station.id) &&
    getTidalRangeM(station) >= MIN_TIDAL_RANGE_M
  );
}
