import type { ReactElement } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { useScrollContentStyle } from "@/hooks/useScrollContentStyle";
import { CARD_GAP } from "@/theme/metrics";

/** About one screen of rows. */
const RENDER_BATCH_SIZE = 8;
/** The height of the mounted rows, in viewports. */
const WINDOW_SIZE = 5;

type Props<Item> = {
  header: ReactElement;
  footer?: ReactElement;
  items: readonly Item[];
  renderItem(item: Item, index: number): ReactElement;
};

/** A virtualized list of cards that fills a screen. */
export function CardList<Item extends { id: string }>({
  header,
  footer,
  items,
  renderItem,
}: Props<Item>): ReactElement {
  const contentStyle = useScrollContentStyle();
  return (
    <FlatList
      data={items}
      renderItem={({ item, index }) => <View style={styles.row}>{renderItem(item, index)}</View>}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={footer}
      initialNumToRender={RENDER_BATCH_SIZE}
      maxToRenderPerBatch={RENDER_BATCH_SIZE}
      windowSize={WINDOW_SIZE}
      contentContainerStyle={[contentStyle, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  // FlatList does not count a gap in the heights that it measures, so the rows carry their own spacing.
  content: { gap: 0 },
  header: { gap: CARD_GAP },
  row: { gap: CARD_GAP, paddingTop: CARD_GAP },
});
