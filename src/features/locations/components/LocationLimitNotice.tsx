import type { ReactElement } from "react";

import { Notice } from "@/components/Notice";
import { MAX_LOCATION_COUNT } from "@/features/locations/Location";

export function LocationLimitNotice(): ReactElement {
  return (
    <Notice
      isError
      icon="albums-outline"
      title={`You’ve reached the limit of ${MAX_LOCATION_COUNT.toLocaleString("en-US")} places`}
      message="Delete a place you no longer use, then add this one."
    />
  );
}
