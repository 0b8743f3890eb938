import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Card } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { useActiveLocation } from "@/features/locations/hooks/useLocations";

/** The entry in Settings to the active location's shooting hours and preferred winds. */
export function HuntingOptionsCard(): ReactElement | null {
  const navigation = useNavigation();
  const location = useActiveLocation();
  if (location === null) return null;
  return (
    <Card title="Hunting">
      <ListRow
        icon="compass-outline"
        label="Shooting hours and wind"
        description={location.name}
        onPress={() => navigation.navigate("HuntingOptions", { locationId: location.id })}
      />
    </Card>
  );
}
