import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { ErrorText } from "@/components/ErrorText";
import type { SaveStatus } from "@/features/locationEditor/hooks/useSaveLocation";
import {
  getDraftCoordinates,
  type LocationDraft,
  type LocationFields,
  parseLocationDraft,
} from "@/features/locationEditor/locationDraft";
import { SPACING } from "@/theme/metrics";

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
  return (
    <View style={styles.footer}>
      {saveStatus === "failed" && (
        <ErrorText>Couldn’t save this place. Check your phone’s storage and try again.</ErrorText>
      )}
      {lacksOnlyName && (
        <AppText variant="caption" color="textSecondary" style={styles.hint}>
          Name this place to save it.
        </AppText>
      )}
      <Button
        label="Save"
        disabled={fields === null || saveStatus === "saving"}
        onPress={() => fields && onSave(fields)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.sm },
  hint: { textAlign: "center" },
});
