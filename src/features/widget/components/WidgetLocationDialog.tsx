import { type ReactElement, useState } from "react";
import { FlatList, StyleSheet, useWindowDimensions } from "react-native";

import { AppDialog } from "@/components/AppDialog";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Icon } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { TextField } from "@/components/TextField";
import { filterLocations } from "@/features/locations/filterLocations";
import { formatCoordinates } from "@/features/locations/formatCoordinates";
import { usePinnedLocation } from "@/features/widget/hooks/useWidgetLocation";
import { useSavedLocations } from "@/state/LocationsProvider";
import { useSetting, useUpdateSettings } from "@/state/SettingsProvider";
import { SPACING } from "@/theme/metrics";

export const ACTIVE_LOCATION_LABEL = "Active place";

const MIN_SEARCHABLE_LOCATION_COUNT = 8;
const LIST_HEIGHT_FRACTION = 0.42;
const LIST_HEIGHT_FRACTION_WITH_KEYBOARD = 0.2;

type Props = { onDismiss(): void };

export function WidgetLocationDialog({ onDismiss }: Props): ReactElement {
  const locations = useSavedLocations();
  const pinnedLocationId = usePinnedLocation()?.id ?? null;
  const coordFormat = useSetting("coordFormat");
  const updateSettings = useUpdateSettings();
  const [query, setQuery] = useState("");
  const [isSearchFocused, setIsSearchFocused] = useState(false);
  const heightFraction = isSearchFocused ? LIST_HEIGHT_FRACTION_WITH_KEYBOARD : LIST_HEIGHT_FRACTION;
  const maxHeight = useWindowDimensions().height * heightFraction;

  function renderOption(widgetLocationId: string | null, label: string, description: string): ReactElement {
    const isChecked = widgetLocationId === pinnedLocationId;
    return (
      <ListRow
        role="radio"
        aria-checked={isChecked}
        label={label}
        description={description}
        accessory={<Icon name={isChecked ? "radio-button-on" : "radio-button-off"} size={24} />}
        onPress={() => {
          updateSettings({ widgetLocationId });
          onDismiss();
        }}
      />
    );
  }

  return (
    <AppDialog
      title="Widget place"
      onDismiss={onDismiss}
      actions={<Button variant="text" label="Cancel" onPress={onDismiss} />}
    >
      {locations.length >= MIN_SEARCHABLE_LOCATION_COUNT && (
        <TextField
          label="Search places"
          value={query}
          onChangeText={setQuery}
          onFocus={() => setIsSearchFocused(true)}
          onBlur={() => setIsSearchFocused(false)}
          autoCorrect={false}
          returnKeyType="search"
        />
      )}
      <FlatList
        role="radiogroup"
        data={filterLocations(locations, query)}
        renderItem={({ item }) => renderOption(item.id, item.name, formatCoordinates(item, coordFormat))}
        ListHeaderComponent={
          query === "" ? renderOption(null, ACTIVE_LOCATION_LABEL, "Follows the place you’re viewing") : null
        }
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
