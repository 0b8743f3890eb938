import { type ReactElement, useState } from "react";

import { type Choice, ChoiceDialog } from "@/components/ChoiceDialog";
import { ErrorText } from "@/components/ErrorText";
import { ListRow } from "@/components/ListRow";
import { RangeBoundRows } from "@/features/planning/components/RangeBoundRows";
import { getRangeErrorCode, MAX_SEARCH_DAY_COUNT, RANGE_ERROR_MESSAGES } from "@/features/planning/dateRanges";
import { SHARE_SCOPES, type ShareScope } from "@/features/sharing/ShareSelection";
import type { DateRange } from "@/utils/calendarDate";
import { formatDateRange } from "@/utils/formatDate";

const SCOPE_NAMES: Record<ShareScope, string> = {
  day: "Day",
  week: "Week",
  month: "Month",
  bestDays: "Best days",
  custom: "Custom",
};

type Props = {
  scope: ShareScope;
  rangesByScope: Record<ShareScope, DateRange>;
  onSelectScope(scope: ShareScope): void;
  onPickBound(bound: keyof DateRange): void;
};

export function ShareDatesRows({ scope, rangesByScope, onSelectScope, onPickBound }: Props): ReactElement {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const range = rangesByScope[scope];
  const errorCode = getRangeErrorCode(range);
  const showsScopeName = scope === "bestDays" || scope === "custom";

  function createChoice(value: ShareScope): Choice<ShareScope> {
    const name = SCOPE_NAMES[value];
    if (value === "custom") return { value, name, description: `Any season, up to ${MAX_SEARCH_DAY_COUNT} days` };
    const isValid = getRangeErrorCode(rangesByScope[value]) === null;
    return { value, name, description: isValid ? formatDateRange(rangesByScope[value]) : undefined };
  }

  return (
    <>
      <ListRow
        label="Dates"
        description={showsScopeName ? SCOPE_NAMES[scope] : formatDateRange(range)}
        onPress={() => setIsDialogOpen(true)}
      />
      {scope === "custom" && <RangeBoundRows range={range} onPickBound={onPickBound} />}
      {errorCode !== null && <ErrorText>{RANGE_ERROR_MESSAGES[errorCode]}</ErrorText>}
      {isDialogOpen && (
        <ChoiceDialog
          title="Dates"
          choices={SHARE_SCOPES.map(createChoice)}
          selectedValue={scope}
          onSelect={onSelectScope}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
