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

import type { WidgetCountdown, WidgetDay, WidgetEntry, WidgetSummary } from "@/services/WidgetEntry";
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
  const isMedium = environment.widgetFamily === "systemMedium";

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

  function renderTimeRow(label: string, labelColor: string, timeText: string): ReactElement {
    return (
      <HStack key={label + timeText} spacing={0} modifiers={[frame({ maxHeight: Infinity })]}>
        <Text modifiers={getTextModifiers(13, labelColor, "bold")}>{label}</Text>
        <Spacer minLength={4} />
        <Text modifiers={getTextModifiers(13, colors.primary, "regular")}>{timeText}</Text>
      </HStack>
    );
  }

  function renderPeriodRows(day: WidgetDay): ReactElement[] {
    return day.periods.map((period) => renderTimeRow(period.label, colors[period.kind], period.timeText));
  }

  function renderCountdown(countdown: WidgetCountdown): ReactElement {
    const period = countdown.nextPeriod;
    return (
      <VStack alignment="leading" spacing={1}>
        <Text modifiers={getTextModifiers(12, colors[period.kind], "bold")}>{period.label}</Text>
        <Text
          countsDown
          timerInterval={{ lower: new Date(entry.startsAtMs), upper: new Date(countdown.countdownEndMs) }}
          modifiers={[monospacedDigit()].concat(getTextModifiers(26, colors.primary, "bold"))}
        />
        <Text modifiers={getTextModifiers(13, colors.primary, "regular")}>{period.timeText}</Text>
      </VStack>
    );
  }

  /** Without a countdown, the small widget lists the periods, which the medium one has in its second column. */
  function renderSummaryBody(summary: WidgetSummary): ReactElement {
    if ("nextPeriod" in summary) return renderCountdown(summary);
    if (!isMedium) return <VStack spacing={0}>{renderPeriodRows(summary.day)}</VStack>;
    return <Text modifiers={getTextModifiers(26, colors.primary, "bold")}>{summary.activityIndexLabel}</Text>;
  }

  function renderSummary(summary: WidgetSummary): ReactElement {
    const day = summary.day;
    return (
      <VStack alignment="leading" spacing={1}>
        <HStack spacing={0}>
          <Text modifiers={[font({ size: 15, weight: "bold" }), foregroundStyle(colors.primary), lineLimit(1)]}>
            {day.locationName}
          </Text>
          <Spacer minLength={4} />
          {renderPhaseIcon(day.phaseIndex)}
        </HStack>
        <HStack spacing={4}>
          <HStack spacing={0} modifiers={[accessibilityElement(), accessibilityLabel(day.spokenText)]}>
            <Text modifiers={getTextModifiers(13, colors.major, "regular")}>{"★".repeat(day.activityIndex)}</Text>
            <Text modifiers={getTextModifiers(13, colors.secondary, "regular")}>
              {"☆".repeat(5 - day.activityIndex)}
            </Text>
          </HStack>
          {day.timeZoneText !== undefined && (
            <Text modifiers={getTextModifiers(12, colors.secondary, "regular")}>{day.timeZoneText}</Text>
          )}
        </HStack>
        <Spacer minLength={0} />
        {renderSummaryBody(summary)}
        <Spacer minLength={0} />
        <HStack spacing={4}>
          <Image systemName="sun.max" size={12} color={colors.major} modifiers={[accessibilityLabel("Sun")]} />
          <Text modifiers={getTextModifiers(12, colors.secondary, "regular")}>{day.sunText}</Text>
        </HStack>
      </VStack>
    );
  }

  function renderDateColumn(day: WidgetDay): ReactElement {
    return (
      <VStack alignment="leading" spacing={0}>
        <Text modifiers={getTextModifiers(12, colors.secondary, "bold").concat(frame({ height: 18 }))}>
          {day.dateText}
        </Text>
        {renderPeriodRows(day)}
        {day.shootingText !== undefined && renderTimeRow("Shooting", colors.primary, day.shootingText)}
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
      {isMedium && renderDateColumn(entry.day)}
    </HStack>
  );
}
