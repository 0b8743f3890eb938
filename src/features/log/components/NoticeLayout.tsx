import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { ScreenHeader } from "@/components/ScreenHeader";
import { ScreenLayout } from "@/components/ScreenLayout";

import { UnavailableNotice, type UnavailableReason } from "./UnavailableNotice";

/** Replaces the whole content of a pushed screen. */
export function NoticeLayout({ reason }: { reason: UnavailableReason }): ReactElement {
  const navigation = useNavigation();
  return (
    <ScreenLayout header={<ScreenHeader overline="Log" title="Trip" onBack={navigation.goBack} />}>
      <UnavailableNotice reason={reason} />
    </ScreenLayout>
  );
}
