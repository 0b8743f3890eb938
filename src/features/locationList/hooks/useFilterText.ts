import { useState } from "react";

/** Holds the list's filter text, and clears it when `locationCount` grows, so that it cannot hide a new location. */
export function useFilterText(locationCount: number): [string, (filterText: string) => void] {
  const [filterText, setFilterText] = useState("");
  const [previousCount, setPreviousCount] = useState(locationCount);
  if (locationCount !== previousCount) {
    setPreviousCount(locationCount);
    if (locationCount > previousCount) setFilterText("");
  }
  return [filterText, setFilterText];
}
