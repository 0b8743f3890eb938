import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Circle, Path, Svg } from "react-native-svg";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Segment } from "@/components/Segment";
import { WIND_DIRECTIONS, type WindDirection } from "@/features/locations/Location";
import { WIND_SECTOR_DEG } from "@/features/weather/forecast/preferredWinds";
import { useTheme } from "@/theme/ThemeContext";
import { getPointAtBearing } from "@/utils/compass";

const RING_RADIUS = 94;
const BUTTON_SIZE = 54;
const SIZE = 2 * RING_RADIUS + BUTTON_SIZE;
/** Points from north towards the centre. */
const ARROW_PATH = "M0 -28l-9 -28l9 6l9 -6Z";

type Props = { directions: WindDirection[]; onChange(directions: WindDirection[]): void };

export function WindDirectionPicker({ directions, onChange }: Props): ReactElement {
  const { colors } = useTheme();

  function toggleDirection(toggledDirection: WindDirection): void {
    onChange(
      WIND_DIRECTIONS.filter((direction) =>
        direction === toggledDirection ? !directions.includes(direction) : directions.includes(direction),
      ),
    );
  }

  return (
    <Card title="Preferred winds">
      <AppText variant="caption" color="textSecondary">
        Pick the directions that a good wind blows from. Moonwake marks the hours and periods that have one.
      </AppText>
      <View style={styles.compass}>
        <Svg aria-hidden width={SIZE} height={SIZE} viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}>
          <Circle r={RING_RADIUS} fill="none" stroke={colors.accentBorder} />
          <Circle r={5} fill={colors.accent} />
          {directions.map((direction) => (
            <Path
              key={direction}
              d={ARROW_PATH}
              fill={colors.wind}
              transform={`rotate(${WIND_DIRECTIONS.indexOf(direction) * WIND_SECTOR_DEG})`}
            />
          ))}
        </Svg>
        {WIND_DIRECTIONS.map((direction, index) => {
          const { x, y } = getPointAtBearing(index * WIND_SECTOR_DEG, RING_RADIUS);
          return (
            <Segment
              key={direction}
              role="checkbox"
              label={direction}
              spokenLabel={`Wind from ${direction}`}
              isSelected={directions.includes(direction)}
              onPress={() => toggleDirection(direction)}
              style={[styles.button, { left: RING_RADIUS + x, top: RING_RADIUS + y }]}
            />
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  compass: { width: SIZE, height: SIZE, alignSelf: "center" },
  button: { position: "absolute", width: BUTTON_SIZE, height: BUTTON_SIZE, borderRadius: BUTTON_SIZE / 2 },
});
