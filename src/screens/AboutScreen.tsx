import type { ReactElement } from "react";

import { ScreenHeader } from "@/components/ScreenHeader";
import { ScreenLayout } from "@/components/ScreenLayout";
import { METHOD_TOPICS, PRIVACY_TOPICS } from "@/features/about/aboutText";
import { CreditsCard } from "@/features/about/components/CreditsCard";
import { TopicsCard } from "@/features/about/components/TopicsCard";
import { VersionCard } from "@/features/about/components/VersionCard";

import type { StackScreenProps } from "./routes";

export function AboutScreen({ navigation }: StackScreenProps<"About">): ReactElement {
  return (
    <ScreenLayout header={<ScreenHeader overline="Settings" title="About" onBack={navigation.goBack} />}>
      <VersionCard />
      <TopicsCard title="Method" topics={METHOD_TOPICS} />
      <TopicsCard title="What leaves your phone" topics={PRIVACY_TOPICS} />
      <CreditsCard />
    </ScreenLayout>
  );
}
