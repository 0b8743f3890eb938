import { type Dispatch, type ReactElement, type SetStateAction, useEffect, useState } from "react";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { DetailRow } from "@/components/DetailRow";
import { Notice } from "@/components/Notice";
import { type CoordinateFormat, formatCoordinates } from "@/features/coordinates/formatCoordinates";
import {
  applyGpsFix,
  getDraftCoordinates,
  isDraftAt,
  type LocationDraft,
  setDraftCoordinates,
} from "@/features/locationEditor/locationDraft";
import { isPoorFix } from "@/features/locations/acquireGpsFix";
import { GpsErrorNotice } from "@/features/locations/components/GpsErrorNotice";
import { GpsSearchingCard } from "@/features/locations/components/GpsSearchingCard";
import { createGpsAcquisition } from "@/features/locations/createGpsAcquisition";
import { getPoorFixText } from "@/features/locations/gpsTexts";
import { useGpsAcquisition } from "@/features/locations/hooks/useGpsAcquisition";
import { useSetting } from "@/features/settings/hooks/useSettings";
import { useServices } from "@/hooks/useServices";
import { useStoreValue } from "@/hooks/useStoreValue";
import { formatDistance } from "@/utils/formatUnits";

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
  const lengthUnit = useSetting("lengthUnit");
  useGpsAcquisition(acquisition, (fix) => setDraft((current) => applyGpsFix(current, fix)));
  useEffect(() => requestFix(), [requestFix]);

  if (status?.state !== "fixed") {
    const coordinates = getDraftCoordinates(draft);
    return (
      <>
        {coordinates !== null && (
          <AppText variant="caption" color="accent">
            Without a new fix, Save uses {formatCoordinates(coordinates, format)}.
          </AppText>
        )}
        {status?.state === "failed" ? (
          <GpsErrorNotice errorCode={status.errorCode} onRetry={requestFix} onEnterManually={onEnterManually} />
        ) : (
          <GpsSearchingCard />
        )}
      </>
    );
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
          value={fix.accuracyM === null ? "Not reported" : `±${formatDistance(fix.accuracyM / 1000, lengthUnit)}`}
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
      {isPoorFix(fix) && <Notice isError icon="warning-outline" {...getPoorFixText(lengthUnit)} />}
      <Button variant="secondary" icon="refresh" label="Update position" onPress={requestFix} />
    </>
  );
}
