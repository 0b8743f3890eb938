import { MAX_NAME_LENGTH } from "@/features/locations/parseLocationName";
import { LogLimitError, type LogLimitName } from "@/features/log/mergeTrips";
import {
  MAX_ANIMAL_COUNT,
  MAX_ENTRY_COUNT,
  MAX_ENTRY_NOTE_LENGTH,
  MAX_TRIP_COUNT,
  MAX_TRIP_DAY_COUNT,
  MAX_TRIP_NOTE_LENGTH,
} from "@/features/log/Trip";
import { formatInteger } from "@/utils/formatCount";

const FIELD_ERROR_MESSAGES = {
  timeRequired: "Enter a time.",
  timeInvalid: "Enter a time like 6:30, 6:30 PM or 18:30.",
  timeSkipped: "The clocks went forward over that time. Enter one before or after the change.",
  timeInFuture: "That time hasn’t happened yet. Check the date and the time.",
  timeTooEarly: "The log doesn’t go back that far. Pick a later date.",
  endNotAfterStart: "The end must be after the start. If it was on a later day, change the end date.",
  tripTooLong: `A trip can last up to ${MAX_TRIP_DAY_COUNT} days. Log each outing as its own trip.`,
  startAfterEntry: "You logged something before this time. Start earlier, or change that entry first.",
  endBeforeEntry: "You logged something after this time. End later, or change that entry first.",
  entryOutsideTrip: "That time is outside the trip. Change it, or edit the trip’s times first.",
  firstEntryTooOld: "Enter a time in the last 12 hours. For anything earlier, add a past trip.",
  speciesRequired: "Enter what you caught or saw.",
  speciesTooLong: `A species can have up to ${MAX_NAME_LENGTH} characters.`,
  countInvalid: `Enter a whole number from 1 to ${formatInteger(MAX_ANIMAL_COUNT)}.`,
  tripNoteTooLong: `A trip’s note can have up to ${formatInteger(MAX_TRIP_NOTE_LENGTH)} characters.`,
  entryNoteTooLong: `This note can have up to ${MAX_ENTRY_NOTE_LENGTH} characters. The trip’s note holds more.`,
};

export const LIMIT_MESSAGES: Record<LogLimitName, string> = {
  tripCount: `The log holds up to ${formatInteger(MAX_TRIP_COUNT)} trips. Export it, then delete old trips to add more.`,
  openTripCount: "Another trip is still open. End that one first.",
  entryCount: `A trip holds up to ${MAX_ENTRY_COUNT} entries. Raise an entry’s count, or start another trip.`,
};

export type FieldErrorCode = keyof typeof FIELD_ERROR_MESSAGES;

export function getFieldErrorMessage(errorCode: FieldErrorCode | null): string | undefined {
  return errorCode === null ? undefined : FIELD_ERROR_MESSAGES[errorCode];
}

/** Returns the message for a rejected operation of the trip store. */
export function getSaveErrorMessage(error: unknown): string {
  if (error instanceof LogLimitError) return LIMIT_MESSAGES[error.limitName];
  return "Couldn’t save to your log. Check your phone’s storage and try again.";
}
