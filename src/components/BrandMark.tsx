import { memo, type ReactElement } from "react";
import { Circle, Line, Path, Svg } from "react-native-svg";

import { CRESCENT_PATH, REFLECTION_LINES, RING } from "@/theme/brandMarkGeometry";
import { useTheme } from "@/theme/ThemeContext";

type Props = { size: number };

export const BrandMark = memo(function BrandMark({ size }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Circle {...RING} fill="none" stroke={colors.accent} />
      <Path d={CRESCENT_PATH} fill={colors.accent} />
      {REFLECTION_LINES.map((line) => (
        <Line key={line.y1} {...line} stroke={colors.textHighlight} strokeLinecap="round" />
      ))}
    </Svg>
  );
});
