import { type ReactElement, useMemo, useRef, useState } from "react";
import type { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { RowCard } from "@/components/RowCard";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ScreenLayout } from "@/components/ScreenLayout";
import { SegmentedControl } from "@/components/SegmentedControl";
import { SwitchRow } from "@/components/SwitchRow";
import { useActiveLocation } from "@/features/locations/hooks/useLocations";
import type { Location } from "@/features/locations/Location";
import { useSetting } from "@/features/settings/hooks/useSettings";
import { buildShareText } from "@/features/sharing/buildShareText";
import { buildCalendarEvents } from "@/features/sharing/calendar/buildCalendarEvents";
import { DEFAULT_CALENDAR_OPTIONS, selectCalendarEvents } from "@/features/sharing/calendar/selectCalendarEvents";
import { CalendarOptionsCard } from "@/features/sharing/components/CalendarOptionsCard";
import { CalendarPreview } from "@/features/sharing/components/CalendarPreview";
import { ImagePreview } from "@/features/sharing/components/ImagePreview";
import { MissingRowsNotice } from "@/features/sharing/components/MissingRowsNotice";
import { ShareDatesRows } from "@/features/sharing/components/ShareDatesRows";
import { SharedNameRow } from "@/features/sharing/components/SharedNameRow";
import { ShareFooter } from "@/features/sharing/components/ShareFooter";
import { TablePreview } from "@/features/sharing/components/TablePreview";
import { describeSharedLocation, getDefaultDisclosure } from "@/features/sharing/describeSharedLocation";
import { useScopeRanges } from "@/features/sharing/hooks/useScopeRanges";
import { useSharedContent } from "@/features/sharing/hooks/useSharedContent";
import { FORMAT_LABELS, FORMATS_BY_SCOPE, type ShareFormat } from "@/features/sharing/shareFormats";
import { SHARE_TITLES, type ShareScope } from "@/features/sharing/ShareSelection";

import type { StackScreenProps } from "./routes";

type Props = StackScreenProps<"Share">;

export function ShareScreen(props: Props): ReactElement | null {
  const location = useActiveLocation();
  // The key resets `disclosure` if the active location changes.
  return location && <ShareForm key={location.id} {...props} location={location} />;
}

function ShareForm({ navigation, route, location }: Props & { location: Location }): ReactElement {
  const { scope, date } = route.params;
  const rangesByScope = useScopeRanges(route.params, location.timeZone);
  const range = rangesByScope[scope];

  const [chosenFormat, setChosenFormat] = useState<ShareFormat | null>(null);
  const formats = FORMATS_BY_SCOPE[scope];
  const format = formats.find((value) => value === chosenFormat) ?? formats[0];

  const [disclosure, setDisclosure] = useState(getDefaultDisclosure(location));
  const locationTexts = describeSharedLocation(location, disclosure, useSetting("coordFormat"));
  const { content, rowsTask } = useSharedContent(location, range, locationTexts);

  const [calendarOptions, setCalendarOptions] = useState(DEFAULT_CALENDAR_OPTIONS);
  const allEvents = useMemo(
    () => (content !== null && format === "calendar" ? buildCalendarEvents(content) : []),
    [content, format],
  );
  const events = useMemo(() => selectCalendarEvents(allEvents, calendarOptions), [allEvents, calendarOptions]);
  const imageRef = useRef<View>(null);

  function selectScope(nextScope: ShareScope): void {
    const { startDate, endDate } = range;
    const initialRange = nextScope === "custom" ? { startDate, endDate } : undefined;
    navigation.setParams({ scope: nextScope, customRange: route.params.customRange ?? initialRange });
  }

  function renderPreview(): ReactElement | undefined {
    if (content === null) return <MissingRowsNotice range={range} task={rowsTask} />;
    switch (format) {
      case "image":
        return content.rows[0] && <ImagePreview row={content.rows[0]} content={content} imageRef={imageRef} />;
      case "text":
        return (
          <Card title="Message">
            <AppText selectable>{buildShareText(content)}</AppText>
          </Card>
        );
      case "pdf":
      case "csv":
        return <TablePreview format={format} content={content} />;
      case "calendar":
        return (
          <>
            <CalendarOptionsCard
              location={location}
              eventCount={events.length}
              options={calendarOptions}
              onChange={setCalendarOptions}
            />
            <CalendarPreview content={content} events={events} />
          </>
        );
    }
  }

  return (
    <ScreenLayout
      header={<ScreenHeader overline={location.name} title={SHARE_TITLES[scope]} onBack={navigation.goBack} />}
      footer={<ShareFooter format={format} content={content} events={events} imageRef={imageRef} />}
    >
      <RowCard>
        <ShareDatesRows
          scope={scope}
          rangesByScope={rangesByScope}
          onSelectScope={selectScope}
          onPickBound={(bound) => navigation.navigate("ShareDatePicker", { date, customRange: range, bound })}
        />
        <SharedNameRow
          name={disclosure.name}
          sharedName={locationTexts.locationName}
          onChange={(name) => setDisclosure({ ...disclosure, name })}
        />
        <SwitchRow
          label="Include coordinates"
          description={
            disclosure.includesCoordinates ? "Anyone can find this exact spot." : "Your exact spot stays private."
          }
          value={disclosure.includesCoordinates}
          onChange={(includesCoordinates) => setDisclosure({ ...disclosure, includesCoordinates })}
        />
      </RowCard>
      <SegmentedControl<ShareFormat>
        label="Share as"
        segmentRole="tab"
        options={formats.map((value) => ({ value, label: FORMAT_LABELS[value].tab }))}
        value={format}
        onChange={setChosenFormat}
      />
      {renderPreview()}
    </ScreenLayout>
  );
}
