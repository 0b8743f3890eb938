import { Ionicons, type IoniconsIconName } from "@react-native-vector-icons/ionicons/static";
import type { ReactElement } from "react";

import type { ColorName } from "@/theme/palettes";
import { useTheme } from "@/theme/ThemeContext";

export type IconName = IoniconsIconName;

type Props = { name: IconName; size?: number; color?: ColorName };

/** A decorative icon that screen readers skip. */
export function Icon({ name, size = 20, color = "accent" }: Props): ReactElement {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
