import { RIVER } from "../../dev/sampleData";
import type { BrowserCase } from "../BrowserCase";
import { openTab, pressButton } from "../pageActions";

export const cases: BrowserCase[] = [
  { name: "settings", locations: [RIVER], run: (page) => openTab(page, "Settings") },
  {
    name: "settings-save-error",
    locations: [RIVER],
    scenario: { storage: "failingWrites" },
    async run(page) {
      await openTab(page, "Settings");
      await page.getByRole("radio", { name: "Celsius" }).click();
    },
  },
  {
    name: "about",
    locations: [RIVER],
    async run(page) {
      await openTab(page, "Settings");
      await pressButton(page, /^About Moonwake/);
    },
  },
];
