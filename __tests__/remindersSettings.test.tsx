import { screen } from "@testing-library/react-native";

import { CURRENT_LOCATION_ID } from "@/features/locations/Location";
import { ANNECY, createLocation, RIVER } from "@dev/sampleData";
import { launchApp, resumeApp, waitForSynchronization } from "@tests/support/launchApp";
import { selectMenuItem } from "@tests/support/locationActions";
import {
  chooseOption,
  launchWithReminders,
  listPendingReminders,
  openReminders,
  toggleReminders,
} from "@tests/support/reminderActions";
import { openTab, pressButton, pressControl } from "@tests/support/userActions";

async function launchRemindersScreen(options) {
  const services = await launchWithReminders(options);
  await openReminders();
  return services;
}

async function deleteLocation({ name }) {
  await openTab("Locations");
  await selectMenuItem(name, "Delete");
  await pressButton("Delete");
}

describe("the switch", () => {
  test("renders no option while it is off", async () => {
    await launchApp({ locations: [RIVER] });

    await openReminders();

    expect(screen.queryByText("Daylight only")).toBeNull();
  });

  test("does not prompt while it is off", async () => {
    const { notifications } = await launchApp({ locations: [RIVER] });

    await openReminders();

    expect(notifications.promptCount).toBe(0);
  });

  test("prompts once when it is turned on", async () => {
    const services = await launchApp({ locations: [RIVER] });

    await toggleReminders();

    expect(services.notifications.promptCount).toBe(1);
  });

  test("schedules the active location's majors when it is turned on", async () => {
    const services = await launchApp({ locations: [RIVER] });

    await toggleReminders();

    expect((await listPendingReminders(services))[0].title).toBe("Major 1:41–3:41 PM PDT");
  });

  test("cancels every reminder when it is turned off", async () => {
    const services = await launchWithReminders();

    await toggleReminders();

    expect(await listPendingReminders(services)).toEqual([]);
  });

  test("stays off while no location exists", async () => {
    await launchApp({ locations: [RIVER] });
    await deleteLocation(RIVER);

    await toggleReminders();

    expect(screen.getByText(/Add a place first/)).toBeOnTheScreen();
    expect(screen.getByRole("switch", { name: "Reminders" })).not.toBeChecked();
  });
});

describe("options", () => {
  test.each([
    ["checkbox", "Minors", { title: "Minor 9:40–10:40 AM PDT" }],
    ["checkbox", "First light", { title: "First light at 7:01 AM PDT" }],
    ["switch", "Daylight only", { title: expect.stringMatching(/^Major 2:\d\d–4:\d\d AM/) }],
  ])("the %s %s reschedules", async (role, name, expectedFields) => {
    const services = await launchRemindersScreen();

    await pressControl(role, name);

    expect(await listPendingReminders(services)).toContainEqual(expect.objectContaining(expectedFields));
  });

  test.each([
    ["How long before", "60 minutes", { triggerMs: Date.parse("2027-10-17T12:41:00-07:00") }],
    ["Minimum stars", "4 or more", { body: expect.stringMatching(/4 stars on .* Jan/) }],
  ])("setting %s to %s reschedules", async (rowLabel, choiceName, expectedFields) => {
    const services = await launchRemindersScreen();

    await chooseOption(rowLabel, choiceName);

    expect(await listPendingReminders(services)).toContainEqual(expect.objectContaining(expectedFields));
  });

  test("renders the trigger time of the next reminder", async () => {
    await launchRemindersScreen();

    expect(screen.getByText("Next · Oct 17, 1:11 PM")).toBeOnTheScreen();
  });

  test("the clock format reschedules", async () => {
    const services = await launchWithReminders();
    await openTab("Settings");

    await pressControl("radio", "24-hour");

    expect((await listPendingReminders(services))[0].title).toBe("Major 13:41–15:41 PDT");
  });

  test("the Settings row shows the date of the last reminder", async () => {
    await launchWithReminders();

    await openTab("Settings");

    expect(screen.getByRole("button", { name: /^Reminders, Through Dec \d+$/ })).toBeOnTheScreen();
  });

  test("shows the date that the reminders reach", async () => {
    await launchRemindersScreen();

    await pressControl("checkbox", "First light");
    await pressControl("checkbox", "Majors");
    await waitForSynchronization();

    expect(screen.getByText("Set through Thu, Dec 16")).toBeOnTheScreen();
  });

  test("renders a notice when no event matches", async () => {
    await launchRemindersScreen();

    await pressControl("checkbox", "Majors");
    await waitForSynchronization();

    expect(screen.getByText("None in the next 90 days")).toBeOnTheScreen();
  });
});

