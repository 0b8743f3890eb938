import { type ReactElement, useState } from "react";
import { FlatList, StyleSheet, useWindowDimensions } from "react-native";

import { SPACING } from "@/theme/metrics";
import { filterByName, MIN_FILTERABLE_COUNT } from "@/utils/filterByName";

import { AppDialog } from "./AppDialog";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { FilterField } from "./FilterField";
import { Icon } from "./Icon";
import { ListRow } from "./ListRow";

const LIST_HEIGHT_FRACTION = 0.46;
const LIST_HEIGHT_FRACTION_WITH_KEYBOARD = 0.2;

/** The filter matches `name` and the undisplayed `keywords`. */
export type Choice<Value> = { value: Value; name: string; description?: string; keywords?: string };

type ListProps<Value> = { choices: readonly Choice<Value>[]; selectedValue: Value; onSelect(value: Value): void };
type Props<Value> = ListProps<Value> & { title: string; onDismiss(): void };

/** A radio list that closes on a selection. A long list has a filter field. */
export function ChoiceDialog<Value>({ title, onSelect, onDismiss, ...listProps }: Props<Value>): ReactElement {
  return (
    <AppDialog
      title={title}
      onDismiss={onDismiss}
      actions={<Button variant="text" label="Cancel" onPress={onDismiss} />}
    >
      <ChoiceList
        {...listProps}
        onSelect={(value) => {
          onSelect(value);
          onDismiss();
        }}
      />
    </AppDialog>
  );
}

/** Holds the query itself, because a value that passes through the dialog's portal arrives late and moves the cursor. */
function ChoiceList<Value>({ choices, selectedValue, onSelect }: ListProps<Value>): ReactElement {
  const [query, setQuery] = useState("");
  const [isFilterFocused, setIsFilterFocused] = useState(false);
  const heightFraction = isFilterFocused ? LIST_HEIGHT_FRACTION_WITH_KEYBOARD : LIST_HEIGHT_FRACTION;
  const maxHeight = useWindowDimensions().height * heightFraction;
  return (
    <>
      {choices.length >= MIN_FILTERABLE_COUNT && (
        <FilterField value={query} onChange={setQuery} onFocusChange={setIsFilterFocused} />
      )}
      <FlatList
        role="radiogroup"
        data={filterByName(choices, query)}
        renderItem={({ item: { value, name, description } }) => (
          <ListRow
            role="radio"
            aria-checked={value === selectedValue}
            label={name}
            description={description}
            accessory={<Icon name={value === selectedValue ? "radio-button-on" : "radio-button-off"} size={24} />}
            onPress={() => onSelect(value)}
          />
        )}
        ListEmptyComponent={query === "" ? null : <AppText color="textSecondary">No match. Try another name.</AppText>}
        keyboardShouldPersistTaps="handled"
        style={{ maxHeight }}
        contentContainerStyle={styles.choices}
      />
    </>
  );
}

const styles = StyleSheet.create({
  choices: { gap: SPACING.xs },
});
