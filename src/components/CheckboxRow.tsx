import type { ReactElement } from "react";

import { Icon } from "./Icon";
import { ListRow } from "./ListRow";

type Props = { label: string; description: string; isChecked: boolean; onPress(): void };

export function CheckboxRow({ isChecked, ...rowProps }: Props): ReactElement {
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      accessory={<Icon name={isChecked ? "checkbox" : "square-outline"} size={24} />}
      {...rowProps}
    />
  );
}
