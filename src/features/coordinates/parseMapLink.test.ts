import { parseCoordinates } from "./parseCoordinates";

const STAND = { ok: true, lat: 44.5123, lon: -89.5456 };

test.each([
  "https://maps.google.com?q=44.5123,-89.5456",
  "Here https://maps.google.com/?q=44.5123,-89.5456!",
  "Here (maps.google.com/?q=44.5123,-89.5456).",
  "2 https://maps.google.com/?q=44.5123,-89.5456",
  "https://maps.google.com/?q=44.5123, -89.5456",
  "geo:44.5123, -89.5456",
  "https://osmand.net/map?pin=44.5123,-89.5456",
  "https://osmand.net/map/?pin=44.5123%2C-89.5456#9/44.1/-89.1",
  "https://www.google.com/maps/dir//44.5123,-89.5456",
  "https://www.google.com/maps/dir/44.1,-89.1/44.5123,+-89.5456/@44.3,-89.3,11z/data=!4m2!4m1!3e0",
  "https://www.google.com/maps/dir/44.1,-89.1/Oak/@44.3,-89.3,11z/data=!4m9!4m8!1m0!1m5!1m1!1s0x1:0x2!2m2!1d-89.5456!2d44.5123!3e0?entry=ttu",
  "https://maps.apple.com/?daddr=44.5123,-89.5456",
  "https://maps.apple.com/?ll=44.5123,-89.5456&q=Oak",
  "https://www.openstreetmap.org/directions?route=44.1%2C-89.1%3B44.5123%2C-89.5456#map=9/44.3/-89.3",
  "https://waze.com/ul?ll=44.5123%2C-89.5456&navigate=yes",
  "https://www.waze.com/live-map/directions?from=ll.44.1%2C-89.1&to=ll.44.5123%2C-89.5456",
  "https://www.bing.com/maps?cp=44.1~-89.1&sp=point.44.5123_-89.5456_Oak",
  "https://bing.com/maps/default.aspx?rtp=pos.44.1_-89.1~pos.44.5123_-89.5456_Oak",
  "https://www.gaiagps.com/map/?loc=12.9/-89.1/44.1&popupLoc=-89.5456/44.5123",
])("reads the marker in %j", (text) => {
  expect(parseCoordinates(text)).toMatchObject({ ...STAND, isViewCenter: false });
});

test.each([
  "https://www.google.com/maps/@44.5123,-89.5456,15z",
  "https://www.google.com/maps/search/bait/@44.5123,-89.5456,15z",
  "https://maps.apple.com/?ll=44.5123,-89.5456",
  "https://www.openstreetmap.org/#map=15/44.5123/-89.5456",
  "https://osmand.net/map/#15/44.5123/-89.5456",
  "https://www.bing.com/maps?cp=44.5123%7E-89.5456&lvl=16",
  "https://caltopo.com/map.html#ll=44.5123,-89.5456&z=15&b=mbt",
  "https://www.gaiagps.com/map/?loc=15.0/-89.5456/44.5123",
  "https://webmap.onxmaps.com/hunt/map#14.2/44.5123/-89.5456",
  "geo:44.5123,-89.5456?q=bait",
])("reads the view centre in %j", (text) => {
  expect(parseCoordinates(text)).toMatchObject({ ...STAND, isViewCenter: true });
});

test.each([
  "geo:51.4779,5.0E-4",
  "https://www.google.com/maps/@51.4779,5e-4,15z",
  "https://maps.google.com/?q=51.4779,5.0E-4",
])("reads the exponent in %j", (text) => {
  expect(parseCoordinates(text)).toMatchObject({ lat: 51.4779, lon: 0.0005 });
});

test.each([
  "https://www.google.com/maps/dir/44.1,-89.1/Oak/@44.3,-89.3,11z",
  "https://www.google.com/maps/dir/44.1,-89.1//@44.3,-89.3,11z",
  "https://www.google.com/maps/dir/Home/Oak/data=!4m8!4m7!1m5!1m1!1s0x1:0x2!2m2!1d-89.1!2d44.1!1m0",
])("does not read the origin of the route %j", (text) => {
  expect(parseCoordinates(text)).toEqual({ ok: false, errorCode: "linkWithoutCoordinates" });
});
