import { screen } from "@testing-library/react-native";

import { JETTY } from "@dev/createSampleTrips";
import { launchApp } from "@tests/support/launchApp";

function mockForbiddenModule(moduleName) {
  throw new Error(`Start-up must not evaluate ${moduleName}`);
}

jest.mock("@exodus/bytes/encoding.js", () => mockForbiddenModule("@exodus/bytes"));
jest.mock("encoding-sniffer/sniffer", () => mockForbiddenModule("encoding-sniffer"));
jest.mock("fflate", () => mockForbiddenModule("fflate"));
jest.mock("ical-generator", () => mockForbiddenModule("ical-generator"));
jest.mock("papaparse", () => mockForbiddenModule("papaparse"));
jest.mock("txml/txml", () => mockForbiddenModule("txml/txml"));
jest.mock("@/features/map/mapPageHtml.generated", () => mockForbiddenModule("the map page"));

test("renders the Day view without the XML, zip, CSV, calendar, encoding and map modules", async () => {
  await launchApp({ locations: [JETTY] });

  expect(screen.getByText(/^Tide · /)).toBeOnTheScreen();
});
