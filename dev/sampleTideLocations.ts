import { createLocation } from "./sampleData";

/** A mixed tide with a large range, at a NOAA reference station. */
export const JUNEAU = createLocation({
  id: "juneau",
  name: "Gastineau Channel",
  lat: 58.29,
  lon: -134.4,
  timeZone: "America/Juneau",
  tideStationId: "noaa/9452210",
  tideAnchor: { lat: 58.29, lon: -134.4 },
});

/** A diurnal tide, so a date can have only one extreme. */
export const PENSACOLA = createLocation({
  id: "pensacola",
  name: "Pensacola Bay",
  lat: 30.4,
  lon: -87.21,
  timeZone: "America/Chicago",
  tideStationId: "noaa/8729840",
});

/** An estimated station. */
export const BLUFF = createLocation({
  id: "bluff",
  name: "Bluff Harbour",
  lat: -46.59,
  lon: 168.34,
  timeZone: "Pacific/Auckland",
  tideStationId: "ticon/bluff-072-nzl-uhslc_fd",
});
