import type { ReactElement } from "react";

import type { UnreadableRecordCounts } from "@/storage/createRecordCollection";
import { formatCount } from "@/utils/formatCount";

import { Notice } from "./Notice";

type Props = {
  counts: UnreadableRecordCounts;
  /** The user's word for one record, such as "trip". */
  noun: string;
  /** Replaces `noun` in the title of the notice for invalid records. */
  invalidTitleNoun?: string;
};

/** Reports the stored records that this release cannot read. It renders nothing if there are none. */
export function UnreadableRecordNotices({ counts, noun, invalidTitleNoun = noun }: Props): ReactElement {
  const { invalidRecordCount, newerVersionRecordCount } = counts;
  return (
    <>
      {newerVersionRecordCount > 0 && (
        <Notice
          icon="arrow-up-circle-outline"
          title={`${formatCount(newerVersionRecordCount, noun)} saved by a newer Moonwake`}
          message="Nothing has been deleted. Update the app to see everything."
        />
      )}
      {invalidRecordCount > 0 && (
        <Notice
          isError
          icon="alert-circle-outline"
          title={`Couldn’t read ${formatCount(invalidRecordCount, invalidTitleNoun)}`}
          message={`The damaged data stays on this phone. Add any missing ${noun} again.`}
        />
      )}
    </>
  );
}
