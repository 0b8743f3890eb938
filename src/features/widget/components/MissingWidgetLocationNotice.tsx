import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { useSetting, useUpdateSettings } from "@/features/settings/hooks/useSettings";
import { useSelectedWidgetLocation } from "@/features/widget/hooks/useWidgetLocation";

/** The Widget screen omits `onOpenWidget`. */
type Props = { onOpenWidget?(): void };

export function MissingWidgetLocationNotice({ onOpenWidget }: Props): ReactElement | null {
  const locationId = useSetting("widgetLocationId");
  const location = useSelectedWidgetLocation();
  const updateSettings = useUpdateSettings();
  if (locationId === null || location !== null) return null;
  return (
    <Notice
      isError
      icon="alert-circle-outline"
      title="Couldn’t read the widget’s place"
      message="The widget follows the place you’re viewing until you choose another."
    >
      {onOpenWidget !== undefined && <Button variant="secondary" label="Set up widget" onPress={onOpenWidget} />}
      <Button variant="text" label="Keep it that way" onPress={() => updateSettings({ widgetLocationId: null })} />
    </Notice>
  );
}
