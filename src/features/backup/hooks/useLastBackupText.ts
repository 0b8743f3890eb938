import { useSetting } from "@/features/settings/hooks/useSettings";
import { useDeviceTimeZone } from "@/hooks/useClock";
import { formatDate } from "@/utils/formatDate";
import { getLocalDate } from "@/utils/timeZone";

export function useLastBackupText(): string {
  const timeMs = useSetting("lastBackupTimeMs");
  const timeZone = useDeviceTimeZone();
  return timeMs === null
    ? "No backup yet"
    : `Last backup ${formatDate(getLocalDate(timeMs, timeZone), "monthDayYear")}`;
}
