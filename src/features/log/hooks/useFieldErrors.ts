import { useState } from "react";

import { type FieldErrorCode, getFieldErrorMessage } from "@/features/log/editing/errorMessages";

export type FieldErrorProps = { errorMessage: string | undefined; onBlur(): void };

type FieldErrors<FieldName> = { getErrorProps(fieldName: FieldName): FieldErrorProps; showAllErrors(): void };

/** Hides a field's error until the user leaves that field or tries to save, because a half-typed time is invalid. */
export function useFieldErrors<FieldName extends string>(
  errorCodes: Record<FieldName, FieldErrorCode | null>,
): FieldErrors<FieldName> {
  const [blurredFieldNames, setBlurredFieldNames] = useState<ReadonlySet<string>>(new Set());
  return {
    getErrorProps: (fieldName) => ({
      errorMessage: blurredFieldNames.has(fieldName) ? getFieldErrorMessage(errorCodes[fieldName]) : undefined,
      onBlur: () => setBlurredFieldNames((fieldNames) => new Set([...fieldNames, fieldName])),
    }),
    showAllErrors: () => setBlurredFieldNames(new Set(Object.keys(errorCodes))),
  };
}
