import type { ReactElement } from "react";

import { ScreenHeader } from "@/components/ScreenHeader";
import { ScreenLayout } from "@/components/ScreenLayout";
import { useWaypointSelection } from "@/features/waypoints/hooks/useWaypointSelection";
import type { ImportPlan } from "@/features/waypoints/planImport";

import { ImportFooter } from "./ImportFooter";
import { ImportPreviewList } from "./ImportPreviewList";

type Props = { plan: ImportPlan; onSaved(): void; onDismiss(): void };

/** Fills the screen. */
export function ImportPreview({ plan, onSaved, onDismiss }: Props): ReactElement {
  const selection = useWaypointSelection(plan);
  return (
    <ScreenLayout
      header={<ScreenHeader overline="Places" title="Review import" onBack={onDismiss} />}
      footer={
        <ImportFooter
          plan={plan}
          selectedWaypoints={selection.selectedWaypoints}
          onSaved={onSaved}
          onDismiss={onDismiss}
        />
      }
      isScrollable={false}
    >
      <ImportPreviewList plan={plan} selection={selection} />
    </ScreenLayout>
  );
}
