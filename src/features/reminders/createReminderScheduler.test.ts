import { DEFAULT_REMINDER_OPTIONS } from "@/features/settings/ReminderOptions";
import { createFakeNotifications } from "@dev/fakes/createFakeNotifications";
import { ANNECY, RIVER, SAMPLE_NOW, TROMSO } from "@dev/sampleData";

import { createReminderScheduler } from "./createReminderScheduler";
import { planReminders } from "./planReminders";

const NOW_MS = Date.parse(SAMPLE_NOW);

function createRequest(location) {
  return { location, options: DEFAULT_REMINDER_OPTIONS, clockFormat: "12", lengthUnit: "imperial" };
}

function setUpScheduler() {
  const clock = { getNowMs: () => NOW_MS };
  const notifications = Object.assign(createFakeNotifications(clock), { permission: "granted" });
  return { notifications, scheduler: createReminderScheduler({ notifications, clock, reportError: jest.fn() }) };
}

async function waitUntilFirstIsScheduled(notifications) {
  const { scheduleNotification } = notifications;
  await new Promise((resolve) => {
    notifications.scheduleNotification = (notification) => scheduleNotification(notification).then(resolve);
  });
}

test("requests that arrive during scheduling leave only the last plan", async () => {
  const { notifications, scheduler } = setUpScheduler();
  void scheduler.synchronizeReminders(createRequest(RIVER));
  await waitUntilFirstIsScheduled(notifications);

  void scheduler.synchronizeReminders(createRequest(TROMSO));
  await scheduler.synchronizeReminders(createRequest(ANNECY));

  expect([...notifications.pendingNotifications.values()]).toEqual(planReminders(createRequest(ANNECY), NOW_MS));
});

test("a null request that arrives during scheduling leaves nothing pending", async () => {
  const { notifications, scheduler } = setUpScheduler();
  const firstSynchronization = scheduler.synchronizeReminders(createRequest(RIVER));
  await waitUntilFirstIsScheduled(notifications);

  await Promise.all([firstSynchronization, scheduler.synchronizeReminders(null)]);

  expect(await notifications.listPendingIds()).toEqual([]);
});

test("cancels the previous location's reminders even without the permission", async () => {
  const { notifications, scheduler } = setUpScheduler();
  await scheduler.synchronizeReminders(createRequest(RIVER));

  notifications.permission = "blocked";
  await scheduler.synchronizeReminders(createRequest(ANNECY));

  expect(await notifications.listPendingIds()).toEqual([]);
});
