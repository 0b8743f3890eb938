import fc from "fast-check";

import { createNumberedLocations } from "@dev/createNumberedLocations";

import { createClusterIndex } from "./createClusterIndex";
import { MAX_ZOOM } from "./projection";

const WORLD_BOX = [-180, -90, 180, 90];

function indexPositions(positions) {
  return createClusterIndex(positions.map(([lat, lon], index) => ({ id: String(index), name: "", lat, lon })));
}

test("each location is in exactly one cluster at every zoom level", () => {
  const position = fc.tuple(
    fc.double({ min: -90, max: 90, noNaN: true }),
    fc.double({ min: -180, max: 180, noNaN: true }),
  );
  const property = fc.property(fc.array(position), fc.integer({ min: 1, max: MAX_ZOOM }), (positions, zoom) => {
    const clusters = indexPositions(positions).listClusters(WORLD_BOX, zoom);

    const ids = clusters.flatMap(({ locations }) => locations.map(({ id }) => id));
    expect(ids.sort()).toEqual(Object.keys(positions).sort());
  });

  fc.assert(property, { seed: 1 });
});

test("1,000 locations in one view form at most 50 clusters", () => {
  const clusters = createClusterIndex(createNumberedLocations(1000)).listClusters(WORLD_BOX, 6);

  expect(clusters.length).toBeLessThanOrEqual(50);
});

test("a cluster of identical positions has no expansion zoom", () => {
  const [cluster] = indexPositions([
    [45, 6],
    [45, 6],
  ]).listClusters(WORLD_BOX, 10);

  expect(cluster.expansionZoom).toBeNull();
});

test("a cluster splits at its expansion zoom", () => {
  const index = indexPositions([
    [45, 6],
    [45.001, 6],
  ]);
  const [{ expansionZoom }] = index.listClusters(WORLD_BOX, 10);

  expect(index.listClusters(WORLD_BOX, expansionZoom)).toHaveLength(2);
});

test("a box across the antimeridian contains the locations on both sides", () => {
  const index = indexPositions([
    [-16.8, 179.9],
    [-16.8, -179.9],
  ]);

  expect(index.listClusters([179, -17, 181, -16], 12)).toHaveLength(2);
});
