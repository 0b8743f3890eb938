import { Ellipse, HStack, Image, Rectangle, Spacer, Text, VStack, ZStack } from "@expo/ui/swift-ui";
import {
  accessibilityElement,
  accessibilityLabel,
  background,
  clipShape,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  luminanceToAlpha,
  minimumScaleFactor,
  monospacedDigit,
  padding,
  type ViewModifier,
  widgetURL,
} from "@expo/ui/swift-ui/modifiers";
import type { WidgetEnvironment } from "expo-widgets";
import type { ReactElement } from "react";

import type { WidgetDay, WidgetEntry, WidgetSummary } from "@/services/WidgetEntry";
import type { WidgetColors } from "@/theme/widgetColors";

/** WidgetKit renders its placeholder with empty props. */
type Props = { entry?: WidgetEntry; colors?: WidgetColors };

/**
 * The "widget" directive compiles this function to a string that the extension evaluates, with the exports of
 * `@expo/ui` as globals. The body can use nothing else from module scope, and no syntax that needs a Babel helper.
 */
export function IosWidgetLayout(props: Props, environment: WidgetEnvironment): ReactElement {
  "widget";

  if (props.entry === undefined || props.colors === undefined) {
    return (
      <Text modifiers={[containerBackground({ type: "material", material: "regular" }, "widget")]}>Add a place</Text>
    );
  }
  const entry = props.entry;
  const colors = props.colors;

  function getTextModifiers(size: number, color: string, weight: "regular" | "bold"): ViewModifier[] {
    return [font({ size, weight }), foregroundStyle(color), lineLimit(1), minimumScaleFactor(0.7)];
  }

  function renderPhaseIcon(phaseIndex: number): ReactElement {
    const fillShape = (isLit: boolean): ViewModifier => foregroundStyle(isLit ? colors.primary : colors.unlit);
    const isGibbous = phaseIndex === 3 || phaseIndex === 5;
    const modifiers = [frame({ width: 18, height: 18 }), clipShape("circle")];
    // A tinted home screen keeps only opacity, which would make every phase a full disc.
    if (environment.widgetRenderingMode === "accented") modifiers.push(luminanceToAlpha());
    return (
      <ZStack modifiers={modifiers}>
        <HStack spacing={0}>
          <Rectangle modifiers={[fillShape(phaseIndex >= 4)]} />
          <Rectangle modifiers={[fillShape(phaseIndex >= 1 && phaseIndex <= 4)]} />
        </HStack>
        {phaseIndex % 2 === 1 && <Ellipse modifiers={[fillShape(isGibbous), frame({ width: 9, height: 18 })]} />}
      </ZStack>
    );
  }

  function renderSummary(summary: WidgetSummary): ReactElement {
    const day = summary.day;
    const period = summary.nextPeriod;
    return (
      <VStack alignment="leading" spacing={1}>
        <HStack spacing={0}>
          <Text modifiers={[font({ size: 15, weight: "bold" }), foregroundStyle(colors.primary), lineLimit(1)]}>
            {day.locationName}
          </Text>
          <Spacer minLength={4} />
          {renderPhaseIcon(day.phaseIndex)}
        </HStack>
        <HStack spacing={0} modifiers={[accessibilityElement(), accessibilityLabel(day.spokenText)]}>
          <Text modifiers={getTextModifiers(13, colors.major, "regular")}>{"★".repeat(day.activityIndex)}</Text>
          <Text modifiers={getTextModifiers(13, colors.secondary, "regular")}>{"☆".repeat(5 - day.activityIndex)}</Text>
        </HStack>
        <Spacer minLength={0} />
        <Text modifiers={getTextModifiers(12, colors[period.kind], "bold")}>{period.label}</Text>
        <Text
          countsDown
          timerInterval={{ lower: new Date(entry.startsAtMs), upper: new Date(summary.countdownEndMs) }}
          modifiers={[monospacedDigit()].concat(getTextModifiers(26, colors.primary, "bold"))}
        />
        <Text modifiers={getTextModifiers(13, colors.primary, "regular")}>{period.timeText}</Text>
        <Spacer minLength={0} />
        <HStack spacing={4}>
          <Image systemName="sun.max" size={12} color={colors.major} modifiers={[accessibilityLabel("Sun")]} />
          <Text modifiers={getTextModifiers(12, colors.secondary, "regular")}>{day.sunText}</Text>
        </HStack>
      </VStack>
    );
  }

  function renderPeriodList(day: WidgetDay): ReactElement {
    return (
      <VStack alignment="leading" spacing={0}>
        <Text modifiers={getTextModifiers(12, colors.secondary, "bold").concat(frame({ height: 18 }))}>
          {day.dateText}
        </Text>
        {day.periods.map((period, index) => (
          <HStack key={index} spacing={0} modifiers={[frame({ maxHeight: Infinity })]}>
            <Text modifiers={getTextModifiers(13, colors[period.kind], "bold")}>{period.label}</Text>
            <Spacer minLength={4} />
            <Text modifiers={getTextModifiers(13, colors.primary, "regular")}>{period.timeText}</Text>
          </HStack>
        ))}
      </VStack>
    );
  }

  function renderMessage(message: string): ReactElement {
    return (
      <VStack alignment="leading" spacing={4}>
        <Text modifiers={getTextModifiers(12, colors.major, "bold")}>MOONWAKE</Text>
        <Text modifiers={[font({ size: 19, weight: "bold" }), foregroundStyle(colors.primary)]}>{message}</Text>
      </VStack>
    );
  }

  // iOS 16 has neither content margins nor container backgrounds.
  const supportsContainerBackground = environment.widgetContentMargins !== undefined;
  const rootModifiers = [
    padding({ horizontal: 15, vertical: 13 }),
    frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: "leading" }),
    supportsContainerBackground ? containerBackground(colors.background, "widget") : background(colors.background),
    widgetURL(entry.url),
  ];
  if ("message" in entry) return <HStack modifiers={rootModifiers}>{renderMessage(entry.message)}</HStack>;
  return (
    <HStack spacing={20} modifiers={rootModifiers}>
      {renderSummary(entry)}
      {environment.widgetFamily === "systemMedium" && renderPeriodList(entry.day)}
    </HStack>
  );
}
