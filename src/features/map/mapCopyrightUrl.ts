export const MAP_COPYRIGHT_URL = "https://www.openstreetmap.org/copyright";
