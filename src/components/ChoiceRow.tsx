import { type ReactElement, useState } from "react";

import { type Choice, ChoiceDialog } from "./ChoiceDialog";
import type { IconName } from "./Icon";
import { ListRow } from "./ListRow";

type Props<Value> = {
  icon: IconName;
  label: string;
  description?: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
};

/** A row that shows the name of the current choice and opens a `ChoiceDialog`. */
export function ChoiceRow<Value>({ choices, value, onChange, ...rowProps }: Props<Value>): ReactElement {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const selectedChoice = choices.find((choice) => choice.value === value);
  return (
    <>
      <ListRow {...rowProps} value={selectedChoice?.name} onPress={() => setIsDialogOpen(true)} />
      {isDialogOpen && (
        <ChoiceDialog
          title={rowProps.label}
          choices={choices}
          selectedValue={value}
          onSelect={onChange}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
