import { type ReactElement, useState } from "react";

import { Button } from "@/components/Button";
import { ErrorText } from "@/components/ErrorText";
import { useLocationStore } from "@/features/locations/hooks/useLocations";
import { convertToLocation, type ImportPlan } from "@/features/waypoints/planImport";
import type { Waypoint } from "@/features/waypoints/Waypoint";
import { useExclusiveAction } from "@/hooks/useExclusiveAction";
import { useServices } from "@/hooks/useServices";
import { useSnackbar } from "@/hooks/useSnackbar";
import { formatCount } from "@/utils/formatCount";

type Props = { plan: ImportPlan; selectedWaypoints: ReadonlySet<Waypoint>; onSaved(): void; onDismiss(): void };

export function ImportFooter({ plan, selectedWaypoints, onSaved, onDismiss }: Props): ReactElement {
  const { reportError } = useServices();
  const { showMessage } = useSnackbar();
  const store = useLocationStore();
  const [hasFailed, setHasFailed] = useState(false);
  const countText = formatCount(selectedWaypoints.size, "place");

  const { isRunning, runAction: saveLocations } = useExclusiveAction(async () => {
    setHasFailed(false);
    try {
      const waypoints = plan.newWaypoints.filter((waypoint) => selectedWaypoints.has(waypoint));
      await store.addLocations(waypoints.map(convertToLocation));
      showMessage(`Added ${countText}`);
      onSaved();
    } catch (error) {
      reportError(error);
      setHasFailed(true);
    }
  });

  const canAdd = plan.newWaypoints.length > 0 && plan.availableCount > 0;
  const hasSelection = selectedWaypoints.size > 0;
  if (!canAdd) return <Button variant="secondary" label="Close" onPress={onDismiss} />;
  return (
    <>
      {hasFailed && <ErrorText>Couldn’t save, so nothing was added. Free up some space and try again.</ErrorText>}
      <Button
        label={hasSelection ? `Add ${countText}` : "Select places to add"}
        disabled={isRunning || !hasSelection}
        onPress={saveLocations}
      />
    </>
  );
}
