import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { SectionLabel } from "@/components/SectionLabel";
import { WrappingColumn } from "@/components/WrappingColumn";
import { useSetting } from "@/features/settings/hooks/useSettings";
import type { Conditions } from "@/features/weather/forecast/getConditionsAt";
import type { WindVerdict } from "@/features/weather/forecast/preferredWinds";
import { CALM_TEXT, getUpwindBearingDeg, isCalm } from "@/features/weather/forecast/wind";
import { useIsNarrowWindow } from "@/hooks/useIsNarrowWindow";
import { SPACING } from "@/theme/metrics";
import { getCompassPoint } from "@/utils/compass";
import { formatWindSpeed } from "@/utils/formatUnits";

import { WindCompass } from "./WindCompass";
import { WindStreaks } from "./WindStreaks";
import { WindVerdictBadge } from "./WindVerdictBadge";

type Props = Pick<ViewProps, "onLayout"> & {
  conditions: Conditions;
  verdict: WindVerdict;
  timeLabel: string;
  isVisible: boolean;
};

export function WindPanel({ conditions, verdict, timeLabel, isVisible, onLayout }: Props): ReactElement {
  const { windKph, gustKph } = conditions;
  const windUnit = useSetting("windUnit");
  const isNarrow = useIsNarrowWindow();
  const upwindBearingDeg = getUpwindBearingDeg(conditions);
  const downwindBearingDeg = upwindBearingDeg === null ? null : (upwindBearingDeg + 180) % 360;

  return (
    <Card onLayout={onLayout} style={[styles.card, { columnGap: isNarrow ? SPACING.sm : SPACING.md }]}>
      {windKph !== null && downwindBearingDeg !== null && (
        <WindStreaks windKph={windKph} downwindBearingDeg={downwindBearingDeg} isVisible={isVisible} />
      )}
      <WindCompass radius={isNarrow ? 40 : 56} downwindBearingDeg={downwindBearingDeg} />
      <WrappingColumn minWidth={136}>
        <View accessible aria-live="polite">
          <SectionLabel>
            {upwindBearingDeg === null ? "Wind" : `Wind from ${getCompassPoint(upwindBearingDeg)}`}
          </SectionLabel>
          <AppText variant="largeValue">{isCalm(windKph) ? CALM_TEXT : formatWindSpeed(windKph, windUnit)}</AppText>
          <AppText variant="captionStrong">{timeLabel}</AppText>
          <AppText variant="caption" color="textSecondary">
            Gusts {formatWindSpeed(gustKph, windUnit)}
          </AppText>
          {downwindBearingDeg !== null && (
            <AppText variant="caption" color="textSecondary">
              Scent carries {getCompassPoint(downwindBearingDeg)}
            </AppText>
          )}
          {(verdict === "good" || verdict === "wrong") && <WindVerdictBadge verdict={verdict} />}
        </View>
      </WrappingColumn>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "center", padding: SPACING.sm },
});
