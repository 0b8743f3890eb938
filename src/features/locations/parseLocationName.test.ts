import { parseLocationName } from "./parseLocationName";

const CHARACTERS = ["a", "e\u0301", "湖", "𠮷", "\u1112\u1161\u11ab", "कि", "น้ำ", "🇳🇴", "👨‍👩‍👧‍👦"];

test.each(CHARACTERS)("accepts 40 repetitions of %s", (character) => {
  expect(parseLocationName(character.repeat(40))).toEqual({ ok: true, name: character.repeat(40) });
});

test.each(CHARACTERS)("returns nameTooLong for 41 repetitions of %s", (character) => {
  expect(parseLocationName(character.repeat(41))).toEqual({ ok: false, errorCode: "nameTooLong" });
});

test("returns nameTooLong for one character with 1,000 combining marks", () => {
  expect(parseLocationName(`a${"\u0301".repeat(1000)}`)).toEqual({ ok: false, errorCode: "nameTooLong" });
});

test.each(["", " \n", "\u200b\u00a0"])("returns nameRequired for %j", (text) => {
  expect(parseLocationName(text)).toEqual({ ok: false, errorCode: "nameRequired" });
});

test("puts a pasted name on one line", () => {
  expect(parseLocationName("  Duck\r\n\tblind ")).toEqual({ ok: true, name: "Duck blind" });
});

test.each(["\ud83e", "\udd86", "\uffff"])("removes the invalid code point %j", (character) => {
  expect(parseLocationName(`Pond 🦆 ${character}`)).toEqual({ ok: true, name: "Pond 🦆" });
});
