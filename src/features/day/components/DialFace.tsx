import { memo, type ReactElement, useId } from "react";
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from "react-native-svg";

import { COMPASS_LABEL_MARGIN, CompassRose } from "@/components/CompassRose";
import type { Body } from "@/features/astronomy/coordinates";
import { buildPassPath } from "@/features/day/bodyPasses";
import { buildWindSectorsPath, TRACK_RATIOS } from "@/features/day/dialGeometry";
import type { Location } from "@/features/locations/Location";
import { useTheme } from "@/theme/ThemeContext";
import type { TimeInterval } from "@/utils/timeInterval";

type Props = {
  location: Location;
  radius: number;
  illumination: number;
  sunPass: TimeInterval | undefined;
  moonPass: TimeInterval | undefined;
};

/** The parts of the sky compass that a scrub step leaves unchanged: the ring, the preferred winds and the arcs. */
export const DialFace = memo(function DialFace({
  location,
  radius,
  illumination,
  sunPass,
  moonPass,
}: Props): ReactElement {
  const { colors } = useTheme();
  const glowId = useId();
  const size = 2 * (radius + COMPASS_LABEL_MARGIN);
  const windSectorsPath = buildWindSectorsPath(location.preferredWinds ?? [], radius);

  function renderPass(body: Body, pass: TimeInterval, color: string): ReactElement {
    const path = buildPassPath(body, location, pass, radius * TRACK_RATIOS[body]);
    return <Path d={path} fill="none" stroke={color} strokeWidth={2.5} strokeLinecap="round" />;
  }

  return (
    <Svg width={size} height={size} viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}>
      <Defs>
        <RadialGradient id={glowId}>
          <Stop offset={0.4} stopColor={colors.moonLit} stopOpacity={0.2 * illumination} />
          <Stop offset={1} stopColor={colors.moonLit} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle r={radius * TRACK_RATIOS.sun} fill={`url(#${glowId})`} />
      <CompassRose radius={radius} />
      {windSectorsPath !== "" && (
        <Path
          d={windSectorsPath}
          fill="none"
          stroke={colors.wind}
          strokeOpacity={0.8}
          strokeWidth={4}
          strokeLinecap="round"
        />
      )}
      {moonPass && renderPass("moon", moonPass, colors.textSecondary)}
      {sunPass && renderPass("sun", sunPass, colors.accent)}
    </Svg>
  );
});
