import { type ReactElement, useState } from "react";

import { Button } from "@/components/Button";
import { ConfirmDialog } from "@/components/ConfirmDialog";
import { IconButton } from "@/components/IconButton";
import { Notice } from "@/components/Notice";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ScreenLayout } from "@/components/ScreenLayout";
import { CardList } from "@/features/log/components/CardList";
import { EntryRow } from "@/features/log/components/EntryRow";
import { NoticeLayout } from "@/features/log/components/NoticeLayout";
import { TripSummaryCard } from "@/features/log/components/TripSummaryCard";
import { useTrip, useTripStore } from "@/features/log/hooks/useTrips";
import { getStartDate } from "@/features/log/Trip";
import { WeatherAttribution } from "@/features/weather/components/WeatherAttribution";
import { useSnackbar } from "@/hooks/useSnackbar";
import { formatDate } from "@/utils/formatDate";

import type { StackScreenProps } from "./routes";

export function TripScreen({ navigation, route }: StackScreenProps<"Trip">): ReactElement {
  const { tripId } = route.params;
  const store = useTripStore();
  const trip = useTrip(tripId);
  const { showMessage, showFailure } = useSnackbar();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  if (trip === null) return <NoticeLayout reason="tripDeleted" />;

  async function deleteTrip(): Promise<void> {
    setIsConfirmingDeletion(false);
    try {
      await store.deleteTrip(tripId);
      showMessage("Trip deleted");
      navigation.popTo("Tabs");
    } catch (error) {
      showFailure("Couldn’t delete this trip. Check your phone’s storage and try again.", error);
    }
  }

  const actions = (
    <>
      <IconButton
        icon="create-outline"
        label="Edit trip"
        onPress={() => navigation.navigate("TripEditor", { tripId })}
      />
      <IconButton icon="trash-outline" label="Delete trip" onPress={() => setIsConfirmingDeletion(true)} />
    </>
  );
  const listHeader = (
    <>
      <TripSummaryCard trip={trip} />
      <Button icon="add" label="Catch or sighting" onPress={() => navigation.navigate("EntryEditor", { tripId })} />
      {trip.entries.length === 0 && (
        <Notice
          icon="hourglass-outline"
          title="Nothing logged"
          message="That’s worth keeping: the quiet hours count in What works too."
        />
      )}
    </>
  );

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          overline={formatDate(getStartDate(trip), "monthDayYear")}
          title="Trip"
          onBack={navigation.goBack}
          actions={actions}
        />
      }
      isScrollable={false}
    >
      <CardList
        header={listHeader}
        items={trip.entries}
        renderItem={(entry) => <EntryRow trip={trip} entry={entry} />}
        footer={trip.entries.some(({ weather }) => weather !== null) ? <WeatherAttribution /> : undefined}
      />
      {isConfirmingDeletion && (
        <ConfirmDialog
          title="Delete this trip?"
          message="Its hours, entries and notes leave your log. This can’t be undone."
          confirmLabel="Delete"
          onConfirm={deleteTrip}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
    </ScreenLayout>
  );
}
