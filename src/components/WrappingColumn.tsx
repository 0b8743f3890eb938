import type { PropsWithChildren, ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";

type Props = PropsWithChildren<{
  /** The width that the text needs at a font scale of 1. */
  minWidth: number;
}>;

/** A text column that fills the rest of a wrapping row, or moves to its own line if that is too narrow. */
export function WrappingColumn({ minWidth, children }: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  return <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: minWidth * fontScale }}>{children}</View>;
}
