import { type ReactElement, useMemo } from "react";
import { Circle, G, Path } from "react-native-svg";

import type { Body, Observer } from "@/features/astronomy/coordinates";
import { getHorizontalPosition } from "@/features/astronomy/getHorizontalPosition";
import { buildPassPath, findBodyPasses } from "@/features/day/bodyPasses";
import type { ColorName } from "@/theme/palettes";
import { useTheme } from "@/theme/ThemeContext";
import { getPointAtBearing } from "@/utils/compass";
import type { TimeInterval } from "@/utils/timeInterval";

const APPEARANCES: Record<Body, { arcColor: ColorName; markerColor: ColorName; markerRadius: number }> = {
  sun: { arcColor: "accent", markerColor: "sun", markerRadius: 8 },
  moon: { arcColor: "textSecondary", markerColor: "textPrimary", markerRadius: 5.5 },
};

type Props = { body: Body; observer: Observer; dateInterval: TimeInterval; timestampMs: number; radius: number };

/** The arc of the current, next or last pass of `body`, and its marker, which is hollow below the horizon. */
export function BodyTrack({ body, observer, dateInterval, timestampMs, radius }: Props): ReactElement {
  const { colors } = useTheme();
  const { arcColor, markerColor, markerRadius } = APPEARANCES[body];
  const passes = useMemo(() => findBodyPasses(body, observer, dateInterval), [body, observer, dateInterval]);
  const pass = passes.find(({ endMs }) => endMs > timestampMs) ?? passes.at(-1);
  const { azimuthDeg, isAboveHorizon } = getHorizontalPosition(body, timestampMs, observer);
  const { x, y } = getPointAtBearing(azimuthDeg, radius);

  return (
    <G>
      {pass !== undefined && (
        <Path
          d={buildPassPath(body, observer, pass, radius)}
          fill="none"
          stroke={colors[arcColor]}
          strokeWidth={2.5}
          strokeLinecap="round"
        />
      )}
      {isAboveHorizon && <Circle cx={x} cy={y} r={markerRadius * 1.9} fill={colors[markerColor]} opacity={0.2} />}
      <Circle
        cx={x}
        cy={y}
        r={markerRadius}
        fill={isAboveHorizon ? colors[markerColor] : colors.backgroundTop}
        stroke={colors[markerColor]}
        strokeWidth={1.5}
      />
    </G>
  );
}
