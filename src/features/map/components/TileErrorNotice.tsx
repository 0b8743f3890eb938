import { type ReactElement, useEffect } from "react";

import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { useServices } from "@/hooks/useServices";

type Props = { onRetry(): void };

/** Also calls `onRetry` when the device reconnects. */
export function TileErrorNotice({ onRetry }: Props): ReactElement {
  const { connectivity } = useServices();
  useEffect(
    () =>
      connectivity.subscribe(() => {
        if (connectivity.getState()) onRetry();
      }),
    [connectivity, onRetry],
  );
  return (
    <Notice
      icon="cloud-offline-outline"
      title="The map couldn’t load"
      message="You can still set the pin with the fields below."
    >
      <Button variant="secondary" label="Reload map" onPress={onRetry} />
    </Notice>
  );
}
