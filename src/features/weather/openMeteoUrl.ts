export const OPEN_METEO_URL = "https://open-meteo.com/";
