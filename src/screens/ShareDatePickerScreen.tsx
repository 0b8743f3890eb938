import type { ReactElement } from "react";

import { ScreenHeader } from "@/components/ScreenHeader";
import { ScreenLayout } from "@/components/ScreenLayout";
import { useActiveLocation } from "@/features/locations/hooks/useLocations";
import { CalendarPicker } from "@/features/planning/components/CalendarPicker";
import { getInitialPickerDate, RANGE_BOUND_LABELS } from "@/features/planning/dateRanges";
import type { CalendarDate } from "@/utils/calendarDate";

import type { StackScreenProps } from "./routes";

export function ShareDatePickerScreen({ navigation, route }: StackScreenProps<"ShareDatePicker">): ReactElement | null {
  const location = useActiveLocation();
  const { date, customRange, bound } = route.params;

  function submitDate(pickedDate: CalendarDate): void {
    navigation.popTo("Share", { scope: "custom", date, customRange: { ...customRange, [bound]: pickedDate } });
  }

  if (location === null) return null;
  const title = RANGE_BOUND_LABELS[bound];
  return (
    <ScreenLayout header={<ScreenHeader overline={location.name} title={title} onBack={navigation.goBack} />}>
      <CalendarPicker
        location={location}
        selectedDate={getInitialPickerDate(customRange, bound)}
        onSelectDate={submitDate}
      />
    </ScreenLayout>
  );
}
