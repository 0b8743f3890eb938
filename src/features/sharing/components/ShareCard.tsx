import type { ReactElement, Ref } from "react";
import { StyleSheet, View } from "react-native";

import { BrandMark } from "@/components/BrandMark";
import { ScreenBackground } from "@/components/ScreenBackground";
import { buildDaySummary } from "@/features/sharing/buildDaySummary";
import type { SeasonRow } from "@/features/sharing/buildSeasonRows";
import type { SharedContent } from "@/features/sharing/SharedContent";
import { formatZones, getShootingNote, getTideNote } from "@/features/sharing/sharedNotes";
import { ActivityIndexStars } from "@/features/solunar/components/ActivityIndexStars";
import { MoonIcon } from "@/features/solunar/components/MoonIcon";
import { TimelineBar } from "@/features/solunar/components/TimelineBar";
import { RADIUS, SPACING } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";

import { ShareCardTimes } from "./ShareCardTimes";
import { UnscaledText } from "./UnscaledText";

type Props = { row: SeasonRow; content: SharedContent; imageRef?: Ref<View> };

/**
 * The shared image. It is an opaque rectangle, because messaging apps fill transparent corners with black or white.
 * It does not use `Card`, whose blur depends on views outside the capture.
 */
export function ShareCard({ row, content, imageRef }: Props): ReactElement {
  const { colors } = useTheme();
  const { day } = row;
  const { location, locationName, coordinatesText } = content;
  const summary = buildDaySummary(row, content);
  const zoneNote = `Times in ${formatZones(location, [row])}`;
  const notes = [zoneNote, getShootingNote(location), getTideNote(location)].filter((note) => note !== null);
  return (
    <View ref={imageRef} collapsable={false} style={styles.image}>
      <ScreenBackground />
      <View style={[styles.frame, { borderColor: colors.accentBorder }]}>
        <View style={styles.brand}>
          <BrandMark size={22} />
          <UnscaledText variant="wordmark" color="accent" style={styles.wordmark}>
            Moonwake
          </UnscaledText>
        </View>
        <View style={styles.section}>
          <UnscaledText variant="smallTitle" color="textHighlight">
            {locationName}
          </UnscaledText>
          {coordinatesText !== null && (
            <UnscaledText variant="footnote" color="textSecondary">
              {coordinatesText}
            </UnscaledText>
          )}
          <View
            style={[styles.badge, { borderColor: colors.controlBorder, backgroundColor: colors.controlBackground }]}
          >
            <UnscaledText variant="label" color="accent">
              {summary.dateText}
            </UnscaledText>
          </View>
        </View>
        <View style={styles.activityIndex}>
          <MoonIcon size={68} illumination={day.illumination} isWaxing={day.isWaxing} lat={location.lat} />
          <View style={styles.section}>
            <UnscaledText variant="largeHeadline" color="textHighlight">
              {summary.indexLabel}
            </UnscaledText>
            <ActivityIndexStars activityIndex={day.index} starSize={21} />
            <UnscaledText variant="footnote" color="textSecondary">
              {summary.phaseText}
            </UnscaledText>
          </View>
        </View>
        <TimelineBar day={day} timeZone={location.timeZone} height={20} />
        <ShareCardTimes summary={summary} />
        <View style={styles.section}>
          {notes.map((note) => (
            <UnscaledText key={note} variant="footnote" color="textSecondary">
              {note}
            </UnscaledText>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  image: { padding: SPACING.sm },
  frame: {
    borderRadius: RADIUS.control,
    borderWidth: 1,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.sm,
    gap: SPACING.md,
  },
  brand: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: SPACING.sm },
  wordmark: { fontSize: 13 },
  section: { flexShrink: 1, alignItems: "center", gap: SPACING.xs },
  badge: { borderRadius: RADIUS.control, borderWidth: 1, paddingVertical: SPACING.xs, paddingHorizontal: SPACING.md },
  activityIndex: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: SPACING.md },
});
