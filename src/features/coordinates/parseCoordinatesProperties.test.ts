import fc from "fast-check";

import { formatCoordinates } from "./formatCoordinates";
import { parseCoordinates } from "./parseCoordinates";

const PROPERTY_OPTIONS = { seed: 45122, numRuns: 1000 };

function createCoordinatesArbitrary(unitsPerDegree) {
  const createAngle = (maxDeg) =>
    fc.integer({ min: -maxDeg * unitsPerDegree, max: maxDeg * unitsPerDegree }).map((units) => units / unitsPerDegree);
  return fc.record({ lat: createAngle(90), lon: createAngle(180) });
}

describe("properties", () => {
  test("parsing formatted decimal degrees returns the same coordinates", () => {
    const property = fc.property(createCoordinatesArbitrary(1e4), (coordinates) => {
      expect(parseCoordinates(formatCoordinates(coordinates, "decimal"))).toMatchObject({ ok: true, ...coordinates });
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test("formatting parsed DMS returns the same text", () => {
    const property = fc.property(createCoordinatesArbitrary(3600), (coordinates) => {
      const text = formatCoordinates(coordinates, "dms");

      expect(formatCoordinates(parseCoordinates(text), "dms")).toBe(text);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test("the decimal mark and the separator do not change the result", () => {
    const decimalMarks = fc.constantFrom(".", ",");
    const separators = fc.constantFrom(",", ", ", " ", ";", "\t", "\n");
    const property = fc.property(
      createCoordinatesArbitrary(1e6),
      decimalMarks,
      separators,
      (coordinates, mark, separator) => {
        const text = [coordinates.lat, coordinates.lon]
          .map((angle) => angle.toFixed(6).replace(".", mark))
          .join(separator);

        expect(parseCoordinates(text)).toMatchObject({ ok: true, ...coordinates });
      },
    );

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test("ordinary words around a position do not change the result", () => {
    const words = fc.constantFrom("", "Meet at", "Sam's", "(new stand)", "nest", "•", "🦆", "Озеро", "later.", "\n");
    const property = fc.property(createCoordinatesArbitrary(1e4), words, words, ({ lat, lon }, prefix, suffix) => {
      const text = `${prefix} ${lat.toFixed(4)}, ${lon.toFixed(4)} ${suffix}`;

      expect(parseCoordinates(text)).toMatchObject({ ok: true, lat, lon });
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test("arbitrary text gives an error code or coordinates in range", () => {
    const unit = fc.constantFrom(..."0145 9.,-°'\"NSEW%\n", "geo:", "https://maps.apple.com/?ll=");
    const property = fc.property(fc.string({ unit, maxLength: 14 }), (text) => {
      const result = parseCoordinates(text);

      expect(result.ok ? Math.abs(result.lat) <= 90 && Math.abs(result.lon) <= 180 : "errorCode" in result).toBe(true);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
