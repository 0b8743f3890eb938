import { type ReactElement, useId } from "react";
import { StyleSheet, View } from "react-native";
import { Circle, Defs, Path, RadialGradient, Stop, Svg } from "react-native-svg";

import { COMPASS_LABEL_MARGIN, CompassRose } from "@/components/CompassRose";
import { MoonIcon } from "@/features/solunar/components/MoonIcon";
import type { SolunarDay, SolunarLocation } from "@/features/solunar/SolunarDay";
import { useTheme } from "@/theme/ThemeContext";
import type { TimeInterval } from "@/utils/timeInterval";

import { BodyTrack } from "./BodyTrack";

// Fractions of the radius of the compass ring.
const SUN_TRACK_RATIO = 0.79;
const MOON_TRACK_RATIO = 0.61;
const MOON_DISC_RATIO = 0.42;

type Props = {
  location: SolunarLocation;
  day: SolunarDay;
  dateInterval: TimeInterval;
  timestampMs: number;
  /** The bearing that the wind blows from, or null for calm or unknown wind. */
  windDirDeg: number | null;
  size: number;
};

/** The drawing of the sky compass. It is decorative: the readouts of `SkyCompass` state the same values. */
export function SkyDial({ location, day, dateInterval, timestampMs, windDirDeg, size }: Props): ReactElement {
  const { colors } = useTheme();
  const glowId = useId();
  const radius = size / 2 - COMPASS_LABEL_MARGIN;
  const trackProps = { observer: location, dateInterval, timestampMs };

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}>
        <Defs>
          <RadialGradient id={glowId}>
            <Stop offset={0.4} stopColor={colors.moonLit} stopOpacity={0.2 * day.illumination} />
            <Stop offset={1} stopColor={colors.moonLit} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle r={radius * SUN_TRACK_RATIO} fill={`url(#${glowId})`} />
        {[SUN_TRACK_RATIO, MOON_TRACK_RATIO].map((ratio) => (
          <Circle
            key={ratio}
            r={radius * ratio}
            fill="none"
            stroke={colors.textSecondary}
            strokeOpacity={0.3}
            strokeDasharray="1.5 5"
          />
        ))}
        <CompassRose radius={radius} />
        <BodyTrack body="moon" radius={radius * MOON_TRACK_RATIO} {...trackProps} />
        <BodyTrack body="sun" radius={radius * SUN_TRACK_RATIO} {...trackProps} />
        {windDirDeg !== null && (
          <Path d={`M0 ${-radius + 20}l-9 -22l9 5l9 -5Z`} transform={`rotate(${windDirDeg})`} fill={colors.wind} />
        )}
      </Svg>
      <View style={styles.center}>
        <MoonIcon
          size={2 * radius * MOON_DISC_RATIO}
          illumination={day.illumination}
          isWaxing={day.isWaxing}
          lat={location.lat}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  center: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
});
