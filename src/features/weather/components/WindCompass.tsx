import type { ReactElement } from "react";
import { View } from "react-native";
import { Circle, Path, Svg } from "react-native-svg";

import { COMPASS_LABEL_MARGIN, CompassRose } from "@/components/CompassRose";
import { useTheme } from "@/theme/ThemeContext";
import { getCompassPoint } from "@/utils/compass";

/** An arrow that points north, for a ring of radius 1. */
const ARROW_PATH = "M0 -0.68L0.27 0.42L0 0.24L-0.27 0.42Z";

type Props = {
  radius: number;
  /** The bearing that the wind blows towards, or null for no arrow. */
  downwindBearingDeg: number | null;
};

export function WindCompass({ radius, downwindBearingDeg }: Props): ReactElement {
  const { colors } = useTheme();
  const size = 2 * (radius + COMPASS_LABEL_MARGIN);
  const label =
    downwindBearingDeg === null
      ? "Compass, no wind direction"
      : `Wind arrow pointing ${getCompassPoint(downwindBearingDeg)}`;
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={size} height={size} viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}>
        <CompassRose radius={radius} />
        {downwindBearingDeg === null ? (
          <Circle r={6} fill="none" stroke={colors.textSecondary} strokeWidth={1.5} />
        ) : (
          <Path d={ARROW_PATH} fill={colors.wind} transform={`rotate(${downwindBearingDeg}) scale(${radius})`} />
        )}
      </Svg>
    </View>
  );
}
