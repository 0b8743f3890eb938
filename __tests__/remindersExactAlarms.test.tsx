import { screen } from "@testing-library/react-native";

import { RIVER } from "@dev/sampleData";
import { launchApp, resumeApp, waitForSynchronization } from "@tests/support/launchApp";
import { listPendingReminders, toggleReminders } from "@tests/support/reminderActions";
import { pressButton } from "@tests/support/userActions";

const DIALOG_TITLE = "Get reminders on time";
const NOTICE_TITLE = "Reminders may arrive late";

async function enableWithoutExactAlarms(prepare) {
  const services = await launchApp({ locations: [RIVER] });
  services.exactAlarms.isGranted = false;
  prepare?.(services);
  await toggleReminders();
  return services;
}

test("turning reminders on renders the explanation before it opens the system page", async () => {
  const { exactAlarms } = await enableWithoutExactAlarms();

  expect(screen.getByText(DIALOG_TITLE)).toBeOnTheScreen();
  expect(exactAlarms.openSettingsCount).toBe(0);
});

test.each([
  ["the permission is granted", ({ exactAlarms }) => (exactAlarms.isGranted = true)],
  ["the platform has no such permission", (services) => (services.exactAlarms = null)],
  ["notifications are denied", ({ notifications }) => (notifications.behavior = "permissionDenied")],
])("renders no dialog when %s", async (_condition, prepare) => {
  await enableWithoutExactAlarms(prepare);

  expect(screen.queryByText(DIALOG_TITLE)).toBeNull();
});

test("Continue opens the system page", async () => {
  const { exactAlarms } = await enableWithoutExactAlarms();

  await pressButton("Continue");

  expect(exactAlarms.openSettingsCount).toBe(1);
});

describe("after a refusal", () => {
  test("the reminders stay scheduled", async () => {
    const services = await enableWithoutExactAlarms();

    await pressButton("Not now");

    expect((await listPendingReminders(services))[0].title).toBe("Major 1:41–3:41 PM PDT");
  });

  test("a notice is rendered", async () => {
    await enableWithoutExactAlarms();

    await pressButton("Not now");

    expect(screen.getByText(NOTICE_TITLE)).toBeOnTheScreen();
  });
});

describe("after a grant on the system page", () => {
  async function grantPermission(services) {
    await pressButton("Continue");
    services.exactAlarms.isGranted = true;
    await resumeApp(services);
    await waitForSynchronization();
  }

  // ExpoSchedulingDelegate.kt chooses between an exact and an inexact alarm when a notification is scheduled.
  test("every pending reminder is scheduled again", async () => {
    const services = await enableWithoutExactAlarms();
    const scheduleSpy = jest.spyOn(services.notifications, "scheduleNotification");

    await grantPermission(services);

    expect(scheduleSpy.mock.calls.flat()).toEqual(await listPendingReminders(services));
  });

  test("the notice is removed", async () => {
    await grantPermission(await enableWithoutExactAlarms());

    expect(screen.queryByText(NOTICE_TITLE)).toBeNull();
  });
});
