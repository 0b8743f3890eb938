import { parse } from "csv-parse/sync";

import { formatCsv } from "./formatCsv";

function roundTripCell(cell) {
  return parse(formatCsv([[cell, "end"]]), { bom: true })[0][0];
}

test.each(['Miller\'s "pond", north', "two\nlines", "Espolón 🎣"])("keeps the text %j", (text) => {
  expect(roundTripCell(text)).toBe(text);
});

test.each(["=SUM(A1)", "+1", "-1+2", "@A1", "=1\n+2"])("escapes the formula %j", (text) => {
  expect(roundTripCell(text)).toBe(`'${text}`);
});

test("does not escape a negative number", () => {
  expect(roundTripCell(-0.45)).toBe("-0.45");
});

test("starts with a byte-order mark", () => {
  expect(formatCsv([["a"]])).toBe("\uFEFFa\r\n");
});
