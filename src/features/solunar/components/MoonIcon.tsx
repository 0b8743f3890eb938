import { memo, type ReactElement, useId } from "react";
import { Circle, ClipPath, Defs, Ellipse, G, Path, RadialGradient, Stop, Svg } from "react-native-svg";

import { buildMoonPhasePath, type MoonAppearance } from "@/features/solunar/buildMoonPhasePath";
import { useTheme } from "@/theme/ThemeContext";

const DISC_RADIUS = 48;
const MIN_TEXTURED_SIZE = 32;

/** The large maria, with north up. */
const MARIA = [
  { cx: -29, cy: -6, rx: 17, ry: 26 },
  { cx: -13, cy: -24, rx: 18, ry: 15 },
  { cx: 11, cy: -21, rx: 12, ry: 12 },
  { cx: 21, cy: -6, rx: 14, ry: 12 },
  { cx: 37, cy: -15, rx: 7, ry: 9 },
  { cx: 34, cy: 8, rx: 8, ry: 12 },
  { cx: 23, cy: 14, rx: 6, ry: 7 },
  { cx: -12, cy: 16, rx: 14, ry: 12 },
  { cx: -27, cy: 21, rx: 7, ry: 7 },
  { cx: 0, cy: -7, rx: 9, ry: 6 },
];

type Props = MoonAppearance & { size: number };

/** The moon at its true phase, as seen from latitude `lat`. */
export const MoonIcon = memo(function MoonIcon({ size, ...appearance }: Props): ReactElement {
  const { colors } = useTheme();
  const litPath = buildMoonPhasePath(appearance, DISC_RADIUS);
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-52 -52 104 104">
      <Circle r={DISC_RADIUS} fill={colors.moonUnlit} stroke={colors.moonOutline} strokeWidth={130 / size} />
      <Path d={litPath} fill={colors.moonLit} />
      {size >= MIN_TEXTURED_SIZE && <MoonTexture litPath={litPath} isInverted={appearance.lat < 0} />}
    </Svg>
  );
});

function MoonTexture({ litPath, isInverted }: { litPath: string; isInverted: boolean }): ReactElement {
  const { colors } = useTheme();
  const id = useId();
  return (
    <>
      <Defs>
        <ClipPath id={`${id}lit`}>
          <Path d={litPath} />
        </ClipPath>
        <RadialGradient id={`${id}mare`}>
          <Stop offset={0.45} stopColor={colors.moonMaria} stopOpacity={0.55} />
          <Stop offset={1} stopColor={colors.moonMaria} stopOpacity={0} />
        </RadialGradient>
        <RadialGradient id={`${id}limb`}>
          <Stop offset={0.65} stopColor={colors.moonMaria} stopOpacity={0} />
          <Stop offset={1} stopColor={colors.moonMaria} stopOpacity={0.35} />
        </RadialGradient>
      </Defs>
      <G clipPath={`url(#${id}lit)`}>
        <Circle r={DISC_RADIUS} fill={`url(#${id}limb)`} />
        <G transform={`rotate(${isInverted ? 180 : 0})`}>
          {MARIA.map((mare, index) => (
            <Ellipse key={index} {...mare} fill={`url(#${id}mare)`} />
          ))}
        </G>
      </G>
    </>
  );
}
