import type { ReactElement } from "react";

import { Notice } from "@/components/Notice";
import { useUserDataStores } from "@/features/backup/hooks/useUserDataStores";
import { useStoreValue } from "@/hooks/useStoreValue";
import type { UnreadableRecordCounts } from "@/storage/createRecordCollection";
import { formatCount } from "@/utils/formatCount";

function countUnreadableRecords({ invalidRecordCount, newerVersionRecordCount }: UnreadableRecordCounts): number {
  return invalidRecordCount + newerVersionRecordCount;
}

/** Reports the stored records that a backup omits. The trips are counted once the log is loaded, as an export does. */
export function OmittedRecordsNotice(): ReactElement | null {
  const { locationStore, tripStore } = useUserDataStores();
  const locationCount = useStoreValue(locationStore, countUnreadableRecords);
  const tripCount = useStoreValue(tripStore, countUnreadableRecords);

  const countTexts: string[] = [];
  if (locationCount > 0) countTexts.push(formatCount(locationCount, "place"));
  if (tripCount > 0) countTexts.push(formatCount(tripCount, "trip"));
  if (countTexts.length === 0) return null;
  return (
    <Notice
      isError
      icon="alert-circle-outline"
      title={`New backups leave out ${countTexts.join(" and ")}`}
      message="Moonwake can’t read that data on this phone. Keep your older backups, which may still have it."
    />
  );
}
