import { type Dispatch, type ReactElement, type SetStateAction, useState } from "react";

import { Card } from "@/components/Card";
import { SegmentedControl, type SegmentOption } from "@/components/SegmentedControl";
import { getDraftCoordinates, type LocationDraft, setDraftCoordinates } from "@/features/locationEditor/locationDraft";
import { NameField } from "@/features/locations/components/NameField";
import type { Location } from "@/features/locations/Location";
import { LazyMapPicker } from "@/features/map/components/lazyMaps";
import { useSetting } from "@/features/settings/hooks/useSettings";

import { CoordinateFields } from "./CoordinateFields";
import { GpsPanel } from "./GpsPanel";
import { TimeZoneRow } from "./TimeZoneRow";

type Tab = Location["source"];

const TAB_OPTIONS: SegmentOption<Tab>[] = [
  { value: "gps", label: "GPS" },
  { value: "manual", label: "Manual" },
  { value: "map", label: "Map" },
];

type Props = {
  /** Null for a new location. */
  locationId: string | null;
  draft: LocationDraft;
  setDraft: Dispatch<SetStateAction<LocationDraft>>;
  onMapTouchChange(isTouched: boolean): void;
};

export function LocationForm({ locationId, draft, setDraft, onMapTouchChange }: Props): ReactElement {
  const [tab, setTab] = useState<Tab>(draft.source);
  const [format, setFormat] = useState(useSetting("coordFormat"));
  return (
    <>
      <SegmentedControl<Tab>
        label="Position source"
        segmentRole="tab"
        options={TAB_OPTIONS}
        value={tab}
        onChange={setTab}
      />
      <Card>
        <NameField initialValue={draft.name} onChange={(name) => setDraft((current) => ({ ...current, name }))} />
      </Card>
      {tab === "map" && (
        <LazyMapPicker
          pin={getDraftCoordinates(draft)}
          editedLocationId={locationId}
          onPinChange={(pin) => setDraft((current) => setDraftCoordinates(current, pin, "map"))}
          onTouchChange={onMapTouchChange}
        />
      )}
      {tab === "gps" ? (
        <GpsPanel draft={draft} setDraft={setDraft} format={format} onEnterManually={() => setTab("manual")} />
      ) : (
        <CoordinateFields draft={draft} setDraft={setDraft} format={format} onChangeFormat={setFormat} />
      )}
      <TimeZoneRow
        chosenTimeZone={draft.chosenTimeZone}
        onChange={(chosenTimeZone) => setDraft((current) => ({ ...current, chosenTimeZone }))}
      />
    </>
  );
}
