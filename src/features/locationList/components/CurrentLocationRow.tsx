import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { AppText } from "@/components/AppText";
import { IconButton } from "@/components/IconButton";
import { type MenuItem, OverflowMenu } from "@/components/OverflowMenu";
import { GpsErrorNotice } from "@/features/locations/components/GpsErrorNotice";
import { getAcquisitionWarning, getFixWarning } from "@/features/locations/gpsTexts";
import { useCurrentLocationGps } from "@/features/locations/hooks/useCurrentLocationGps";
import { useLocation } from "@/features/locations/hooks/useLocations";
import { useOpenCurrentLocation } from "@/features/locations/hooks/useOpenCurrentLocation";
import { CURRENT_LOCATION_ID, CURRENT_LOCATION_NAME, type Location } from "@/features/locations/Location";
import { useSetting } from "@/features/settings/hooks/useSettings";
import { useNowMs } from "@/hooks/useClock";
import { formatAge } from "@/utils/formatDuration";

import { ForgetCurrentLocationDialog } from "./ForgetCurrentLocationDialog";
import { LocationRow } from "./LocationRow";
import { LocationSummary } from "./LocationSummary";
import { RowFrame } from "./RowFrame";

type Props = {
  isActive: boolean;
  /** Shown while there is no fix. */
  promptText: string;
  onEnterManually(): void;
};

export function CurrentLocationRow({ isActive, promptText, onEnterManually }: Props): ReactElement {
  const navigation = useNavigation();
  const location = useLocation(CURRENT_LOCATION_ID);
  const { status, requestFix } = useCurrentLocationGps();
  const { pendingStatus, openCurrentLocation } = useOpenCurrentLocation();
  const [isForgetDialogOpen, setIsForgetDialogOpen] = useState(false);
  const isSearching = status?.state === "searching";
  const menuItems: MenuItem[] = [
    { title: "Update position", icon: "locate", onPress: requestFix },
    {
      title: "Hours, wind and tides",
      icon: "compass-outline",
      onPress: () => navigation.navigate("LocationOptions", { locationId: CURRENT_LOCATION_ID }),
    },
    { title: "Turn off and forget", icon: "close-circle-outline", onPress: () => setIsForgetDialogOpen(true) },
  ];

  return (
    <>
      <RowFrame isFirst isLast>
        <LocationRow
          name={CURRENT_LOCATION_NAME}
          isActive={isActive}
          onPress={openCurrentLocation}
          action={
            location === null ? (
              <IconButton icon="locate" label="Use GPS" disabled={isSearching} onPress={openCurrentLocation} />
            ) : (
              <OverflowMenu label={`Options for ${CURRENT_LOCATION_NAME}`} items={menuItems} />
            )
          }
        >
          {location === null ? (
            <AppText variant="footnote" color="textSecondary">
              {isSearching ? "Finding your position…" : promptText}
            </AppText>
          ) : (
            <>
              <LocationSummary location={location} />
              <FixStatusText location={location} isActive={isActive} />
            </>
          )}
        </LocationRow>
      </RowFrame>
      {pendingStatus?.state === "failed" && (
        <GpsErrorNotice errorCode={pendingStatus.errorCode} onRetry={requestFix} onEnterManually={onEnterManually} />
      )}
      {isForgetDialogOpen && <ForgetCurrentLocationDialog onClose={() => setIsForgetDialogOpen(false)} />}
    </>
  );
}

function FixStatusText({ location, isActive }: { location: Location; isActive: boolean }): ReactElement {
  const { status } = useCurrentLocationGps();
  const fixAgeMs = useNowMs() - Date.parse(location.updatedAt);
  const lengthUnit = useSetting("lengthUnit");
  // An unused current location takes no fixes, so an old fix is its normal state.
  const warning = isActive ? getFixWarning(status, fixAgeMs, lengthUnit) : getAcquisitionWarning(status, lengthUnit);
  const note = status?.state === "searching" ? "Updating…" : warning?.title;
  return (
    <AppText variant="footnote" color={warning === null ? "textSecondary" : "error"}>
      Last fix {formatAge(fixAgeMs)}
      {note !== undefined && ` · ${note}`}
    </AppText>
  );
}
