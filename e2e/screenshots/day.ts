import { RIVER } from "../../dev/sampleData";
import type { BrowserCase } from "../BrowserCase";
import { waitForText } from "../pageActions";

export const cases: BrowserCase[] = [{ name: "day", locations: [RIVER], run: (page) => waitForText(page, "River") }];
