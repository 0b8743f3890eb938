import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { CREDITS, OTHER_CREDITS_TEXT } from "@/features/about/aboutText";
import { useOpenUrl } from "@/hooks/useOpenUrl";

export function CreditsCard(): ReactElement {
  const openUrl = useOpenUrl();
  return (
    <Card title="Credits">
      {CREDITS.map(({ name, description, url }) => (
        <ListRow
          key={url}
          role="link"
          label={name}
          description={description}
          accessory={<Icon name="open-outline" />}
          onPress={() => openUrl(url)}
        />
      ))}
      <AppText variant="caption" color="textSecondary">
        {OTHER_CREDITS_TEXT}
      </AppText>
    </Card>
  );
}
