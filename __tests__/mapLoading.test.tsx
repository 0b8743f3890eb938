import { RIVER } from "@dev/sampleData";
import { launchApp } from "@tests/support/launchApp";
import { showMap } from "@tests/support/mapActions";
import { openTab, pressButton } from "@tests/support/userActions";

const mockLoadPageModule = jest.fn(() => ({ MAP_PAGE_HTML: "" }));

jest.mock("@/features/map/mapPageHtml.generated", () => mockLoadPageModule());

test("the map page is evaluated only when a map opens", async () => {
  await launchApp({ locations: [RIVER] });
  await openTab("Locations");
  await pressButton("New place");
  expect(mockLoadPageModule).not.toHaveBeenCalled();

  await showMap();

  expect(mockLoadPageModule).toHaveBeenCalledTimes(1);
});
