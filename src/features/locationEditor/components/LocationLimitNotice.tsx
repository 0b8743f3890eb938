import type { ReactElement } from "react";

import { Notice } from "@/components/Notice";
import { MAX_LOCATION_COUNT } from "@/features/locations/Location";
import { formatCount } from "@/utils/formatCount";

export function LocationLimitNotice(): ReactElement {
  return (
    <Notice
      isError
      icon="albums-outline"
      title={`You’ve reached the limit of ${formatCount(MAX_LOCATION_COUNT, "place")}`}
      message="Delete a place you no longer use, then add this one."
    />
  );
}
