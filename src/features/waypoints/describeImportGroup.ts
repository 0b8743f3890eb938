import { MAX_LOCATION_COUNT } from "@/features/locations/Location";
import { formatCount, formatInteger } from "@/utils/formatCount";

import type { ImportGroupName, ImportPlan } from "./planImport";

const LIMIT_TEXT = `Moonwake holds up to ${formatCount(MAX_LOCATION_COUNT, "place")}`;

const EMPTY_GROUP_TEXTS: Record<ImportGroupName, string> = {
  newWaypoints: "This file has nothing new to add.",
  duplicateWaypoints: "This file has no duplicates.",
  skippedWaypoints: "This file has no invalid waypoints.",
};

function describeWaypoints(plan: ImportPlan, groupName: ImportGroupName): string {
  if (plan[groupName].length === 0) return EMPTY_GROUP_TEXTS[groupName];
  if (groupName === "skippedWaypoints") return "These can’t be read and will be skipped.";
  if (groupName === "duplicateWaypoints") {
    return "These spots are already saved, maybe under another name, or repeat in the file. They’ll be skipped.";
  }
  if (plan.newWaypoints.length <= plan.availableCount) return "The selected spots will be added to your places.";
  if (plan.availableCount === 0) return `${LIMIT_TEXT}. Delete some to make room for these.`;
  return `Choose up to ${formatInteger(plan.availableCount)}. ${LIMIT_TEXT}.`;
}

export function describeImportGroup(plan: ImportPlan, groupName: ImportGroupName): string {
  const description = describeWaypoints(plan, groupName);
  const { skippedShapeCount } = plan;
  if (skippedShapeCount === 0) return description;
  const shapesText = skippedShapeCount === 1 ? "line or area is" : "lines or areas are";
  return `${description} ${formatInteger(skippedShapeCount)} ${shapesText} skipped.`;
}
