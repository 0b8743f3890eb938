import { type ReactElement, useState } from "react";

import { ChoiceDialog } from "@/components/ChoiceDialog";
import { ListRow } from "@/components/ListRow";
import { RowCard } from "@/components/RowCard";
import { getTimeZoneChoice, listTimeZoneChoices } from "@/features/locationEditor/listTimeZoneChoices";
import { useDeviceTimeZone } from "@/hooks/useClock";

/** `undefined` is the automatic zone. */
type Props = { chosenTimeZone: string | undefined; onChange(chosenTimeZone: string | undefined): void };

export function TimeZoneRow({ chosenTimeZone, onChange }: Props): ReactElement {
  const deviceTimeZone = useDeviceTimeZone();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <RowCard>
        <ListRow
          icon="time-outline"
          label="Time zone"
          value={getTimeZoneChoice(chosenTimeZone).name}
          onPress={() => setIsDialogOpen(true)}
        />
      </RowCard>
      {isDialogOpen && (
        <ChoiceDialog
          title="Time zone"
          choices={listTimeZoneChoices(chosenTimeZone, deviceTimeZone)}
          selectedValue={chosenTimeZone}
          onSelect={onChange}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
