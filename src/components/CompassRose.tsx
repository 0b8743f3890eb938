import { memo, type ReactElement } from "react";
import { Circle, G, Path, Text as SvgText } from "react-native-svg";

import { useTheme } from "@/theme/ThemeContext";
import { FONT_FAMILIES } from "@/theme/typography";
import { getCompassPoint, getPointAtBearing } from "@/utils/compass";

const TICK_BEARINGS_DEG = Array.from({ length: 36 }, (_, index) => index * 10);
const CARDINAL_BEARINGS_DEG = [0, 90, 180, 270];
const LABEL_FONT_SIZE = 13;
const LABEL_OFFSET = 12;

/** The space that the cardinal labels need outside the ring. */
export const COMPASS_LABEL_MARGIN = 20;

function buildTickPath(bearingDeg: number, radius: number): string {
  const outer = getPointAtBearing(bearingDeg, radius);
  const inner = getPointAtBearing(bearingDeg, radius - (bearingDeg % 30 === 0 ? 8 : 4));
  return `M${outer.x} ${outer.y}L${inner.x} ${inner.y}`;
}

type Props = { radius: number };

/** The ring, ticks and cardinal labels of a north-up compass, centred on the origin of the enclosing SVG. */
export const CompassRose = memo(function CompassRose({ radius }: Props): ReactElement {
  const { colors } = useTheme();
  const tickPath = TICK_BEARINGS_DEG.map((bearingDeg) => buildTickPath(bearingDeg, radius)).join("");
  return (
    <G>
      <Circle r={radius} fill="none" stroke={colors.accent} strokeOpacity={0.7} />
      <Path d={tickPath} stroke={colors.accent} strokeOpacity={0.7} />
      {CARDINAL_BEARINGS_DEG.map((bearingDeg) => {
        const { x, y } = getPointAtBearing(bearingDeg, radius + LABEL_OFFSET);
        return (
          <SvgText
            key={bearingDeg}
            x={x}
            y={y + LABEL_FONT_SIZE / 3}
            textAnchor="middle"
            fontFamily={FONT_FAMILIES.title}
            fontSize={LABEL_FONT_SIZE}
            fill={colors.textHighlight}
          >
            {getCompassPoint(bearingDeg)}
          </SvgText>
        );
      })}
    </G>
  );
});
