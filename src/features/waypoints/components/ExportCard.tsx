import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { useLocationStore } from "@/features/locations/hooks/useLocations";
import { buildGpx } from "@/features/waypoints/buildGpx";
import { useDeviceTimeZone, useToday } from "@/hooks/useClock";
import { useExclusiveAction } from "@/hooks/useExclusiveAction";
import { useServices } from "@/hooks/useServices";
import { useSnackbar } from "@/hooks/useSnackbar";
import { useStoreValue } from "@/hooks/useStoreValue";
import { formatCount } from "@/utils/formatCount";

export function ExportCard(): ReactElement {
  const { files } = useServices();
  const { showFailure } = useSnackbar();
  const storedLocations = useStoreValue(useLocationStore(), (state) => state.savedLocations);
  const today = useToday(useDeviceTimeZone());

  const { isRunning, runAction: exportLocations } = useExclusiveAction(async () => {
    try {
      const fileName = `moonwake-places-${today}.gpx`;
      await files.shareTextFile({ fileName, mimeType: "application/gpx+xml", text: buildGpx(storedLocations) });
    } catch (error) {
      showFailure("Couldn’t export your places. Try again.", error);
    }
  });

  return (
    <Card title="Export">
      <AppText variant="headline" color="textHighlight">
        Take your spots elsewhere
      </AppText>
      <AppText color="textSecondary">
        One GPX file holds your saved places and their options, for a GPS unit, another app or a friend.
      </AppText>
      {storedLocations.length > 0 && (
        <Button
          variant="secondary"
          label={`Export ${formatCount(storedLocations.length, "place")}`}
          icon="share-outline"
          disabled={isRunning}
          onPress={exportLocations}
        />
      )}
      <AppText variant="caption" color="textSecondary">
        {storedLocations.length > 0
          ? "Anyone who gets the file can see your exact coordinates."
          : "Once you’ve saved a place, you can export it here."}
      </AppText>
    </Card>
  );
}
