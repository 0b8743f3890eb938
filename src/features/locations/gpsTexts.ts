import { HOUR_MS, SECOND_MS } from "@/utils/durations";
import { formatAge } from "@/utils/formatDuration";
import { formatDistance, type LengthUnit } from "@/utils/formatUnits";

import { GPS_TIMEOUT_MS, type GpsErrorCode, type GpsStatus, isPoorFix, POOR_ACCURACY_M } from "./acquireGpsFix";

type GpsText = { title: string; message: string };

const OLD_FIX_AGE_MS = HOUR_MS;

export const GPS_ERROR_TEXTS: Record<GpsErrorCode, GpsText> = {
  permissionDenied: {
    title: "Location permission is off",
    message: "Allow location for Moonwake in your phone’s settings, or enter coordinates yourself.",
  },
  servicesOff: {
    title: "Location services are off",
    message: "Turn on location in your phone’s settings, then try again.",
  },
  timeout: {
    title: `No GPS fix after ${GPS_TIMEOUT_MS / SECOND_MS} seconds`,
    message: "Move to a spot with a clear view of the sky, then try again.",
  },
  unavailable: { title: "GPS isn’t available", message: "Try again, or enter coordinates yourself." },
};

export function getPoorFixText(lengthUnit: LengthUnit): GpsText {
  const distanceText = formatDistance(POOR_ACCURACY_M / 1000, lengthUnit);
  return {
    title: "Low GPS accuracy",
    message: `This fix may be off by more than ${distanceText}, but you can still use it. Open sky and precise location help.`,
  };
}

/** Returns the warning for an acquisition that failed or gave a poor fix, and otherwise `null`. */
export function getAcquisitionWarning(status: GpsStatus | null, lengthUnit: LengthUnit): GpsText | null {
  if (status?.state === "failed") return GPS_ERROR_TEXTS[status.errorCode];
  return status?.state === "fixed" && isPoorFix(status.fix) ? getPoorFixText(lengthUnit) : null;
}

/** Returns the warning for the current location's last fix, or `null` if that fix is recent and accurate. */
export function getFixWarning(status: GpsStatus | null, fixAgeMs: number, lengthUnit: LengthUnit): GpsText | null {
  const message = `Showing your last fix, from ${formatAge(fixAgeMs)}.`;
  const warning = getAcquisitionWarning(status, lengthUnit);
  if (warning !== null) return status?.state === "failed" ? { ...warning, message } : warning;
  const isOld = fixAgeMs >= OLD_FIX_AGE_MS && status?.state !== "searching";
  return isOld ? { title: "Your position may be out of date", message } : null;
}
