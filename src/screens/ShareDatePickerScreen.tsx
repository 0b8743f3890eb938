import type { ReactElement } from "react";

import { ScreenHeader } from "@/components/ScreenHeader";
import { ScreenLayout } from "@/components/ScreenLayout";
import { useActiveLocation } from "@/features/locations/hooks/useLocations";
import { CalendarPicker } from "@/features/planning/components/CalendarPicker";
import type { CalendarDate } from "@/utils/calendarDate";

import type { StackScreenProps } from "./routes";

export function ShareDatePickerScreen({ navigation, route }: StackScreenProps<"ShareDatePicker">): ReactElement | null {
  const location = useActiveLocation();
  const { date, customRange, bound } = route.params;
  const isReversed = customRange.endDate < customRange.startDate;

  function submitDate(pickedDate: CalendarDate): void {
    navigation.popTo("Share", { scope: "custom", date, customRange: { ...customRange, [bound]: pickedDate } });
  }

  if (location === null) return null;
  const title = bound === "startDate" ? "First day" : "Last day";
  return (
    <ScreenLayout header={<ScreenHeader overline={location.name} title={title} onBack={navigation.goBack} />}>
      <CalendarPicker
        location={location}
        selectedDate={isReversed ? customRange.startDate : customRange[bound]}
        onSelectDate={submitDate}
      />
    </ScreenLayout>
  );
}
