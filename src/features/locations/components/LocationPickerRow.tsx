import { type ComponentProps, type ReactElement, useState } from "react";

import { ListRow } from "@/components/ListRow";

import { LocationPickerDialog } from "./LocationPickerDialog";

type Props = Omit<ComponentProps<typeof LocationPickerDialog>, "onDismiss"> & { description: string };

export function LocationPickerRow({ description, ...dialogProps }: Props): ReactElement {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="location-outline"
        label={dialogProps.title}
        description={description}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && <LocationPickerDialog {...dialogProps} onDismiss={() => setIsDialogOpen(false)} />}
    </>
  );
}
