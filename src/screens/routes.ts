import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { Coordinates } from "@/features/coordinates/Coordinates";
import type { ReturnTabParams } from "@/features/locations/hooks/useOpenLocation";
import type { ShareSelection } from "@/features/sharing/ShareSelection";
import type { CalendarDate, DateRange } from "@/utils/calendarDate";
import type { TimeInterval } from "@/utils/timeInterval";

export type LocationsView = "list" | "compare" | "map";

export type TabParamList = {
  /** `markedWindow` is drawn on the timeline of its location. */
  Day: { markedWindow: TimeInterval & { locationId: string } } | undefined;
  Week: undefined;
  Locations: (NonNullable<ReturnTabParams> & { view?: LocationsView }) | undefined;
  Log: { view: "trips" | "analysis" } | undefined;
  Settings: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** Picks that bound of the best-days range with `searchBound`, and otherwise the selected date. */
  DatePicker: { searchBound: "startDate" | "endDate" } | undefined;
  CompareOptions: undefined;
  /** Edits the location with `locationId`, or adds one if it is absent. `pin` opens the Map tab at that position. */
  LocationEditor: { locationId?: string; pin?: Coordinates };
  LocationOptions: { locationId: string };
  TideStation: { locationId: string; stationId: string };
  /** Opens at `date`, or at the current time if that is today or outside the forecast. */
  Weather: { date: CalendarDate };
  Trip: { tripId: string };
  /** Edits the trip with `tripId`, or adds a past trip if it is absent. `isEnding` requires an open trip's end. */
  TripEditor: { tripId?: string; isEnding?: boolean };
  /** Edits the entry with `entryId`, or adds one. Without `tripId`, the entry starts a trip at the active location. */
  EntryEditor: { tripId?: string; entryId?: string };
  Share: ShareSelection;
  /** Picks `bound` of `customRange`, and returns to `Share` with the same `date`. */
  ShareDatePicker: { date: CalendarDate; customRange: DateRange; bound: keyof DateRange };
  Transfer: undefined;
  Reminders: undefined;
  Widget: undefined;
  About: undefined;
};

export type StackScreenProps<RouteName extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  RouteName
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging types useNavigation.
    interface RootParamList extends StackParamList {}
  }
}
