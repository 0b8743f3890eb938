import { type ReactElement, useState } from "react";
import { FlatList, StyleSheet, useWindowDimensions } from "react-native";

import { AppDialog } from "@/components/AppDialog";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { FilterField } from "@/components/FilterField";
import { Icon } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { formatCoordinates } from "@/features/coordinates/formatCoordinates";
import { filterLocations, MIN_FILTERABLE_COUNT } from "@/features/locations/filterLocations";
import { useSavedLocations } from "@/features/locations/hooks/useLocations";
import { useSetting } from "@/features/settings/hooks/useSettings";
import { SPACING } from "@/theme/metrics";

const LIST_HEIGHT_FRACTION = 0.42;
const LIST_HEIGHT_FRACTION_WITH_KEYBOARD = 0.2;

type LocationOption = { locationId: string | null; label: string; description: string };

type Props = {
  title: string;
  /** An option that precedes the saved locations. */
  firstOption: LocationOption | null;
  selectedLocationId: string | null;
  onSelect(locationId: string | null): void;
  onDismiss(): void;
};

export function LocationPickerDialog(props: Props): ReactElement {
  const { title, firstOption, selectedLocationId, onSelect, onDismiss } = props;
  const locations = useSavedLocations();
  const coordFormat = useSetting("coordFormat");
  const [query, setQuery] = useState("");
  const [isSearchFocused, setIsSearchFocused] = useState(false);
  const heightFraction = isSearchFocused ? LIST_HEIGHT_FRACTION_WITH_KEYBOARD : LIST_HEIGHT_FRACTION;
  const maxHeight = useWindowDimensions().height * heightFraction;

  function renderOption({ locationId, label, description }: LocationOption): ReactElement {
    const isChecked = locationId === selectedLocationId;
    return (
      <ListRow
        role="radio"
        aria-checked={isChecked}
        label={label}
        description={description}
        accessory={<Icon name={isChecked ? "radio-button-on" : "radio-button-off"} size={24} />}
        onPress={() => {
          onSelect(locationId);
          onDismiss();
        }}
      />
    );
  }

  return (
    <AppDialog
      title={title}
      onDismiss={onDismiss}
      actions={<Button variant="text" label="Cancel" onPress={onDismiss} />}
    >
      {locations.length >= MIN_FILTERABLE_COUNT && (
        <FilterField value={query} onChange={setQuery} onFocusChange={setIsSearchFocused} />
      )}
      <FlatList
        role="radiogroup"
        data={filterLocations(locations, query)}
        renderItem={({ item }) =>
          renderOption({ locationId: item.id, label: item.name, description: formatCoordinates(item, coordFormat) })
        }
        ListHeaderComponent={query === "" && firstOption !== null ? renderOption(firstOption) : null}
        ListEmptyComponent={query === "" ? null : <AppText color="textSecondary">No match. Try another name.</AppText>}
        keyboardShouldPersistTaps="handled"
        style={{ maxHeight }}
        contentContainerStyle={styles.options}
      />
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.sm },
});
