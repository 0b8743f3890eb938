import type { ReactElement } from "react";

import { ListRow } from "@/components/ListRow";
import { useSelectedWidgetLocation } from "@/features/widget/hooks/useWidgetLocation";

import { ACTIVE_LOCATION_OPTION } from "./WidgetLocationCard";

export function WidgetRow({ onPress }: { onPress(): void }): ReactElement {
  const { name } = useSelectedWidgetLocation() ?? ACTIVE_LOCATION_OPTION;
  return <ListRow icon="grid-outline" label="Widget" value={name} onPress={onPress} />;
}
