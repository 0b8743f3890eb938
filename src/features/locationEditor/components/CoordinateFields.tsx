import type { Dispatch, ReactElement, SetStateAction } from "react";

import { SegmentedControl } from "@/components/SegmentedControl";
import { AXIS_NAMES } from "@/features/coordinates/axes";
import { COORDINATE_FORMAT_OPTIONS, type CoordinateFormat } from "@/features/coordinates/formatCoordinates";
import {
  type LocationDraft,
  setDraftField,
  setDraftHemisphere,
  setPastedPosition,
} from "@/features/locationEditor/locationDraft";

import { AngleCard } from "./AngleCard";
import { PasteCoordinatesButton } from "./PasteCoordinatesButton";

type Props = {
  draft: LocationDraft;
  setDraft: Dispatch<SetStateAction<LocationDraft>>;
  format: CoordinateFormat;
  onChangeFormat(format: CoordinateFormat): void;
};

export function CoordinateFields({ draft, setDraft, format, onChangeFormat }: Props): ReactElement {
  return (
    <>
      <SegmentedControl
        label="Coordinate format"
        options={COORDINATE_FORMAT_OPTIONS}
        value={format}
        onChange={onChangeFormat}
      />
      {AXIS_NAMES.map((axis) => (
        <AngleCard
          key={axis}
          axis={axis}
          format={format}
          draft={draft[axis]}
          onChangeText={(field, text) => setDraft((current) => setDraftField(current, { axis, format, field, text }))}
          onChangeHemisphere={(hemisphere) => setDraft((current) => setDraftHemisphere(current, axis, hemisphere))}
        />
      ))}
      <PasteCoordinatesButton onPaste={(position) => setDraft((current) => setPastedPosition(current, position))} />
    </>
  );
}
