import { type ReactElement, useState } from "react";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ScreenLayout } from "@/components/ScreenLayout";
import { SegmentedControl, type SegmentOption } from "@/components/SegmentedControl";
import { SwitchRow } from "@/components/SwitchRow";
import { useActiveLocation } from "@/features/locations/hooks/useLocations";
import type { Location } from "@/features/locations/Location";
import { useSelectedDate } from "@/features/selectedDate/hooks/useSelectedDate";
import { useSetting } from "@/features/settings/hooks/useSettings";
import { buildShareText } from "@/features/sharing/buildShareText";
import { CalendarPreview } from "@/features/sharing/components/CalendarPreview";
import { ShareCard } from "@/features/sharing/components/ShareCard";
import { useShareDay } from "@/features/sharing/hooks/useShareDay";
import type { ShareFormat } from "@/features/sharing/SharedDay";
import { useSolunarDay } from "@/features/solunar/hooks/useSolunarDay";

import type { StackScreenProps } from "./routes";

const FORMAT_OPTIONS: SegmentOption<ShareFormat>[] = [
  { value: "image", label: "Image" },
  { value: "text", label: "Text" },
  { value: "calendar", label: "Calendar" },
];
const BUTTON_LABELS: Record<ShareFormat, string> = {
  image: "Share image",
  text: "Share text",
  calendar: "Share events",
};

export function ShareScreen({ navigation }: StackScreenProps<"Share">): ReactElement | null {
  const location = useActiveLocation();
  // The key resets `includesCoordinates` if the active location changes.
  return location && <ShareDayForm key={location.id} location={location} onBack={navigation.goBack} />;
}

function ShareDayForm({ location, onBack }: { location: Location; onBack(): void }): ReactElement {
  const [format, setFormat] = useState<ShareFormat>("image");
  const [includesCoordinates, setIncludesCoordinates] = useState(false);
  const { date } = useSelectedDate(location.timeZone);
  const day = useSolunarDay(location, date);
  const clockFormat = useSetting("clock");
  const coordFormat = useSetting("coordFormat");
  const sharedDay = { location, day, clockFormat, coordFormat, includesCoordinates };
  const { imageRef, shareDay } = useShareDay(sharedDay);

  return (
    <ScreenLayout
      header={<ScreenHeader overline={location.name} title="Share this day" onBack={onBack} />}
      footer={<Button icon="share-outline" label={BUTTON_LABELS[format]} onPress={() => void shareDay(format)} />}
    >
      <SegmentedControl<ShareFormat>
        label="Share as"
        segmentRole="tab"
        options={FORMAT_OPTIONS}
        value={format}
        onChange={setFormat}
      />
      <SwitchRow
        label="Include coordinates"
        description={includesCoordinates ? "Anyone can find this exact spot." : "Your exact spot stays private."}
        value={includesCoordinates}
        onChange={setIncludesCoordinates}
      />
      {format === "image" && <ShareCard sharedDay={sharedDay} imageRef={imageRef} />}
      {format === "text" && (
        <Card title="Message">
          <AppText selectable>{buildShareText(sharedDay)}</AppText>
        </Card>
      )}
      {format === "calendar" && <CalendarPreview sharedDay={sharedDay} />}
    </ScreenLayout>
  );
}
