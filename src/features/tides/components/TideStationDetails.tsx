import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { DetailRow } from "@/components/DetailRow";
import { Icon } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { Notice } from "@/components/Notice";
import type { Coordinates } from "@/features/coordinates/Coordinates";
import { formatCoordinates } from "@/features/coordinates/formatCoordinates";
import { useSetting } from "@/features/settings/hooks/useSettings";
import { DATUM_NAMES, formatQualifiedName, formatStationDistance, SOURCE_CREDITS } from "@/features/tides/stationTexts";
import type { TideStation } from "@/features/tides/TideStation";
import { getStationAttribution } from "@/features/tides/tideStations";
import { useOpenUrl } from "@/hooks/useOpenUrl";

function describeMethod({ isEstimated, offsets }: TideStation): { value: string; note: string } {
  if (isEstimated) {
    return {
      value: "Estimate",
      note: "Not from a hydrographic office. Times are rounded to 5 minutes and can differ from official tables by 20 minutes or more. Heights can differ too.",
    };
  }
  if (offsets !== null) {
    return {
      value: "From another station",
      note: "Highs and lows apply the published corrections to a reference station. Heights between them are approximate.",
    };
  }
  return { value: "From this station", note: "Computed on your phone from the station’s published constants." };
}

type Props = { location: Coordinates; station: TideStation };

export function TideStationDetails({ location, station }: Props): ReactElement {
  const openUrl = useOpenUrl();
  const lengthUnit = useSetting("lengthUnit");
  const coordFormat = useSetting("coordFormat");
  const credit = SOURCE_CREDITS[station.source];
  return (
    <>
      <Card isHighlighted>
        <AppText role="heading" variant="headline" color="textHighlight">
          {formatQualifiedName(station)}
        </AppText>
        <DetailRow
          label="Distance"
          value={formatStationDistance(location, station, lengthUnit)}
          note="The nearest station can be on another bay or river."
        />
        <DetailRow label="Position" value={formatCoordinates(station, coordFormat)} />
        <DetailRow
          label="Datum"
          value={station.datum}
          note={`Heights are measured from ${DATUM_NAMES[station.datum] ?? station.datum}. A negative height is below that level.`}
        />
        <DetailRow label="Prediction" {...describeMethod(station)} />
      </Card>
      <Notice
        icon="warning-outline"
        title="Not for navigation"
        message="These are astronomical predictions. Wind, air pressure and river flow change the real water level."
      />
      <Card title="Source">
        <ListRow
          role="link"
          label={credit.name}
          description={credit.description}
          accessory={<Icon name="open-outline" />}
          onPress={() => openUrl(credit.url)}
        />
        <AppText variant="footnote" color="textSecondary">
          {getStationAttribution(station)}
        </AppText>
      </Card>
    </>
  );
}
