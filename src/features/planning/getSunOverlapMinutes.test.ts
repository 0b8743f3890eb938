import { getSunOverlapMinutes } from "./getSunOverlapMinutes";

const formatInstant = (time) => `2027-10-17T${time}:00.000Z`;

test.each([
  ["a period inside the hour", { sunrise: "07:30" }, 60],
  ["only the part of a period inside the hour", { sunset: "14:45" }, 15],
  ["both sunrise and sunset", { sunrise: "07:30", sunset: "13:00" }, 180],
  ["time within an hour of two events once", { sunrise: "12:45", sunset: "13:15" }, 120],
  ["nothing for other events", { civilDawn: "07:30", sunTransit: "13:00" }, 0],
])("counts %s", (_, timesByKind, expectedMinutes) => {
  const day = {
    minors: [{ start: formatInstant("07:00"), end: formatInstant("08:00") }],
    majors: [{ start: formatInstant("12:00"), end: formatInstant("14:00") }],
    events: Object.entries(timesByKind).map(([kind, time]) => ({ kind, time: formatInstant(time) })),
  };

  expect(getSunOverlapMinutes(day)).toBe(expectedMinutes);
});
