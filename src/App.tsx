import type { ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { DialogUnderlay } from "@/components/DialogUnderlay";
import { ErrorBoundary } from "@/components/ErrorBoundary";
import { WidgetSynchronizer } from "@/features/widget/components/WidgetSynchronizer";
import { RootNavigator } from "@/navigation/RootNavigator";
import { SnackbarHost } from "@/navigation/SnackbarHost";
import type { Services } from "@/services/Services";
import { ServicesContext, useServices } from "@/services/ServicesContext";
import { useSetting } from "@/state/SettingsProvider";
import { StateProviders } from "@/state/StateProviders";
import { ThemeProvider } from "@/theme/ThemeProvider";

type Props = { services: Services };

export function App({ services }: Props): ReactElement {
  return (
    <ServicesContext value={services}>
      <StateProviders>
        <ThemedApp />
      </StateProviders>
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
            <RootNavigator />
          </DialogUnderlay>
          <WidgetSynchronizer />
        </ErrorBoundary>
        <SnackbarHost />
      </GestureHandlerRootView>
    </ThemeProvider>
  );
}
