import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ScreenLayout } from "@/components/ScreenLayout";
import { useActiveLocation } from "@/features/locations/hooks/useLocations";
import type { Location } from "@/features/locations/Location";
import { CalendarPicker } from "@/features/planning/components/CalendarPicker";
import { getInitialPickerDate, RANGE_BOUND_LABELS } from "@/features/planning/dateRanges";
import { useBestDaysSearch } from "@/features/planning/hooks/useBestDaysSearch";
import { useSelectedDate } from "@/features/selectedDate/hooks/useSelectedDate";
import type { CalendarDate } from "@/utils/calendarDate";

import type { StackScreenProps } from "./routes";

type Props = StackScreenProps<"DatePicker">;

export function DatePickerScreen(props: Props): ReactElement | null {
  const location = useActiveLocation();
  return location && <DatePickerContent {...props} location={location} />;
}

function DatePickerContent({ navigation, route, location }: Props & { location: Location }): ReactElement {
  const { date, today, selectDate } = useSelectedDate(location.timeZone);
  const search = useBestDaysSearch(location.timeZone);
  const searchBound = route.params?.searchBound;
  const title = searchBound === undefined ? "Pick a date" : RANGE_BOUND_LABELS[searchBound];
  const initialDate = searchBound === undefined ? date : getInitialPickerDate(search.query, searchBound);

  function submitDate(pickedDate: CalendarDate): void {
    if (searchBound === undefined) selectDate(pickedDate);
    else search.setBound(searchBound, pickedDate);
    navigation.popTo("Tabs");
  }

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          overline={location.name}
          title={title}
          onBack={navigation.goBack}
          actions={<Button variant="text" label="Today" onPress={() => submitDate(today)} />}
        />
      }
    >
      <CalendarPicker location={location} selectedDate={initialDate} onSelectDate={submitDate} />
    </ScreenLayout>
  );
}
