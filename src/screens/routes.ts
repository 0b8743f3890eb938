import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { CalendarDate } from "@/utils/calendarDate";

export type TabParamList = {
  Day: undefined;
  Week: { rangeEndDate: CalendarDate } | undefined;
  Locations: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** With `rangeEndDate`, it picks the end of the best-days range and returns that to `Week`. */
  DatePicker: { rangeEndDate: CalendarDate } | undefined;
  /** Edits the location with `locationId`, or adds one if it is absent. */
  LocationEditor: { locationId?: string };
  HuntingOptions: { locationId: string };
  Weather: undefined;
  ShareDay: undefined;
  GpxTransfer: undefined;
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
