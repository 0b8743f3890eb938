import { type Dispatch, type ReactElement, type SetStateAction, useEffect, useRef, useState } from "react";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { DetailRow } from "@/components/DetailRow";
import { Notice } from "@/components/Notice";
import { type CoordinateFormat, formatCoordinates } from "@/features/coordinates/formatCoordinates";
import { formatAccuracy } from "@/features/locationEditor/formatAccuracy";
import {
  applyGpsFix,
  isDraftAt,
  type LocationDraft,
  setDraftCoordinates,
} from "@/features/locationEditor/locationDraft";
import { isPoorFix } from "@/features/locations/acquireGpsFix";
import { GpsErrorNotice } from "@/features/locations/components/GpsErrorNotice";
import { GpsSearchingCard } from "@/features/locations/components/GpsSearchingCard";
import { createGpsAcquisition } from "@/features/locations/createGpsAcquisition";
import { POOR_FIX_TEXT } from "@/features/locations/gpsTexts";
import { useGpsAcquisition } from "@/features/locations/hooks/useGpsAcquisition";
import { useServices } from "@/hooks/useServices";
import { useStoreValue } from "@/hooks/useStoreValue";
import type { GpsFix } from "@/services/Gps";

type Props = {
  draft: LocationDraft;
  setDraft: Dispatch<SetStateAction<LocationDraft>>;
  format: CoordinateFormat;
  onEnterManually(): void;
};

/** Requests a fix when it mounts, and stops the receiver when it unmounts. */
export function GpsPanel({ draft, setDraft, format, onEnterManually }: Props): ReactElement {
  const services = useServices();
  const [acquisition] = useState(() => createGpsAcquisition(services));
  const { requestFix } = acquisition;
  const status = useStoreValue(acquisition, (state) => state);
  const lastFixRef = useRef<GpsFix | null>(null);
  useGpsAcquisition(acquisition, (fix) => {
    const previousFix = lastFixRef.current;
    lastFixRef.current = fix;
    setDraft((current) => applyGpsFix(current, fix, previousFix));
  });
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
