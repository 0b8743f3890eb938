import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { useReminderLocation, useReminderOptions, useReminderScheduler } from "@/features/reminders/hooks/useReminders";
import { SHOOTING_KINDS, TIDE_KINDS } from "@/features/reminders/reminderKinds";
import { useStoreValue } from "@/hooks/useStoreValue";

const LOCATION_FEATURES = [
  { kinds: SHOOTING_KINDS, title: "Shooting hours reminders have stopped", missingText: "shooting hours" },
  { kinds: TIDE_KINDS, title: "Tide reminders have stopped", missingText: "tide station" },
];

/** Reports each chosen kind that the reminders' location lacks. It reads the scheduler, so it loads no tide data. */
export function UnavailableKindsNotice(): ReactElement[] {
  const navigation = useNavigation();
  const location = useReminderLocation();
  const [options, updateOptions] = useReminderOptions();
  const status = useStoreValue(useReminderScheduler(), (state) => state);
  if (location === null || status.state !== "scheduled") return [];

  const stoppedKinds = status.unavailableKinds.filter((kind) => options.kinds.includes(kind));
  const missingFeatures = LOCATION_FEATURES.filter(({ kinds }) => kinds.some((kind) => stoppedKinds.includes(kind)));
  return missingFeatures.map(({ kinds, title, missingText }) => (
    <Notice
      key={title}
      isError
      icon="notifications-off-outline"
      title={title}
      message={`${location.name} has no ${missingText}.`}
    >
      <Button
        variant="secondary"
        label={`Set ${missingText}`}
        onPress={() => navigation.navigate("LocationOptions", { locationId: location.id })}
      />
      <Button
        variant="text"
        label="Turn these off"
        onPress={() => updateOptions({ kinds: options.kinds.filter((kind) => !kinds.includes(kind)) })}
      />
    </Notice>
  ));
}
