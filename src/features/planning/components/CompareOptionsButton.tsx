import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { IconButton } from "@/components/IconButton";

export function CompareOptionsButton(): ReactElement {
  const navigation = useNavigation();
  return (
    <IconButton icon="options-outline" label="Compare options" onPress={() => navigation.navigate("CompareOptions")} />
  );
}
