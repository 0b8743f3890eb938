import type { ReactElement } from "react";

import { Notice } from "@/components/Notice";
import { getFixWarning } from "@/features/locations/gpsTexts";
import { useCurrentLocationGps } from "@/features/locations/hooks/useCurrentLocationGps";
import { CURRENT_LOCATION_ID, type Location } from "@/features/locations/Location";
import { useSetting } from "@/features/settings/hooks/useSettings";
import { useNowMs } from "@/hooks/useClock";

import { GpsRecoveryButton } from "./GpsRecoveryButton";

type Props = { location: Location };

/** Renders only if `location` is the current location and its fix is old, inaccurate or could not be refreshed. */
export function CurrentLocationNotice({ location }: Props): ReactElement | null {
  const { status, requestFix } = useCurrentLocationGps();
  const lengthUnit = useSetting("lengthUnit");
  const warning = getFixWarning(status, useNowMs() - Date.parse(location.updatedAt), lengthUnit);
  if (location.id !== CURRENT_LOCATION_ID || warning === null) return null;
  return (
    <Notice icon="navigate-circle-outline" {...warning}>
      <GpsRecoveryButton
        variant="secondary"
        errorCode={status?.state === "failed" ? status.errorCode : null}
        onRetry={requestFix}
      />
    </Notice>
  );
}
