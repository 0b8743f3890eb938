import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useCallback, useState } from "react";
import { FlatList, type RefreshControlProps, StyleSheet } from "react-native";

import type { Coordinates } from "@/features/coordinates/Coordinates";
import { useActivateLocation } from "@/features/locations/hooks/useActivateLocation";
import { useOpenLocation } from "@/features/locations/hooks/useOpenLocation";
import type { Location } from "@/features/locations/Location";
import { useScrollContentStyle } from "@/hooks/useScrollContentStyle";
import { CARD_GAP, SPACING } from "@/theme/metrics";

import { DeleteLocationDialog } from "./DeleteLocationDialog";
import { RenameLocationDialog } from "./RenameLocationDialog";
import { RowFrame } from "./RowFrame";
import { type LocationAction, SavedLocationRow } from "./SavedLocationRow";

/** About one screen of rows. Each row computes its own solunar day when it mounts. */
const RENDER_BATCH_SIZE = 9;
/** The height of the mounted rows, in viewports. */
const WINDOW_SIZE = 5;

type Props = {
  locations: readonly Location[];
  activeLocationId: string | undefined;
  /** The position from which the rows measure their distance and direction. */
  origin: Coordinates | null;
  header: ReactElement;
  footer: ReactElement;
  refreshControl: ReactElement<RefreshControlProps> | undefined;
};

/** The virtualized list of saved locations, with the dialogs that their menus open. */
export function LocationList(props: Props): ReactElement {
  const { locations, activeLocationId, origin, header, footer, refreshControl } = props;
  const navigation = useNavigation();
  const contentStyle = useScrollContentStyle();
  const openLocation = useOpenLocation();
  const activateLocation = useActivateLocation();
  const [dialog, setDialog] = useState<{ action: LocationAction; location: Location } | null>(null);
  const closeDialog = (): void => setDialog(null);

  const runAction = useCallback(
    (action: LocationAction, location: Location) => {
      if (action === "activate") activateLocation(location.id);
      else if (action === "edit") navigation.navigate("LocationEditor", { locationId: location.id });
      else if (action === "editOptions") navigation.navigate("LocationOptions", { locationId: location.id });
      else setDialog({ action, location });
    },
    [activateLocation, navigation],
  );

  return (
    <>
      <FlatList
        data={locations}
        renderItem={({ item, index }) => (
          <RowFrame isFirst={index === 0} isLast={index === locations.length - 1}>
            <SavedLocationRow
              location={item}
              origin={origin}
              isActive={item.id === activeLocationId}
              onOpen={openLocation}
              onAction={runAction}
            />
          </RowFrame>
        )}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        ListFooterComponent={footer}
        ListFooterComponentStyle={styles.footer}
        refreshControl={refreshControl}
        initialNumToRender={RENDER_BATCH_SIZE}
        maxToRenderPerBatch={RENDER_BATCH_SIZE}
        windowSize={WINDOW_SIZE}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[contentStyle, styles.content]}
      />
      {dialog?.action === "rename" && <RenameLocationDialog location={dialog.location} onClose={closeDialog} />}
      {dialog?.action === "delete" && <DeleteLocationDialog location={dialog.location} onClose={closeDialog} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0 },
  header: { gap: CARD_GAP, paddingBottom: SPACING.xs },
  footer: { gap: CARD_GAP, paddingTop: CARD_GAP },
});
