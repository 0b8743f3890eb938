import { type Dispatch, type ReactElement, type SetStateAction, useCallback, useEffect, useRef } from "react";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { DetailRow } from "@/components/DetailRow";
import { Notice } from "@/components/Notice";
import { isPoorFix } from "@/features/locations/acquireGpsFix";
import { formatAccuracy } from "@/features/locations/formatAccuracy";
import { type CoordinateFormat, formatCoordinates } from "@/features/locations/formatCoordinates";
import { POOR_FIX_TEXT } from "@/features/locations/gpsTexts";
import { applyGpsFix, isDraftAt, type LocationDraft, setDraftCoordinates } from "@/features/locations/locationDraft";
import type { GpsFix } from "@/services/Gps";
import { useGpsAcquisition } from "@/state/useGpsAcquisition";

import { GpsErrorNotice } from "./GpsErrorNotice";
import { GpsSearchingCard } from "./GpsSearchingCard";

type Props = {
  draft: LocationDraft;
  setDraft: Dispatch<SetStateAction<LocationDraft>>;
  format: CoordinateFormat;
  onEnterManually(): void;
};

/** Requests a fix when it mounts, and stops the receiver when it unmounts. */
export function GpsPanel({ draft, setDraft, format, onEnterManually }: Props): ReactElement {
  const lastFixRef = useRef<GpsFix | null>(null);
  const handleFix = useCallback(
    (fix: GpsFix) => {
      const previousFix = lastFixRef.current;
      lastFixRef.current = fix;
      setDraft((current) => applyGpsFix(current, fix, previousFix));
    },
    [setDraft],
  );
  const { status, requestFix } = useGpsAcquisition(handleFix);
  useEffect(() => requestFix(), [requestFix]);

  if (status === null || status.state === "searching") return <GpsSearchingCard />;
  if (status.state === "failed") {
    return <GpsErrorNotice errorCode={status.errorCode} onRetry={requestFix} onEnterManually={onEnterManually} />;
  }

  const { fix } = status;
  return (
    <>
      <Card isHighlighted title="Your position">
        <AppText variant="value" color="textHighlight">
          {formatCoordinates(fix, format)}
        </AppText>
        <DetailRow
          label="Accuracy"
          value={fix.accuracyM === null ? "Not reported" : `±${formatAccuracy(fix.accuracyM)}`}
        />
        {!isDraftAt(draft, fix) && (
          <>
            <AppText variant="caption" color="textSecondary">
              This place already has other coordinates. They stay unless you replace them.
            </AppText>
            <Button label="Use this position" onPress={() => setDraft(setDraftCoordinates(draft, fix, "gps"))} />
          </>
        )}
      </Card>
      {isPoorFix(fix) && <Notice isError icon="warning-outline" {...POOR_FIX_TEXT} />}
      <Button variant="secondary" icon="refresh" label="Update position" onPress={requestFix} />
    </>
  );
}