describe("location", () => {
  const CURRENT_LOCATION = createLocation({ id: CURRENT_LOCATION_ID, name: "Current location" });

  async function listLocationNames(services) {
    return [...new Set((await listPendingReminders(services)).map(({ body }) => body.split(" · ")[0]))];
  }

  test.each([ANNECY.name, CURRENT_LOCATION.name])("choosing %s replaces every reminder", async (name) => {
    const services = await launchRemindersScreen({ locations: [RIVER, ANNECY, CURRENT_LOCATION] });

    await pressButton(/^Reminder place/);
    await pressControl("radio", new RegExp(`^${name}`));

    expect(await listLocationNames(services)).toEqual([name]);
  });

  test("choosing the inactive current location takes a new fix", async () => {
    const services = await launchRemindersScreen({ locations: [RIVER, CURRENT_LOCATION] });
    const watchPosition = jest.spyOn(services.gps, "watchPosition");

    await chooseOption("Reminder place", /^Current location/);

    expect(watchPosition).toHaveBeenCalledTimes(1);
  });

  test("deleting the chosen location turns reminders off and shows a message", async () => {
    const services = await launchWithReminders();

    await deleteLocation(RIVER);

    expect(await listPendingReminders(services)).toEqual([]);
    expect(screen.getByText("Reminders were for that place, so they’re now off.")).toBeOnTheScreen();
  });

  test("deleting another location keeps the reminders", async () => {
    const services = await launchWithReminders();

    await deleteLocation(ANNECY);

    expect(await listLocationNames(services)).toEqual(["River"]);
  });

  test("an unknown reminderLocationId does not fall back to another location", async () => {
    const services = await launchRemindersScreen({ locations: [ANNECY] });

    expect(await listPendingReminders(services)).toEqual([]);
    expect(screen.getByText("Reminders need a place")).toBeOnTheScreen();
  });
});

describe("permission", () => {
  test("a denied prompt offers the system settings", async () => {
    const { notifications, links } = await launchApp({ locations: [RIVER] });
    notifications.behavior = "permissionDenied";
    await toggleReminders();

    await pressButton("Open settings");

    expect(links.openSettingsCount).toBe(1);
  });

  test("a revoked permission is shown on resume, without a prompt", async () => {
    const services = await launchRemindersScreen();

    services.notifications.permission = "requestable";
    await resumeApp(services);
    await waitForSynchronization();

    expect(screen.getByText("Notifications are off")).toBeOnTheScreen();
    expect(services.notifications.promptCount).toBe(0);
  });

  test("Allow prompts again and schedules", async () => {
    await launchRemindersScreen({ prepare: ({ notifications }) => (notifications.permission = "requestable") });

    await pressButton("Allow");

    expect(screen.getByText(/^Set through/)).toBeOnTheScreen();
  });

  test("a permission granted in the system settings takes effect on resume", async () => {
    const services = await launchRemindersScreen({
      prepare: ({ notifications }) => (notifications.permission = "blocked"),
    });

    services.notifications.permission = "granted";
    await resumeApp(services);
    await waitForSynchronization();

    expect(screen.getByText(/^Set through/)).toBeOnTheScreen();
  });
});
