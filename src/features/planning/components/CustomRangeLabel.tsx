import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { getRangeErrorCode } from "@/features/planning/dateRanges";
import { HEADER_MAX_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from "@/theme/metrics";
import type { DateRange } from "@/utils/calendarDate";
import { formatDateRange } from "@/utils/formatDate";

/** Replaces the date control, at the same height, because stepping and Today do not apply to a custom range. */
export function CustomRangeLabel({ range }: { range: DateRange }): ReactElement {
  return (
    <View style={styles.row}>
      <AppText variant="value" maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}>
        {getRangeErrorCode(range) === null ? formatDateRange(range) : "Custom range"}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, alignItems: "center", justifyContent: "center", marginBottom: -SPACING.xs },
});
