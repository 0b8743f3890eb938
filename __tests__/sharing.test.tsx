import { screen } from "@testing-library/react-native";

import { PALETTES } from "@/theme/palettes";
import { RIVER } from "@dev/sampleData";
import { launchApp, resumeApp } from "@tests/support/launchApp";
import { getImagePreview, openDayShare, shareFormat } from "@tests/support/sharingActions";
import { BLIND, parseIcsEvents, TIDAL_BLIND } from "@tests/support/sharingFixtures";
import { pressButton, pressControl } from "@tests/support/userActions";

/** Returns the element with `text` inside the view that was captured last. */
function findCapturedText({ sharing }, text) {
  const { view } = sharing.sharedImages.at(-1);
  const capturedElement = screen.UNSAFE_root.find(({ instance }) => instance === view);
  return capturedElement.find(({ type, props }) => type === "Text" && props.children === text);
}

describe("image", () => {
  test("is a PNG named after the date", async () => {
    const services = await openDayShare();

    await pressButton("Share image");

    expect(services.sharing.sharedImages[0].fileName).toBe("moonwake-2027-10-17.png");
  });

  test("captures a non-collapsable view", async () => {
    const services = await openDayShare();

    await pressButton("Share image");

    expect(services.sharing.sharedImages[0].view.props.collapsable).toBe(false);
  });

  test("shows the location, date, activity index and periods", async () => {
    await openDayShare();

    for (const text of ["River", "Sun, Oct 17, 2027", "Good", "1:15–3:15 AM", "6:36–7:36 PM"]) {
      expect(getImagePreview().getByText(text)).toBeOnTheScreen();
    }
  });

  test("omits shooting hours and tides where they are off", async () => {
    await openDayShare();

    expect(getImagePreview().queryByText(/shooting|tide/i)).toBeNull();
  });

  test("shows the shooting window", async () => {
    await openDayShare({ locations: [BLIND] });

    expect(getImagePreview().getByText("7:00 AM–6:51 PM")).toBeOnTheScreen();
  });

  test("shows the tide extremes", async () => {
    await openDayShare({ locations: [TIDAL_BLIND], now: "2024-07-26T20:00:00Z" });

    expect(getImagePreview().getByText("High 16.7 ft")).toBeOnTheScreen();
  });

  test("shows the tide station and the disclaimer", async () => {
    await openDayShare({ locations: [TIDAL_BLIND] });

    expect(getImagePreview().getByText(/^Tide station: Juneau\..*Not for navigation\.$/)).toBeOnTheScreen();
  });

  test("has no text that follows the system text size", async () => {
    await openDayShare({ locations: [TIDAL_BLIND] });

    const textElements = getImagePreview().getAllByText(/./, { includeHiddenElements: true });

    for (const element of textElements) expect(element).toHaveProp("allowFontScaling", false);
  });

  test("is captured with the dark palette in the red theme", async () => {
    const services = await openDayShare({ settings: { theme: "red" } });

    await pressButton("Share image");

    expect(findCapturedText(services, "River")).toHaveStyle({ color: PALETTES.dark.textHighlight });
  });

  test("is previewed with the red palette in the red theme", async () => {
    await openDayShare({ settings: { theme: "red" } });

    expect(getImagePreview().getByText("River")).toHaveStyle({ color: PALETTES.red.textHighlight });
  });
});

describe("text", () => {
  test("equals the preview", async () => {
    const services = await openDayShare();

    const { text } = await shareFormat(services, "Text");

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test("has the selected date", async () => {
    const services = await launchApp({ locations: [RIVER] });
    await pressButton("Next day");
    await pressButton("Share this day");

    expect((await shareFormat(services, "Text")).text).toContain("Mon, Oct 18, 2027");
  });

  test("keeps its date when the app resumes on a later date", async () => {
    const services = await openDayShare();

    await resumeApp(services, "2027-10-19T16:00:00Z");

    expect((await shareFormat(services, "Text")).text).toContain("Sun, Oct 17, 2027");
  });

  test("uses the clock format setting", async () => {
    const services = await openDayShare({ settings: { clock: "24" } });

    expect((await shareFormat(services, "Text")).text).toContain("Major 13:41–15:41");
  });
});

describe("calendar", () => {
  async function shareEventTitles(services) {
    return parseIcsEvents((await shareFormat(services, "Calendar")).text).map(({ summary }) => summary);
  }

  test("is an iCalendar file named after the date", async () => {
    const services = await openDayShare();

    const file = await shareFormat(services, "Calendar");

    expect(file).toMatchObject({ fileName: "moonwake-2027-10-17.ics", mimeType: "text/calendar" });
  });

  test("shows the count of daylight events before it is shared", async () => {
    await openDayShare();

    await pressControl("tab", "Calendar");

    expect(screen.getByRole("heading", { name: "3 events" })).toBeOnTheScreen();
  });

  test("has every period when the daylight filter is off", async () => {
    const services = await openDayShare();
    await pressControl("tab", "Calendar");

    await pressControl("switch", "Daylight only");

    expect(await shareEventTitles(services)).toHaveLength(4);
  });

  test("has only the checked kinds", async () => {
    const services = await openDayShare({ locations: [TIDAL_BLIND] });
    await pressControl("tab", "Calendar");

    for (const label of ["Majors", "Minors", "Tides"]) await pressControl("checkbox", label);

    expect(await shareEventTitles(services)).toEqual(["Shooting hours · Gastineau Channel"]);
  });

  test("offers no kind that the location lacks", async () => {
    await openDayShare();

    await pressControl("tab", "Calendar");

    expect(screen.queryByRole("checkbox", { name: /Shooting hours|Tides/ })).toBeNull();
  });

  test("cannot be shared without events", async () => {
    await openDayShare();
    await pressControl("tab", "Calendar");

    for (const label of ["Majors", "Minors"]) await pressControl("checkbox", label);

    expect(screen.getByRole("button", { name: "Share 0 events" })).toBeDisabled();
  });

  test("previews both dates of a period that crosses midnight", async () => {
    await openDayShare({ now: "2027-10-13T16:00:00Z" });
    await pressControl("tab", "Calendar");

    await pressControl("switch", "Daylight only");

    expect(screen.getByText("Oct 13, 10:54 PM – Oct 14, 12:54 AM")).toBeOnTheScreen();
  });
});

test("ignores a second press while the share sheet is open", async () => {
  const services = await openDayShare();
  const shareViewImage = jest.spyOn(services.sharing, "shareViewImage").mockReturnValue(new Promise(() => {}));

  await pressButton("Share image");
  await pressButton("Share image");

  expect(shareViewImage).toHaveBeenCalledTimes(1);
});

test("shows a message when sharing fails", async () => {
  const services = await openDayShare();
  jest.spyOn(services.sharing, "shareViewImage").mockRejectedValueOnce(new Error("Capture failed"));

  await pressButton("Share image");

  expect(screen.getByText("Couldn’t share this day. Try again.")).toBeOnTheScreen();
});

test("allows a retry after a failure", async () => {
  const services = await openDayShare();
  jest.spyOn(services.sharing, "shareViewImage").mockRejectedValueOnce(new Error("Capture failed"));
  await pressButton("Share image");

  await pressButton("Share image");

  expect(services.sharing.sharedImages).toHaveLength(1);
});
