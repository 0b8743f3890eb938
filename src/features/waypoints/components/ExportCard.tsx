import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { useSavedLocations } from "@/features/locations/hooks/useLocations";
import { buildGpx } from "@/features/waypoints/buildGpx";
import { useDeviceTimeZone, useToday } from "@/hooks/useClock";
import { useExclusiveAction } from "@/hooks/useExclusiveAction";
import { useServices } from "@/hooks/useServices";
import { useSnackbar } from "@/hooks/useSnackbar";
import { formatCount } from "@/utils/formatCount";

export function ExportCard(): ReactElement {
  const { files } = useServices();
  const { showFailure } = useSnackbar();
  const locations = useSavedLocations();
  const today = useToday(useDeviceTimeZone());

  const { isRunning, runAction: exportLocations } = useExclusiveAction(async () => {
    try {
      const fileName = `moonwake-places-${today}.gpx`;
      await files.shareTextFile({ fileName, mimeType: "application/gpx+xml", text: buildGpx(locations) });
    } catch (error) {
      showFailure("Couldn’t export your places. Try again.", error);
    }
  });

  return (
    <Card title="Export">
      <AppText variant="headline" color="textHighlight">
        Keep a backup
      </AppText>
      <AppText color="textSecondary">
        Your places live only on this phone. One GPX file holds them all, with their time zones, shooting hours and
        winds.
      </AppText>
      {locations.length > 0 && (
        <Button
          variant="secondary"
          label={`Export ${formatCount(locations.length, "place")}`}
          icon="share-outline"
          disabled={isRunning}
          onPress={exportLocations}
        />
      )}
      <AppText variant="caption" color="textSecondary">
        {locations.length > 0
          ? "Anyone who gets the file can see your exact coordinates."
          : "Once you’ve saved a place, you can export it here."}
      </AppText>
    </Card>
  );
}
