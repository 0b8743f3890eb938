import { MAP_COPYRIGHT_URL } from "@/features/map/mapCopyrightUrl";
import { SOURCE_CREDITS } from "@/features/tides/stationTexts";
import { OPEN_METEO_URL } from "@/features/weather/openMeteoUrl";

export type Topic = { heading: string; text: string };

export const METHOD_TOPICS: Topic[] = [
  {
    heading: "A guide, not a guarantee",
    text: "Solunar theory is a traditional guide to when fish and wildlife are active. Weather, season and local conditions can matter more.",
  },
  {
    heading: "Periods",
    text: "A major lasts two hours, centered on the moon passing overhead or underfoot. A minor lasts one hour, centered on moonrise or moonset. The top period is the daylight period nearest sunrise or sunset, within your shooting hours if you set them.",
  },
  {
    heading: "Stars",
    text: "Every day starts with one star. It gains two within a day of a new or full moon, or one within three days. It gains one if a period falls within 30 minutes of sunrise or sunset, and one if a major falls within an hour of a minor. Four stars is the best at most latitudes. Weather never changes the stars.",
  },
  {
    heading: "Accuracy",
    text: "Times are worked out on your phone, with no signal needed, for any date from 1900 to 2100. Outside the polar regions they are right to the minute for a level horizon at sea level. Hills and unusual air can move a rise or set by minutes. First and last light are civil twilight.",
  },
  {
    heading: "Best times",
    text: "Compare and Week rule out storms, too much wind, and the wrong wind or tide. They then favor periods, the hour around sunrise and sunset, more stars and your preferred wind and tide, and count likely rain against a time. The weights are our own judgment, not evidence.",
  },
  {
    heading: "Tides",
    text: "Tides are worked out on your phone from each station’s published constants. They leave out wind, air pressure and river flow, and are not for navigation.",
  },
  {
    heading: "What works",
    text: "Each trip is compared only with itself, because good days differ from bad ones. A verdict needs 10 trips that cover both sides and a gap that luck would rarely give. It shows a pattern in your log, not a cause.",
  },
];

export const PRIVACY_TOPICS: Topic[] = [
  {
    heading: "No account, no tracking",
    text: "Your places, their names, your log and your settings are stored only on this phone, and in backups that you make. Moonwake has no server, ads or analytics.",
  },
  {
    heading: "Weather",
    text: "A place’s coordinates, rounded to about 100 m, go to Open-Meteo for its forecast and time zone, and to the US National Weather Service to ask for a US wind forecast. Open-Meteo can keep them in its logs for 90 days.",
  },
  {
    heading: "Map",
    text: "The map loads pictures of the area that you look at from OpenStreetMap. Like any website, all three services see your IP address, along with the app’s name and version.",
  },
];

export const CREDITS = [
  { name: "Open-Meteo.com", description: "Weather data, CC BY 4.0", url: OPEN_METEO_URL },
  { name: "US National Weather Service", description: "US wind forecasts", url: "https://www.weather.gov/" },
  {
    name: "© OpenStreetMap contributors",
    description: "Map data, shown with Leaflet",
    url: MAP_COPYRIGHT_URL,
  },
  ...Object.values(SOURCE_CREDITS),
];

export const OTHER_CREDITS_TEXT =
  "Sun and moon formulas are from Astronomical Algorithms by Jean Meeus. Tide constants come through the Neaps tide database; those of Kartverket and TICON-4 (Hart-Davis, Dettmering and Seitz) are adapted under CC BY 4.0. Time zones are from the IANA database. Cinzel and Playfair Display are used under the SIL Open Font License, and Ionicons under the MIT License.";
