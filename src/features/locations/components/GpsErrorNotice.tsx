import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import type { GpsErrorCode } from "@/features/locations/acquireGpsFix";
import { GPS_ERROR_TEXTS } from "@/features/locations/gpsTexts";

import { GpsRecoveryButton } from "./GpsRecoveryButton";

type Props = { errorCode: GpsErrorCode; onRetry(): void; onEnterManually(): void };

export function GpsErrorNotice({ errorCode, onRetry, onEnterManually }: Props): ReactElement {
  return (
    <Notice isError icon="navigate-circle-outline" {...GPS_ERROR_TEXTS[errorCode]}>
      <GpsRecoveryButton errorCode={errorCode} onRetry={onRetry} />
      <Button variant="secondary" label="Manual entry" onPress={onEnterManually} />
      {errorCode === "permissionDenied" && <Button variant="text" label="Retry" onPress={onRetry} />}
    </Notice>
  );
}
