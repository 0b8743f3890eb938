import { type ReactElement, useState } from "react";

import { ChoiceDialog } from "@/components/ChoiceDialog";
import { DateControl } from "@/components/DateControl";
import { FORECAST_DAY_COUNT } from "@/features/weather/clients/createOpenMeteoClient";
import { addDays, type CalendarDate, createDateRange, listDates } from "@/utils/calendarDate";
import { formatDate } from "@/utils/formatDate";

type Props = { date: CalendarDate; today: CalendarDate; onSelectDate(date: CalendarDate): void };

/** Steps through the dates of the forecast, or lists them. */
export function ForecastDateControl({ date, today, onSelectDate }: Props): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const range = createDateRange(today, FORECAST_DAY_COUNT);
  return (
    <>
      <DateControl
        label={formatDate(date, "full")}
        stepUnit="day"
        hasPrevious={date > range.startDate}
        hasNext={date < range.endDate}
        isToday={date === today}
        onStep={(direction) => onSelectDate(addDays(date, direction))}
        onOpenPicker={() => setIsPickerOpen(true)}
        onSelectToday={() => onSelectDate(today)}
      />
      {isPickerOpen && (
        <ChoiceDialog
          title="Forecast for"
          choices={listDates(range).map((value) => ({ value, name: formatDate(value, "weekdayMonthDay") }))}
          selectedValue={date}
          onSelect={onSelectDate}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
