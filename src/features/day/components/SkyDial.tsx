import { memo, type ReactElement, useMemo } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import Svg, { Path } from "react-native-svg";

import { COMPASS_LABEL_MARGIN } from "@/components/CompassRose";
import type { Body } from "@/features/astronomy/coordinates";
import type { HorizontalPosition } from "@/features/astronomy/getHorizontalPosition";
import { findBodyPasses } from "@/features/day/bodyPasses";
import { TRACK_RATIOS } from "@/features/day/dialGeometry";
import type { Location } from "@/features/locations/Location";
import { MoonIcon } from "@/features/solunar/components/MoonIcon";
import type { SolunarDay } from "@/features/solunar/SolunarDay";
import { useTheme } from "@/theme/ThemeContext";
import type { TimeInterval } from "@/utils/timeInterval";

import { DialFace } from "./DialFace";

/** A fraction of the radius of the compass ring. */
const MOON_DISC_RATIO = 0.39;
const WIND_ARROW_SIZE = 18;

type Props = {
  location: Location;
  day: SolunarDay;
  dateInterval: TimeInterval;
  timestampMs: number;
  positions: Record<Body, HorizontalPosition>;
  /** The bearing that the wind blows from, or null for calm or unknown wind. */
  windDirDeg: number | null;
  size: number;
};

/** Returns the current, next or last pass of `body`. */
function useBodyPass(body: Body, { location, dateInterval, timestampMs }: Props): TimeInterval | undefined {
  const passes = useMemo(() => findBodyPasses(body, location, dateInterval), [body, location, dateInterval]);
  return passes.find(({ endMs }) => endMs > timestampMs) ?? passes.at(-1);
}

/** Returns the transform that moves a centred view `distance` along `bearingDeg`. */
function getPolarStyle(bearingDeg: number, distance: number): ViewStyle {
  return { transform: [{ rotate: `${bearingDeg}deg` }, { translateY: -distance }] };
}

/**
 * The drawing of the sky compass. It is decorative: the readouts of `SkyCompass` state the same values. The markers are
 * views over the face, so that a scrub step redraws no SVG.
 */
export function SkyDial(props: Props): ReactElement {
  const { location, day, positions, windDirDeg, size } = props;
  const { colors } = useTheme();
  const radius = size / 2 - COMPASS_LABEL_MARGIN;
  const sunPass = useBodyPass("sun", props);
  const moonPass = useBodyPass("moon", props);

  function renderMarker(body: Body, color: string): ReactElement {
    const { azimuthDeg, isAboveHorizon } = positions[body];
    const colorStyle = { borderColor: color, backgroundColor: isAboveHorizon ? color : colors.backgroundTop };
    return <View style={[styles[body], colorStyle, getPolarStyle(azimuthDeg, radius * TRACK_RATIOS[body])]} />;
  }

  return (
    <View aria-hidden>
      <DialFace
        location={location}
        radius={radius}
        illumination={day.illumination}
        sunPass={sunPass}
        moonPass={moonPass}
      />
      <View style={styles.center}>
        <MoonIcon
          size={2 * radius * MOON_DISC_RATIO}
          illumination={day.illumination}
          isWaxing={day.isWaxing}
          lat={location.lat}
        />
        {windDirDeg !== null && (
          <View style={[styles.windArrow, getPolarStyle(windDirDeg, radius - WIND_ARROW_SIZE / 3)]}>
            <WindArrow />
          </View>
        )}
        {renderMarker("moon", colors.textPrimary)}
        {renderMarker("sun", colors.sun)}
      </View>
    </View>
  );
}

const WindArrow = memo(function WindArrow(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={WIND_ARROW_SIZE} height={WIND_ARROW_SIZE} viewBox="0 0 18 18">
      <Path d="M9 17.5L1.5 0.5L9 4.5L16.5 0.5Z" fill={colors.wind} stroke={colors.backgroundTop} />
    </Svg>
  );
});

const styles = StyleSheet.create({
  center: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
  windArrow: { position: "absolute" },
  sun: { position: "absolute", width: 15, height: 15, borderRadius: 8, borderWidth: 1.5 },
  moon: { position: "absolute", width: 11, height: 11, borderRadius: 6, borderWidth: 1.5 },
});
