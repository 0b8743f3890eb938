import { ANNECY, RIVER } from "@dev/sampleData";

import { launchApp, waitForSynchronization } from "./launchApp";
import { openTab, pressButton, pressControl } from "./userActions";

/** Launches the app with the permission granted and reminders enabled for `RIVER`. */
export async function launchWithReminders({ settings, prepare, ...options } = {}) {
  const services = await launchApp({
    locations: [RIVER, ANNECY],
    settings: { remindersEnabled: true, reminderLocationId: RIVER.id, ...settings },
    prepare(services) {
      services.notifications.permission = "granted";
      prepare?.(services);
    },
    ...options,
  });
  await waitForSynchronization();
  return services;
}

export async function openReminders() {
  await openTab("Settings");
  await pressButton(/^Reminders/);
}

export async function toggleReminders() {
  await openReminders();
  await pressControl("switch", "Reminders");
  await waitForSynchronization();
}

export async function listPendingReminders({ notifications }) {
  await waitForSynchronization();
  return [...notifications.pendingNotifications.values()].sort((first, second) => first.triggerMs - second.triggerMs);
}

export async function chooseOption(rowLabel, choiceName) {
  await pressButton(new RegExp(`^${rowLabel}`));
  await pressControl("radio", choiceName);
}
