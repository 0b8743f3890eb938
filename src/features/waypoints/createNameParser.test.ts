import fc from "fast-check";

import { createNameParser } from "./createNameParser";

const LONG_NAME = "Lake Ouachita brush pile by Buckville ramp";

test("keeps the ends of long names, in 40 characters", () => {
  expect([`${LONG_NAME}, east`, `${LONG_NAME}, west`].map(createNameParser())).toEqual([
    "Lake Ouachita brush pile b…le ramp, east",
    "Lake Ouachita brush pile b…le ramp, west",
  ]);
});

test("numbers a long name that differs only in the removed part", () => {
  const texts = [`${LONG_NAME} 1, by the dam wall`, `${LONG_NAME} 2, by the dam wall`];

  expect(texts.map(createNameParser())[1]).toBe("Lake Ouachita brush pile b… dam wall (2)");
});

test("returns equal names for equal texts only", () => {
  fc.assert(
    fc.property(fc.array(fc.nat(20), { maxLength: 30 }), (numbers) => {
      const names = numbers.map((number) => `${LONG_NAME} ${number} ${LONG_NAME}`).map(createNameParser());

      expect(new Set(names).size).toBe(new Set(numbers).size);
    }),
    { seed: 17 },
  );
});
