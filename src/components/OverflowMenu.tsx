import { type ReactElement, useEffect, useState } from "react";
import { BackHandler, Platform, StyleSheet } from "react-native";
import { Menu } from "react-native-paper";

import { RADIUS } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";

import type { IconName } from "./Icon";
import { IconButton } from "./IconButton";

export type MenuItem = { title: string; icon: IconName; onPress(): void; isHidden?: boolean };

type Props = { label: string; items: MenuItem[] };

export function OverflowMenu({ label, items }: Props): ReactElement {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const button = (
    <IconButton icon="ellipsis-vertical" color="textSecondary" label={label} onPress={() => setIsOpen(true)} />
  );

  // Paper's own listener lets the same press reach the navigator, which would leave the tab.
  useEffect(() => {
    if (!isOpen || Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      setIsOpen(false);
      return true;
    });
    return () => subscription.remove();
  }, [isOpen]);

  // A Paper menu that mounts closed runs its closing animation, which cancels an opening during that time.
  if (!isOpen) return button;
  return (
    <Menu
      visible
      anchor={button}
      // In an edge-to-edge window the anchor's position already includes the status bar.
      statusBarHeight={0}
      onDismiss={() => setIsOpen(false)}
      contentStyle={[styles.menu, { borderColor: colors.controlBorder }]}
    >
      {items
        .filter(({ isHidden }) => !isHidden)
        .map(({ title, icon, onPress }) => (
          <Menu.Item
            key={title}
            title={title}
            leadingIcon={icon}
            onPress={() => {
              setIsOpen(false);
              onPress();
            }}
          />
        ))}
    </Menu>
  );
}

const styles = StyleSheet.create({
  menu: { borderRadius: RADIUS.control, borderWidth: 1 },
});
