import type { AngleRangeErrorCode } from "@/features/coordinates/computeMagnitude";
import type { CoordinatesErrorCode } from "@/features/coordinates/CoordinatesResult";
import { MAX_TEXT_LENGTH } from "@/features/coordinates/parseCoordinates";
import { STORED_DECIMAL_COUNT } from "@/features/coordinates/roundCoordinatesForStorage";
import { formatCount } from "@/utils/formatCount";

import { type AngleErrorCode, MINUTE_DECIMAL_COUNT, SECOND_DECIMAL_COUNT } from "./angleDraft";

const RANGE_ERROR_MESSAGES: Record<AngleRangeErrorCode, string> = {
  latitudeOutOfRange: "Latitude can’t be more than 90° north or south.",
  longitudeOutOfRange: "Longitude can’t be more than 180° east or west.",
  minutesOutOfRange: "Minutes must be between 0 and 59.",
  secondsOutOfRange: "Seconds must be between 0 and 59.99.",
};

export const ANGLE_ERROR_MESSAGES: Record<AngleErrorCode, string> = {
  ...RANGE_ERROR_MESSAGES,
  degreesRequired: "Enter the degrees.",
  hemisphereRequired: "Choose a hemisphere.",
  notANumber: "Enter one number in each field.",
  notAnInteger: "Degrees must be a whole number. For decimal degrees, choose Decimal.",
  decimalMinutesWithSeconds: "Leave seconds empty when minutes have decimals.",
  tooManyDecimals: `Use up to ${STORED_DECIMAL_COUNT} decimals.`,
  tooManyMinuteDecimals: `Minutes can have up to ${MINUTE_DECIMAL_COUNT} decimals.`,
  tooManySecondDecimals: `Seconds can have up to ${SECOND_DECIMAL_COUNT} decimals.`,
};

export const PASTE_ERROR_MESSAGES: Record<CoordinatesErrorCode, string> = {
  ...RANGE_ERROR_MESSAGES,
  latitudeOutOfRange: `${RANGE_ERROR_MESSAGES.latitudeOutOfRange} Check that it comes before longitude.`,
  emptyText: "There’s nothing to paste. Copy coordinates or a map link, and allow pasting if your phone asks.",
  textTooLong: `The copied text is over ${formatCount(MAX_TEXT_LENGTH, "character")}. Copy only the coordinates.`,
  unrecognizedFormat:
    "The copied text isn’t a latitude and longitude, such as 45.5, -122.6. Copy only the coordinates. Addresses, UTM and plus codes can’t be read.",
  singleAngle: "The copied text reads as only one coordinate. Copy both, such as 45.5, -122.6.",
  ambiguousSeparator:
    "Those numbers can be read in more than one way. Put a comma and a space between latitude and longitude.",
  ambiguousSign:
    "The dash before the first number may or may not be a minus sign. Leave it out, or type a minus right against the number.",
  ambiguousContext: "Other words or numbers in the copied text make the position unclear. Copy only the coordinates.",
  longitudeFirst: "The copied text seems to put longitude first. Enter each number in its own field.",
  hemisphereMissing: "Only one coordinate has N, S, E or W. Give both a letter, or neither.",
  hemisphereAmbiguous: "“O” means east in some languages and west in others. Use E or W.",
  hemisphereInHeading:
    "The copied text names south or west away from the numbers. Put N or S and E or W beside each number.",
  signConflict: "A plus or minus sign contradicts the N, S, E or W beside it. Remove the one that’s wrong.",
  axisConflict: "The copied text needs one latitude (N or S) and one longitude (E or W).",
  multiplePositions: "The copied text has more than one position. Copy one at a time.",
  linkWithoutCoordinates:
    "This link doesn’t spell out a position that Moonwake can read. Open it, then copy the coordinates from the map.",
};
