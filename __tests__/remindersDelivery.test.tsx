import { act, screen } from "@testing-library/react-native";

import { buildDayLink } from "@/utils/dayLink";
import { MINUTE_MS } from "@/utils/durations";
import { ANNECY, RIVER } from "@dev/sampleData";
import { advanceTime, launchApp, restartApp, resumeApp } from "@tests/support/launchApp";
import { getDayHeader } from "@tests/support/locationActions";
import {
  chooseOption,
  launchWithReminders,
  listPendingReminders,
  openReminders,
  toggleReminders,
} from "@tests/support/reminderActions";
import { pressButton, pressControl } from "@tests/support/userActions";

describe("rescheduling", () => {
  test("a restart leaves the same reminders", async () => {
    const services = await launchApp({ locations: [RIVER] });
    await toggleReminders();
    await pressControl("checkbox", "Minors");
    const expectedReminders = await listPendingReminders(services);

    await restartApp(services);

    expect(await listPendingReminders(services)).toEqual(expectedReminders);
  });

  test("a resume plans from the new time", async () => {
    const services = await launchWithReminders();

    await resumeApp(services, "2027-11-28T06:00:00-08:00");

    expect((await listPendingReminders(services))[0].body).toMatch(/Nov 28$/);
    expect((await listPendingReminders(services)).at(-1).body).toMatch(/Jan/);
  });

  test("follows a change of the location's zone", async () => {
    const services = await launchWithReminders({
      locations: [{ ...RIVER, needsTimeZoneRefresh: true }],
      prepare: ({ connectivity }) => connectivity.setState(false),
    });

    services.localization.timeZone = "America/Denver";
    await resumeApp(services);

    expect((await listPendingReminders(services))[0].title).toBe("Major 2:41–4:41 PM MDT");
  });

  test("keeps a reminder that is due but not yet delivered", async () => {
    const services = await launchWithReminders();
    const [dueReminder] = await listPendingReminders(services);

    await resumeApp(services, dueReminder.triggerMs + 40 * MINUTE_MS);

    expect((await listPendingReminders(services))[0]).toEqual(dueReminder);
    expect(services.reportedErrors).toEqual([]);
  });

  test("does not repeat a delivered reminder", async () => {
    const services = await launchWithReminders();
    const [{ id, triggerMs }] = await listPendingReminders(services);
    services.notifications.pendingNotifications.delete(id);

    await resumeApp(services, triggerMs + MINUTE_MS);

    expect(await services.notifications.listPendingIds()).not.toContain(id);
  });

  test("keeps a reminder whose new lead time has already passed", async () => {
    const services = await launchWithReminders({ now: "2027-10-17T13:00:00-07:00" });
    const [nextReminder] = await listPendingReminders(services);

    await openReminders();
    await chooseOption("How long before", "120 minutes");

    expect((await listPendingReminders(services))[0]).toEqual(nextReminder);
  });

  test("keeps the reminders when storage fails to load", async () => {
    const services = await launchWithReminders();
    const expectedReminders = await listPendingReminders(services);

    services.storage.failsReads = true;
    await restartApp(services);

    expect(await listPendingReminders(services)).toEqual(expectedReminders);
  });
});

describe("a scheduling failure", () => {
  const FAILING_SETUP = { prepare: ({ notifications }) => (notifications.behavior = "schedulingError") };

  test("is shown outside Settings", async () => {
    await launchWithReminders(FAILING_SETUP);

    expect(screen.getByText(/Couldn’t update your reminders/)).toBeOnTheScreen();
  });

  test("can be retried in Settings", async () => {
    const { notifications } = await launchWithReminders(FAILING_SETUP);
    await openReminders();

    notifications.behavior = "normal";
    await pressButton("Retry");

    expect(screen.getByText(/^Set through/)).toBeOnTheScreen();
  });
});

describe("a tap", () => {
  const ANNECY_URL = buildDayLink({ locationId: ANNECY.id, date: "2027-10-19" });

  function expectLinkedDayView() {
    expect(screen.getByLabelText("Day tab")).toBeSelected();
    expect(getDayHeader()).toHaveAccessibleName(/Annecy/);
    expect(screen.getByText("Tue, Oct 19, 2027")).toBeOnTheScreen();
  }

  test("opens the reminder's date and location on a warm start", async () => {
    const services = await launchWithReminders({ settings: { reminderLocationId: ANNECY.id } });
    const { url } = (await listPendingReminders(services)).find(({ body }) => body.endsWith("Oct 19"));
    await openReminders();

    act(() => services.notifications.emitTap(url));
    await advanceTime();

    expectLinkedDayView();
  });

  test("opens the reminder's date and location on a cold start", async () => {
    await launchWithReminders({ prepare: ({ notifications }) => notifications.emitTap(ANNECY_URL) });

    expectLinkedDayView();
  });

  test("takes precedence over the initial URL of a restored activity", async () => {
    await launchWithReminders({
      prepare({ notifications, links }) {
        links.initialUrl = buildDayLink({ locationId: RIVER.id });
        notifications.emitTap(ANNECY_URL);
      },
    });

    expectLinkedDayView();
  });
});
