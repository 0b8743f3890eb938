import type { ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { DialogUnderlay } from "@/components/DialogUnderlay";
import { ErrorBoundary } from "@/components/ErrorBoundary";
import { TapShield } from "@/components/TapShield";
import { ThemeProvider } from "@/components/ThemeProvider";
import { useSetting } from "@/features/settings/hooks/useSettings";
import { ServicesContext, useServices } from "@/hooks/useServices";
import { RootNavigator } from "@/navigation/RootNavigator";
import { SnackbarHost } from "@/navigation/SnackbarHost";
import type { Services } from "@/services/Services";
import { StoresProvider } from "@/state/StoresProvider";

type Props = { services: Services };

export function App({ services }: Props): ReactElement {
  return (
    <ServicesContext value={services}>
      <StoresProvider>
        <ThemedApp />
      </StoresProvider>
    </ServicesContext>
  );
}

function ThemedApp(): ReactElement {
  const { reportError } = useServices();
  return (
    <ThemeProvider themeName={useSetting("theme")}>
      <GestureHandlerRootView>
        <ErrorBoundary onError={reportError}>
          <DialogUnderlay>
            <TapShield>
              <RootNavigator />
            </TapShield>
          </DialogUnderlay>
        </ErrorBoundary>
        <SnackbarHost />
      </GestureHandlerRootView>
    </ThemeProvider>
  );
}
