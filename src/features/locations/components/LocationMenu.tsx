import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { Menu } from "react-native-paper";

import type { IconName } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { RADIUS } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";

const MENU_ITEMS = [
  { action: "activate", title: "Set active", icon: "checkmark-circle-outline" },
  { action: "rename", title: "Rename", icon: "text-outline" },
  { action: "edit", title: "Edit", icon: "create-outline" },
  { action: "delete", title: "Delete", icon: "trash-outline" },
] as const satisfies { action: string; title: string; icon: IconName }[];

export type LocationAction = (typeof MENU_ITEMS)[number]["action"];

type Props = { locationName: string; isActive: boolean; onAction(action: LocationAction): void };

export function LocationMenu({ locationName, isActive, onAction }: Props): ReactElement {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const items = MENU_ITEMS.filter(({ action }) => action !== "activate" || !isActive);
  return (
    <Menu
      visible={isOpen}
      onDismiss={() => setIsOpen(false)}
      anchor={
        <IconButton
          icon="ellipsis-vertical"
          color="textSecondary"
          label={`Options for ${locationName}`}
          onPress={() => setIsOpen(true)}
        />
      }
      contentStyle={[styles.menu, { borderColor: colors.controlBorder }]}
    >
      {items.map(({ action, title, icon }) => (
        <Menu.Item
          key={action}
          title={title}
          leadingIcon={icon}
          onPress={() => {
            setIsOpen(false);
            onAction(action);
          }}
        />
      ))}
    </Menu>
  );
}

const styles = StyleSheet.create({
  menu: { borderRadius: RADIUS.control, borderWidth: 1 },
});
