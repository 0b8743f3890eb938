import { type ReactElement, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { ErrorText } from "@/components/ErrorText";
import type { Coordinates } from "@/features/coordinates/Coordinates";
import type { SaveStatus } from "@/features/locationEditor/hooks/useSaveLocation";
import {
  getDraftCoordinates,
  listUnsignedAxes,
  type LocationDraft,
  type LocationFields,
  parseLocationDraft,
} from "@/features/locationEditor/locationDraft";
import { HemisphereDialog } from "@/features/locations/components/HemisphereDialog";
import { findLikelyMirror } from "@/features/locations/findLikelyMirror";
import { useHemisphereEvidence } from "@/features/locations/hooks/useHemisphereEvidence";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { HEADER_MAX_FONT_SCALE, SPACING } from "@/theme/metrics";

const VIEW_CENTER_NOTE = "That link gives only the center of a map view, not a pin.";

type Props = {
  draft: LocationDraft;
  original: LocationFields | null;
  saveStatus: SaveStatus;
  onSave(fields: LocationFields): void;
};

export function SaveLocationFooter({ draft, original, saveStatus, onSave }: Props): ReactElement {
  const fields = parseLocationDraft(draft, original);
  // The name field can be scrolled out of view by the time the coordinates are complete.
  const lacksOnlyName = draft.name === "" && getDraftCoordinates(draft) !== null;
  const evidence = useHemisphereEvidence();
  const [mirror, setMirror] = useState<Coordinates | null>(null);
  useAnnouncement(draft.isViewCenter ? VIEW_CENTER_NOTE : null);

  function requestSave(): void {
    if (fields === null) return;
    const likelyMirror = findLikelyMirror(fields, listUnsignedAxes(draft), evidence);
    if (likelyMirror === null) return onSave(fields);
    Keyboard.dismiss();
    setMirror(likelyMirror);
  }

  return (
    <View style={styles.footer}>
      {saveStatus === "failed" && (
        <ErrorText>Couldn’t save this place. Check your phone’s storage and try again.</ErrorText>
      )}
      {draft.isViewCenter && (
        <AppText variant="caption" color="accent" maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE} style={styles.hint}>
          {VIEW_CENTER_NOTE}
        </AppText>
      )}
      {lacksOnlyName && (
        <AppText
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
          style={styles.hint}
        >
          Name this place to save it.
        </AppText>
      )}
      <Button label="Save" disabled={fields === null || saveStatus === "saving"} onPress={requestSave} />
      {mirror !== null && fields !== null && (
        <HemisphereDialog
          position={fields}
          mirror={mirror}
          onChoose={(position) => {
            setMirror(null);
            onSave({ ...fields, ...position });
          }}
          onCancel={() => setMirror(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.sm },
  hint: { textAlign: "center" },
});
