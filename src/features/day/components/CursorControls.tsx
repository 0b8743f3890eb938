import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import type { TimelineCursor } from "@/features/day/hooks/useTimelineCursor";

type Props = { cursor: TimelineCursor; timeText: string; resetLabel: string };

/** The time at the cursor, and the buttons that move it. */
export function CursorControls({ cursor, timeText, resetLabel }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <AppText aria-label={`Sky at: ${timeText}`} variant="value" color="textHighlight" style={styles.time}>
        {timeText}
      </AppText>
      <CursorButtons resetLabel={resetLabel} stepCursor={cursor.stepCursor} resetCursor={cursor.resetCursor} />
    </View>
  );
}

type ButtonProps = Pick<TimelineCursor, "stepCursor" | "resetCursor"> & { resetLabel: string };

const CursorButtons = memo(function CursorButtons({ resetLabel, stepCursor, resetCursor }: ButtonProps): ReactElement {
  return (
    <>
      <IconButton icon="play-back-outline" label="30 minutes earlier" onPress={() => stepCursor(-1)} />
      <Button variant="text" label={resetLabel} onPress={resetCursor} />
      <IconButton icon="play-forward-outline" label="30 minutes later" onPress={() => stepCursor(1)} />
    </>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center" },
  time: { flexGrow: 1 },
});
