import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import type { GpsErrorCode } from "@/features/locations/acquireGpsFix";
import { useOpenSystemSettings } from "@/hooks/useOpenSystemSettings";

type Props = { errorCode: GpsErrorCode | null; variant?: "primary" | "secondary"; onRetry(): void };

/** Opens the system settings for a denied permission, and otherwise retries. */
export function GpsRecoveryButton({ errorCode, variant, onRetry }: Props): ReactElement {
  const openSettings = useOpenSystemSettings();
  if (errorCode === "permissionDenied")
    return <Button variant={variant} label="Open settings" onPress={openSettings} />;
  return <Button variant={variant} label="Retry" onPress={onRetry} />;
}
