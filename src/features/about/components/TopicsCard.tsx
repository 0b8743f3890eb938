import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import type { Topic } from "@/features/about/aboutText";

type Props = { title: string; topics: Topic[] };

export function TopicsCard({ title, topics }: Props): ReactElement {
  return (
    <Card title={title}>
      {topics.map(({ heading, text }) => (
        <View key={heading} accessible>
          <AppText variant="bodyStrong">{heading}</AppText>
          <AppText color="textSecondary">{text}</AppText>
        </View>
      ))}
    </Card>
  );
}
