import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { Path, Svg } from "react-native-svg";

import { MAX_ACTIVITY_INDEX } from "@/features/solunar/labels";
import { useTheme } from "@/theme/ThemeContext";
import { getPointAtBearing } from "@/utils/compass";

const CELL_SIZE = 20;
const TIP_RADIUS = 8.8;
const NOTCH_RADIUS = 3.7;

function buildStarPath(starIndex: number): string {
  const vertices = Array.from({ length: 10 }, (_, vertexIndex) => {
    const { x, y } = getPointAtBearing(vertexIndex * 36, vertexIndex % 2 === 0 ? TIP_RADIUS : NOTCH_RADIUS);
    return `${(x + (starIndex + 0.5) * CELL_SIZE).toFixed(2)} ${(y + 0.54 * CELL_SIZE).toFixed(2)}`;
  });
  return `M${vertices.join("L")}Z`;
}

const STAR_PATHS = Array.from({ length: MAX_ACTIVITY_INDEX }, (_, starIndex) => buildStarPath(starIndex));

type Props = { activityIndex: number; starSize?: number };

export const ActivityIndexStars = memo(function ActivityIndexStars({
  activityIndex,
  starSize = 16,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label={`${activityIndex} of ${MAX_ACTIVITY_INDEX} stars`}>
      <Svg
        width={starSize * MAX_ACTIVITY_INDEX}
        height={starSize}
        viewBox={`0 0 ${CELL_SIZE * MAX_ACTIVITY_INDEX} ${CELL_SIZE}`}
        strokeLinejoin="round"
      >
        <Path d={STAR_PATHS.slice(0, activityIndex).join("")} fill={colors.accent} stroke={colors.accent} />
        <Path d={STAR_PATHS.slice(activityIndex).join("")} fill="none" stroke={colors.inputBorder} strokeWidth={1.2} />
      </Svg>
    </View>
  );
});
