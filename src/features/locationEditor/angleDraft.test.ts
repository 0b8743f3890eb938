import fc from "fast-check";

import { BLANK_ANGLE_DRAFT, convertAngleDraft, createAngleDraft, parseAngleDraft, setHemisphere } from "./angleDraft";

function typeLatitude(text, draft = BLANK_ANGLE_DRAFT) {
  return { ...draft, degrees: text };
}

function createDmsDraft(degrees, minutes, seconds, hemisphere = "N") {
  return { format: "dms", degrees, minutes, seconds, hemisphere };
}

describe("decimal", () => {
  test.each([
    ["45.5", 45.5],
    [" 45,5 ", 45.5],
    ["−45.5", -45.5],
    ["45.5° s", -45.5],
    ["٤٥٫٥", 45.5],
    ["45.", 45],
    [".5", 0.5],
    ["0", 0],
    ["-0", 0],
    ["90", 90],
    ["45.123456", 45.123456],
  ])("reads %j as %d", (text, angleDeg) => {
    expect(parseAngleDraft(typeLatitude(text), "lat")).toEqual({ ok: true, angleDeg });
  });

  test.each([
    ["degreesRequired", ""],
    ["degreesRequired", "-"],
    ["degreesRequired", "."],
    ["tooManyDecimals", "45.1234567"],
    ["latitudeOutOfRange", "90.000001"],
    ["notANumber", "1e1"],
    ["notANumber", "4 5"],
    ["notANumber", "--45"],
    ["notANumber", "-45 N"],
    ["notANumber", "45 W"],
  ])("returns %s for %j", (errorCode, text) => {
    expect(parseAngleDraft(typeLatitude(text), "lat")).toMatchObject({ ok: false, errorCode });
  });
});

describe("DMS", () => {
  test.each([
    [["40", "26", "46"], 40.4461],
    [["40", "26", "46,02"], 40.446117],
    [["40", "", ""], 40],
    [["40", "26", ""], 40.433333],
    [["40", "26.767", ""], 40.446117],
    [["40", "26,767'", " "], 40.446117],
    [["0", "30", "0", "S"], -0.5],
    [["89", "59", "59.99"], 89.999997],
  ])("reads %j as %d", (fields, angleDeg) => {
    expect(parseAngleDraft(createDmsDraft(...fields), "lat")).toEqual({ ok: true, angleDeg });
  });

  test.each([
    ["minutesOutOfRange", ["40", "60", "0"], "minutes"],
    ["minutesOutOfRange", ["", "61", ""], "minutes"],
    ["secondsOutOfRange", ["40", "0", "60"], "seconds"],
    ["tooManySecondDecimals", ["40", "0", "59.995"], "seconds"],
    ["latitudeOutOfRange", ["90", "0", "1"], "degrees"],
    ["notAnInteger", ["40.5", "0", "0"], "degrees"],
    ["decimalMinutesWithSeconds", ["40", "26.5", "0"], "minutes"],
    ["tooManyMinuteDecimals", ["40", "26.123456", ""], "minutes"],
    ["notANumber", ["40", "-5", "0"], "minutes"],
    ["hemisphereRequired", ["40", "26", "46", null], null],
  ])("returns %s for %j", (errorCode, fields, field) => {
    expect(parseAngleDraft(createDmsDraft(...fields), "lat")).toEqual({ ok: false, errorCode, field });
  });
});

describe("hemisphere", () => {
  test("a typed minus and the S toggle do not cancel out", () => {
    const draft = typeLatitude("-45.5", setHemisphere(BLANK_ANGLE_DRAFT, "lat", "S"));

    expect(parseAngleDraft(draft, "lat").angleDeg).toBe(-45.5);
  });

  test("selecting N removes a typed minus", () => {
    expect(setHemisphere(typeLatitude("-45.5"), "lat", "N")).toMatchObject({ degrees: "45.5", hemisphere: "N" });
  });

  test("deleting a typed minus makes the angle positive", () => {
    expect(parseAngleDraft(typeLatitude("45.5", typeLatitude("-45.5")), "lat").angleDeg).toBe(45.5);
  });

  test("deleting a typed minus restores the toggled hemisphere", () => {
    const draft = typeLatitude("-45.5", setHemisphere(BLANK_ANGLE_DRAFT, "lat", "S"));

    expect(parseAngleDraft(typeLatitude("45.5", draft), "lat").angleDeg).toBe(-45.5);
  });

  test("editing the digits keeps the selected hemisphere", () => {
    expect(parseAngleDraft(typeLatitude("46", createAngleDraft(-45.5, "lat")), "lat").angleDeg).toBe(-46);
  });
});

describe("format conversion", () => {
  test("shows a value stored from whole seconds with those seconds", () => {
    expect(convertAngleDraft(createAngleDraft(40.4461, "lat"), "lat", "dms")).toEqual(createDmsDraft("40", "26", "46"));
  });

  test("shows blank fields for an invalid value", () => {
    expect(convertAngleDraft(createDmsDraft("40", "61", "0"), "lat", "decimal").degrees).toBe("");
  });

  test("converts any longitude to valid DMS fields that agree to 4 decimals", () => {
    const property = fc.property(fc.integer({ min: -180e6, max: 180e6 }), (microdegrees) => {
      const dmsDraft = convertAngleDraft(createAngleDraft(microdegrees / 1e6, "lon"), "lon", "dms");

      expect(Math.abs(parseAngleDraft(dmsDraft, "lon").angleDeg - microdegrees / 1e6)).toBeLessThan(0.00005);
    });

    fc.assert(property, { seed: 45122, numRuns: 1000 });
  });
});
