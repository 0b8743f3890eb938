import { screen, within } from "@testing-library/react-native";

import { RIVER } from "@dev/sampleData";
import { launchApp } from "@tests/support/launchApp";
import { parseIcsEvents } from "@tests/support/sharingFixtures";
import { pressButton, pressControl } from "@tests/support/userActions";

const COORDINATES_PATTERN = /45\.5|122\.6/;

async function openShareScreen(options) {
  const services = await launchApp({ locations: [RIVER], ...options });
  await pressButton("Share this day");
  return services;
}

function getImagePreview() {
  return within(screen.getByLabelText("Image preview"));
}

async function shareText(services) {
  await pressControl("tab", "Text");
  await pressButton("Share text");
  return services.sharing.sharedTexts.at(-1);
}

async function shareCalendarFile(services) {
  await pressControl("tab", "Calendar");
  await pressButton("Share events");
  return services.files.sharedFiles.at(-1);
}

test("shares a non-collapsable view as a PNG named after the date", async () => {
  const services = await openShareScreen();

  await pressButton("Share image");

  const [{ view, fileName }] = services.sharing.sharedImages;
  expect(fileName).toBe("moonwake-2027-10-17.png");
  expect(view.props.collapsable).toBe(false);
});

test("the image shows the location, date, activity index and periods", async () => {
  await openShareScreen();

  for (const text of ["River", "Sun, Oct 17, 2027", "Good", "1:15–3:15 AM", "6:36–7:36 PM"]) {
    expect(getImagePreview().getByText(text)).toBeOnTheScreen();
  }
});

test("no text in the image follows the system text size", async () => {
  await openShareScreen();

  const textElements = getImagePreview().getAllByText(/./, { includeHiddenElements: true });

  for (const element of textElements) expect(element).toHaveProp("allowFontScaling", false);
});

test("shares the text that the preview shows", async () => {
  const services = await openShareScreen();

  const text = await shareText(services);

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test("shares the selected date", async () => {
  const services = await launchApp({ locations: [RIVER] });
  await pressButton("Next day");
  await pressButton("Share this day");

  expect(await shareText(services)).toContain("Mon, Oct 18, 2027");
});

test("uses the clock format setting", async () => {
  const services = await openShareScreen({ settings: { clock: "24" } });

  expect(await shareText(services)).toContain("Major 13:41–15:41");
});

test("shares an iCalendar file with an event for each period", async () => {
  const services = await openShareScreen();

  const file = await shareCalendarFile(services);

  expect(file).toMatchObject({ fileName: "moonwake-2027-10-17.ics", mimeType: "text/calendar" });
  expect(parseIcsEvents(file.text)).toHaveLength(4);
});

test("the calendar preview shows both dates of a period that crosses midnight", async () => {
  await openShareScreen({ now: "2027-10-13T16:00:00Z" });

  await pressControl("tab", "Calendar");

  expect(screen.getByText("Oct 13, 10:54 PM – Oct 14, 12:54 AM")).toBeOnTheScreen();
});

test("no format contains coordinates by default", async () => {
  const services = await openShareScreen();

  expect(getImagePreview().queryByText(COORDINATES_PATTERN)).toBeNull();
  expect(await shareText(services)).not.toMatch(COORDINATES_PATTERN);
  expect((await shareCalendarFile(services)).text).not.toMatch(COORDINATES_PATTERN);
});

test("every format contains coordinates when the switch is on", async () => {
  const services = await openShareScreen();

  await pressControl("switch", "Include coordinates");

  expect(getImagePreview().getByText(COORDINATES_PATTERN)).toBeOnTheScreen();
  expect(await shareText(services)).toMatch(COORDINATES_PATTERN);
  expect((await shareCalendarFile(services)).text).toMatch(COORDINATES_PATTERN);
});

test("the coordinates switch is off when the screen reopens", async () => {
  await openShareScreen();
  await pressControl("switch", "Include coordinates");

  await pressButton("Back");
  await pressButton("Share this day");

  expect(screen.getByRole("switch", { name: "Include coordinates" })).not.toBeChecked();
});

test("ignores a second press while the share sheet is open", async () => {
  const services = await openShareScreen();
  const shareViewImage = jest.spyOn(services.sharing, "shareViewImage").mockReturnValue(new Promise(() => {}));

  await pressButton("Share image");
  await pressButton("Share image");

  expect(shareViewImage).toHaveBeenCalledTimes(1);
});

test("shows a message when sharing fails", async () => {
  const services = await openShareScreen();
  jest.spyOn(services.sharing, "shareViewImage").mockRejectedValueOnce(new Error("Capture failed"));

  await pressButton("Share image");

  expect(screen.getByText("Couldn’t share this day. Try again.")).toBeOnTheScreen();
});

test("allows a retry after a failure", async () => {
  const services = await openShareScreen();
  jest.spyOn(services.sharing, "shareViewImage").mockRejectedValueOnce(new Error("Capture failed"));
  await pressButton("Share image");

  await pressButton("Share image");

  expect(services.sharing.sharedImages).toHaveLength(1);
});
