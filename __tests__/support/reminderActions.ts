import { launchApp } from "./launchApp";
import { openTab, pressControl } from "./userActions";
import { ANNECY, RIVER } from "../../dev/sampleData";

/** Launches the app with the permission granted and reminders enabled for `RIVER`. */
export function launchWithReminders({ settings, prepare, ...options } = {}) {
  return launchApp({
    locations: [RIVER, ANNECY],
    settings: { remindersEnabled: true, reminderLocationId: RIVER.id, ...settings },
    prepare(services) {
      services.notifications.permission = "granted";
      prepare?.(services);
    },
    ...options,
  });
}

export async function toggleReminders() {
  await openTab("Settings");
  await pressControl("switch", "Reminders");
}

export function listPendingReminders({ notifications }) {
  return [...notifications.pendingNotifications.values()].sort((first, second) => first.triggerMs - second.triggerMs);
}
