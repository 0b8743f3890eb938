import { RIVER } from "../../dev/sampleData";
import type { BrowserCase } from "../BrowserCase";
import { dragHorizontally, pressButton, waitForText } from "../pageActions";

export const cases: BrowserCase[] = [
  {
    name: "a drag across the Day view changes the date",
    locations: [RIVER],
    async run(page) {
      await dragHorizontally(page.getByRole("timer"), -150);
      await waitForText(page, "Mon, Oct 18, 2027");
    },
  },
  {
    name: "a drag along the timeline scrubs the compass without changing the date",
    locations: [RIVER],
    async run(page) {
      await dragHorizontally(page.getByRole("slider"), -150);
      await waitForText(page, "Back to now");
      await waitForText(page, "Sun, Oct 17, 2027");
    },
  },
  {
    name: "the scenario menu restarts the app with the selected failure",
    async run(page) {
      await pressButton(page, "Open the scenario menu");
      await page.getByRole("radio", { name: "failingReads" }).click();
      await pressButton(page, "Restart with this scenario");
      await waitForText(page, "Couldn’t open your saved places");
    },
  },
];
