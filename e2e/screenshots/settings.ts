import { RIVER } from "../../dev/sampleData";
import type { BrowserCase } from "../BrowserCase";
import { openTab } from "../pageActions";

export const cases: BrowserCase[] = [
  { name: "settings", locations: [RIVER], run: (page) => openTab(page, "Settings") },
];
