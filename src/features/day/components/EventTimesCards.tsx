import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Columns } from "@/components/Columns";
import { DetailRow } from "@/components/DetailRow";
import type { Body } from "@/features/astronomy/coordinates";
import { useTimeFormat } from "@/features/settings/hooks/useSettings";
import { buildEventRows } from "@/features/solunar/buildEventRows";
import { getPolarMoonText, getPolarText } from "@/features/solunar/labels";
import type { SolunarDay, SolunarLocation } from "@/features/solunar/SolunarDay";

const MIN_COLUMN_WIDTH = 172;

type Props = { location: SolunarLocation; day: SolunarDay };

export function EventTimesCards({ location, day }: Props): ReactElement {
  const timeFormat = useTimeFormat(location.timeZone);
  const polarText = getPolarText(day);
  const polarMoonText = getPolarMoonText(day, location);

  function renderRows(body: Body): ReactElement[] {
    return buildEventRows(body, location, day, timeFormat).map((row, index) => <DetailRow key={index} {...row} />);
  }

  return (
    <Columns minColumnWidth={MIN_COLUMN_WIDTH}>
      <Card title="Sun" style={styles.card}>
        {polarText !== null && <AppText variant="bodyStrong">{polarText}</AppText>}
        {renderRows("sun")}
      </Card>
      <Card title="Moon" style={styles.card}>
        {polarMoonText !== null && <AppText variant="bodyStrong">{polarMoonText}</AppText>}
        {renderRows("moon")}
      </Card>
    </Columns>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingHorizontal: 11 },
});
