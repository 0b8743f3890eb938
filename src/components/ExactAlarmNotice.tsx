import type { ReactElement } from "react";

import { useExactAlarmPermission } from "@/hooks/useExactAlarmPermission";

import { Button } from "./Button";
import { Notice } from "./Notice";

type Props = { title: string; message: string };

/** Offers the system page for exact alarms. It renders nothing while that permission is granted or unnecessary. */
export function ExactAlarmNotice({ title, message }: Props): ReactElement | null {
  const { isMissing, openSettings } = useExactAlarmPermission();
  if (!isMissing) return null;
  return (
    <Notice icon="alarm-outline" title={title} message={message}>
      <Button variant="secondary" label="Allow alarms" onPress={openSettings} />
    </Notice>
  );
}
