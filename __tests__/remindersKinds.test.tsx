import { screen } from "@testing-library/react-native";

import { DEFAULT_REMINDER_OPTIONS } from "@/features/settings/ReminderOptions";
import { RIVER } from "@dev/sampleData";
import { waitForSynchronization } from "@tests/support/launchApp";
import { launchWithReminders, listPendingReminders, openReminders } from "@tests/support/reminderActions";
import { pressButton, pressControl } from "@tests/support/userActions";

const STAND = { ...RIVER, shootingHours: { minutesBeforeSunrise: 30, minutesAfterSunset: 20 } };
const JETTY = { ...RIVER, lat: 29.31, lon: -94.79, timeZone: "America/Chicago", tideStationId: "noaa/8771450" };

describe.each([
  ["Shooting hours start", STAND],
  ["Shooting hours end", STAND],
  ["High tide", JETTY],
  ["Low tide", JETTY],
])("%s", (label, location) => {
  test("is not offered for a location without the feature", async () => {
    await launchWithReminders();

    await openReminders();

    expect(screen.queryByRole("checkbox", { name: label })).toBeNull();
  });

  test("is scheduled once it is checked", async () => {
    const services = await launchWithReminders({ locations: [location] });
    await openReminders();

    await pressControl("checkbox", label);

    expect((await listPendingReminders(services)).map(({ title }) => title)).toContainEqual(
      expect.stringContaining(label),
    );
  });
});

describe.each([
  ["shootingEnd", "Shooting hours reminders have stopped"],
  ["lowTide", "Tide reminders have stopped"],
])("when the location lacks the feature of the chosen kind %s", (kind, expectedTitle) => {
  const SETUP = { settings: { reminderOptions: { ...DEFAULT_REMINDER_OPTIONS, kinds: ["major", kind] } } };

  test("the Day view renders a notice", async () => {
    await launchWithReminders(SETUP);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  test("the kind stays listed", async () => {
    await launchWithReminders(SETUP);

    await openReminders();

    expect(screen.getByRole("checkbox", { name: /Not set up for this place$/ })).toBeChecked();
  });

  test("turning the kind off removes the notice", async () => {
    await launchWithReminders(SETUP);

    await pressButton("Turn these off");
    await waitForSynchronization();

    expect(screen.queryByText(expectedTitle)).toBeNull();
  });
});
