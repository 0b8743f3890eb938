import { formatCoordinates } from "./formatCoordinates";

test("formats decimal degrees with hemispheres", () => {
  expect(formatCoordinates({ lat: 45.5, lon: -122.6 }, "decimal")).toBe("45.5000° N, 122.6000° W");
});

test("formats DMS with two-digit minutes and seconds", () => {
  expect(formatCoordinates({ lat: -33.085, lon: 151.2 }, "dms")).toBe("33°05′06″ S, 151°12′00″ E");
});

test("carries rounded seconds into minutes and degrees", () => {
  expect(formatCoordinates({ lat: 40.999999, lon: -79.516666 }, "dms")).toBe("41°00′00″ N, 79°31′00″ W");
});

test("keeps the hemisphere of a negative angle above -1 degree", () => {
  expect(formatCoordinates({ lat: -0.5, lon: 0 }, "dms")).toBe("0°30′00″ S, 0°00′00″ E");
});
