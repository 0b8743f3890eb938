import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ScreenLayout } from "@/components/ScreenLayout";
import { useActiveLocation } from "@/features/locations/hooks/useLocations";
import type { Location } from "@/features/locations/Location";
import { CalendarPicker } from "@/features/planning/components/CalendarPicker";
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
  const rangeEndDate = route.params?.rangeEndDate;
  const title = rangeEndDate === undefined ? "Pick a date" : "Last day";

  function submitDate(pickedDate: CalendarDate): void {
    if (rangeEndDate === undefined) {
      selectDate(pickedDate);
      navigation.popTo("Tabs");
    } else {
      navigation.popTo("Tabs", { screen: "Week", params: { rangeEndDate: pickedDate } });
    }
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
      <CalendarPicker location={location} selectedDate={rangeEndDate ?? date} onSelectDate={submitDate} />
    </ScreenLayout>
  );
}
