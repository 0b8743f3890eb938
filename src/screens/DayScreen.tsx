import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Card } from "@/components/Card";
import { DateControl } from "@/components/DateControl";
import { ScreenLayout } from "@/components/ScreenLayout";
import { LocationHeader } from "@/features/locations/components/LocationHeader";
import type { Location } from "@/features/locations/Location";
import { MoonIcon } from "@/features/solunar/components/MoonIcon";
import { StarRating } from "@/features/solunar/components/StarRating";
import { TimelineBar } from "@/features/solunar/components/TimelineBar";
import { useSelectedDate } from "@/state/SelectedDateProvider";
import { useSolunarDay } from "@/state/SolunarCacheProvider";
import { addDays, MAX_DATE, MIN_DATE } from "@/utils/calendarDate";
import { formatDate } from "@/utils/formatDate";

export function DayScreen({ location }: { location: Location }): ReactElement {
  const navigation = useNavigation();
  const { date, today, selectDate } = useSelectedDate(location.timeZone);
  const day = useSolunarDay(location, date);
  const header = (
    <>
      <LocationHeader location={location} date={date} />
      <DateControl
        label={formatDate(date, "full")}
        stepUnit="day"
        hasPrevious={date > MIN_DATE}
        hasNext={date < MAX_DATE}
        isToday={date === today}
        onStep={(direction) => selectDate(addDays(date, direction))}
        onOpenPicker={() => navigation.navigate("DatePicker")}
        onSelectToday={() => selectDate(today)}
      />
    </>
  );
  return (
    <ScreenLayout header={header}>
      <Card isHighlighted>
        <StarRating activityIndex={day.index} />
        <MoonIcon size={90} illumination={day.illumination} isWaxing={day.isWaxing} lat={location.lat} />
        <TimelineBar day={day} timeZone={location.timeZone} height={36} />
      </Card>
    </ScreenLayout>
  );
}
