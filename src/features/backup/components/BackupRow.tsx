import type { ReactElement } from "react";

import { ListRow } from "@/components/ListRow";
import { useLastBackupText } from "@/features/backup/hooks/useLastBackupText";

export function BackupRow({ onPress }: { onPress(): void }): ReactElement {
  const description = useLastBackupText();
  return <ListRow icon="swap-vertical-outline" label="Backup and import" description={description} onPress={onPress} />;
}
