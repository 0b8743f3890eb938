import type { ReminderKind } from "@/features/settings/ReminderOptions";
import type { Services } from "@/services/Services";
import { createStore, type ReadableStore } from "@/utils/createStore";
import { createTaskQueue } from "@/utils/createTaskQueue";
import { SECOND_MS } from "@/utils/durations";

import type { ReminderRequest } from "./listReminderEvents";
import { planReminders, type Reminder } from "./planReminders";
import { isKindAvailable } from "./reminderKinds";

/** If a trigger passes while its call is in flight, iOS rejects the call and Android deletes the pending notification. */
const MIN_TRIGGER_DELAY_MS = 2 * SECOND_MS;

type ReminderStatus =
  | { state: "idle" }
  | { state: "scheduled"; reminders: Reminder[]; unavailableKinds: ReminderKind[] }
  | { state: "permissionMissing"; canPrompt: boolean }
  | { state: "failed" };

export type ReminderScheduler = ReadableStore<ReminderStatus> & {
  /** Makes the pending notifications match `request`, or cancels them all for null. */
  synchronizeReminders(request: ReminderRequest | null): Promise<void>;
  /** Prompts for the permission if that is possible and necessary, then applies the latest request. */
  activateReminders(): Promise<void>;
};

/** Runs one operation at a time. A failure sets the `failed` state and is logged; no promise rejects. */
export function createReminderScheduler({
  notifications,
  clock,
  reportError,
}: Pick<Services, "notifications" | "clock" | "reportError">): ReminderScheduler {
  const { getState, setState, subscribe } = createStore<ReminderStatus>({ state: "idle" });
  const queue = createTaskQueue();
  let latestRequest: ReminderRequest | null = null;

  async function cancelAllExcept(reminders: Reminder[]): Promise<void> {
    const plannedIds = new Set(reminders.map(({ id }) => id));
    for (const id of await notifications.listPendingIds()) {
      if (!plannedIds.has(id)) await notifications.cancelNotification(id);
    }
  }

  async function applyRequest(request: ReminderRequest | null): Promise<ReminderStatus> {
    if (request === null) {
      await cancelAllExcept([]);
      return { state: "idle" };
    }
    const permission = await notifications.getPermission();
    const reminders = planReminders(request, clock.getNowMs());
    await cancelAllExcept(reminders);
    if (permission !== "granted") return { state: "permissionMissing", canPrompt: permission === "requestable" };

    // A due reminder is left as it is: delivered, or still pending. Every other one is scheduled even if it is listed
    // as pending, because a force stop on Android removes the alarms and keeps that list.
    for (const reminder of reminders) {
      const isDue = reminder.triggerMs < clock.getNowMs() + MIN_TRIGGER_DELAY_MS;
      if (!isDue) await notifications.scheduleNotification(reminder);
    }
    const unavailableKinds = request.options.kinds.filter((kind) => !isKindAvailable(kind, request.location));
    return { state: "scheduled", reminders, unavailableKinds };
  }

  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    return queue.enqueue(operation).catch((error: unknown) => {
      setState({ state: "failed" });
      reportError(error);
    });
  }

  return {
    getState,
    subscribe,
    synchronizeReminders(request) {
      latestRequest = request;
      return enqueueOperation(async () => {
        const isSuperseded = request !== latestRequest;
        if (!isSuperseded) setState(await applyRequest(request));
      });
    },
    activateReminders() {
      return enqueueOperation(async () => {
        await notifications.requestPermission();
        setState(await applyRequest(latestRequest));
      });
    },
  };
}
