import { screen } from "@testing-library/react-native";

import { ANNECY, RIVER } from "@dev/sampleData";
import { restartApp, waitForSynchronization } from "@tests/support/launchApp";
import { launchWithReminders, listPendingReminders } from "@tests/support/reminderActions";
import { openTab, pressButton, pressControl } from "@tests/support/userActions";

const SETTINGS_KEY = "moonwake/settings";
const RIVER_KEY = `moonwake/locations/${RIVER.id}`;
const SETTINGS_NOTICE = "Couldn’t read some settings";

function truncateText(text) {
  return text.slice(0, -10);
}

function replaceFields(fields) {
  return (text) => JSON.stringify({ version: 1, data: { ...JSON.parse(text).data, ...fields } });
}

async function restartWithDamage(key, damageText, settings) {
  const services = await launchWithReminders({ settings });
  const previousReminders = await listPendingReminders(services);
  services.storage.entries.set(key, damageText(services.storage.entries.get(key)));
  await restartApp(services);
  await waitForSynchronization();
  return { services, previousReminders };
}

describe.each([
  ["truncated settings", SETTINGS_KEY, truncateText, SETTINGS_NOTICE],
  ["a damaged remindersEnabled", SETTINGS_KEY, replaceFields({ remindersEnabled: "yes" }), SETTINGS_NOTICE],
  ["a damaged reminderLocationId", SETTINGS_KEY, replaceFields({ reminderLocationId: 7 }), SETTINGS_NOTICE],
  ["damaged reminderOptions", SETTINGS_KEY, replaceFields({ reminderOptions: {} }), SETTINGS_NOTICE],
  ["settings of a newer version", SETTINGS_KEY, () => '{"version":99}', "Couldn’t open your settings"],
  ["a truncated record of the reminders' location", RIVER_KEY, truncateText, "Reminders need a place"],
])("with %s", (_description, key, damageText, expectedNotice) => {
  test("the Day view renders a notice", async () => {
    await restartWithDamage(key, damageText);

    expect(screen.getByText(expectedNotice)).toBeOnTheScreen();
  });

  test("the pending reminders stay, also after another setting changes and the app restarts", async () => {
    const { services, previousReminders } = await restartWithDamage(key, damageText);

    await openTab("Settings");
    await pressControl("radio", "Celsius");
    await restartApp(services);

    expect(await listPendingReminders(services)).toEqual(previousReminders);
  });
});

describe("with truncated settings", () => {
  test("Keep defaults cancels the reminders", async () => {
    const { services } = await restartWithDamage(SETTINGS_KEY, truncateText);

    await pressButton("Keep defaults");

    expect(await listPendingReminders(services)).toEqual([]);
  });

  test("Keep defaults removes the notice permanently", async () => {
    const { services } = await restartWithDamage(SETTINGS_KEY, truncateText);

    await pressButton("Keep defaults");
    await restartApp(services);

    expect(screen.queryByText(SETTINGS_NOTICE)).toBeNull();
  });

  test("turning reminders on resumes their scheduling", async () => {
    await restartWithDamage(SETTINGS_KEY, truncateText);

    await pressButton("Set up reminders");
    await pressControl("switch", "Reminders");
    await waitForSynchronization();

    expect(screen.getByText(/^Set through/)).toBeOnTheScreen();
  });
});

test("choosing a location replaces the reminders of an unreadable one", async () => {
  const { services } = await restartWithDamage(RIVER_KEY, truncateText);

  await pressButton("Set up reminders");
  await pressButton(/^Reminder place/);
  await pressControl("radio", /^Lac d’Annecy/);

  expect((await listPendingReminders(services)).filter(({ body }) => !body.startsWith(ANNECY.name))).toEqual([]);
});

describe("with a truncated record of the widget's location", () => {
  const ANNECY_KEY = `moonwake/locations/${ANNECY.id}`;
  const WIDGET_NOTICE = "Couldn’t read the widget’s place";

  test("the Day view renders a notice", async () => {
    await restartWithDamage(ANNECY_KEY, truncateText, { widgetLocationId: ANNECY.id });

    expect(screen.getByText(WIDGET_NOTICE)).toBeOnTheScreen();
  });

  test("accepting the active location removes the notice", async () => {
    await restartWithDamage(ANNECY_KEY, truncateText, { widgetLocationId: ANNECY.id });

    await pressButton("Keep it that way");

    expect(screen.queryByText(WIDGET_NOTICE)).toBeNull();
  });
});
