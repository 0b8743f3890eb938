import { type ReactElement, useState } from "react";

import { SectionLabel } from "@/components/SectionLabel";
import { SegmentedControl } from "@/components/SegmentedControl";
import { getDateParts, MAX_DATE, MIN_DATE } from "@/utils/calendarDate";

const MIN_YEAR = getDateParts(MIN_DATE).year;
const YEARS = Array.from({ length: getDateParts(MAX_DATE).year - MIN_YEAR + 1 }, (_, offset) => MIN_YEAR + offset);
const DECADE_OPTIONS = YEARS.filter((year) => year === getDecade(year)).map((value) => ({ value, label: `${value}s` }));

function getDecade(year: number): number {
  return year - (year % 10);
}

type Props = { year: number; onSelectYear(year: number): void };

export function YearPicker({ year, onSelectYear }: Props): ReactElement {
  const [decade, setDecade] = useState(getDecade(year));
  const yearOptions = YEARS.filter((value) => getDecade(value) === decade).map((value) => ({
    value,
    label: String(value),
  }));
  return (
    <>
      <SectionLabel>Year</SectionLabel>
      <SegmentedControl label="Year" options={yearOptions} value={year} onChange={onSelectYear} minSegmentWidth="17%" />
      <SectionLabel>Decade</SectionLabel>
      <SegmentedControl
        label="Decade"
        options={DECADE_OPTIONS}
        value={decade}
        onChange={(nextDecade) => setDecade(nextDecade)}
        minSegmentWidth="22%"
      />
    </>
  );
}
