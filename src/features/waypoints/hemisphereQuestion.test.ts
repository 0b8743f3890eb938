import { ANNECY, MIRANDA, RIVER } from "@dev/sampleData";
import { parseContent } from "@tests/support/waypointFixtures";

import { applyHemisphereAnswer, findHemisphereQuestion } from "./hemisphereQuestion";

async function findQuestion(text, location) {
  return findHemisphereQuestion(await parseContent(text), {
    knownPositions: [location],
    deviceTimeZone: location.timeZone,
  });
}

test("suggests west for an unsigned longitude that mirrors a saved location", async () => {
  expect((await findQuestion("lat,lon\n45.6,122.7", RIVER)).mirror).toEqual({ lat: 45.6, lon: -122.7 });
});

test("suggests south for an unsigned latitude that mirrors a saved location", async () => {
  expect((await findQuestion("lat,lon\n37.1,175.3", MIRANDA)).mirror).toEqual({ lat: -37.1, lon: 175.3 });
});

test.each([
  ["a signed longitude", "lat,lon\n45.6,-122.7", RIVER],
  ["a hemisphere in the cell", "lat,lon\n45.6N,122.7E", RIVER],
  ["a hemisphere in the heading", "lat,lon (E)\n45.6,122.7", RIVER],
  ["a likely eastern longitude", "lat,lon\n45.9,6.2", ANNECY],
  ["one mirrored position in a worldwide list", "lat,lon\n45.9,6.2\n45.6,122.7\n-1.3,36.8", RIVER],
])("returns null for %s", async (_description, text, location) => {
  expect(await findQuestion(text, location)).toBeNull();
});

test("applies the answer to the unsigned angles only", async () => {
  const content = await parseContent("lat,lon\n45,122\n45,-123\n45,6E\n45,121");
  const question = { position: { lat: 45, lon: 122 }, mirror: { lat: 45, lon: -122 } };

  const { waypoints } = applyHemisphereAnswer(content, question, question.mirror);

  expect(waypoints.map(({ lon }) => lon)).toEqual([-122, -123, 6, -121]);
});
