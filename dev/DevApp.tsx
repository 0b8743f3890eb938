import { type ReactElement, useEffect, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { App } from "@/App";
import { ThemeProvider } from "@/components/ThemeProvider";
import { ServicesContext } from "@/hooks/useServices";
import type { Services } from "@/services/Services";

import { addDeveloperMenuItem } from "./addDeveloperMenuItem";
import { SampleWeatherStrip } from "./browser/SampleWeatherStrip";
import { loadBaseServices } from "./loadBaseServices";
import { applyScenario } from "./scenario/applyScenario";
import { parseScenario, type Scenario } from "./scenario/Scenario";
import { ScenarioMenu } from "./scenario/ScenarioMenu";

const IS_BROWSER = Platform.OS === "web";

export function DevApp(): ReactElement | null {
  const [baseServices, setBaseServices] = useState<Services | null>(null);
  const [scenario, setScenario] = useState<Scenario>(() => (IS_BROWSER ? parseScenario(window.location.search) : {}));
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [services, setServices] = useState<Services | null>(null);

  useEffect(() => {
    if (baseServices === null) return;
    // The browser's weather is always a fake, which must follow the scenario's clock.
    const weather = scenario.weather ?? (IS_BROWSER ? "normal" : undefined);
    applyScenario(baseServices, { ...scenario, weather }).then(setServices, console.error);
  }, [baseServices, scenario]);

  useEffect(() => {
    loadBaseServices().then(setBaseServices, console.error);
    if (!IS_BROWSER) addDeveloperMenuItem("Scenarios", () => setIsMenuOpen(true)).catch(console.error);
  }, []);

  function restartWithScenario(nextScenario: Scenario): void {
    setServices(null);
    setScenario({ ...nextScenario });
    setIsMenuOpen(false);
  }

  if (services === null) return null;
  if (isMenuOpen) {
    return (
      <ServicesContext value={services}>
        <ThemeProvider themeName="dark">
          <ScenarioMenu scenario={scenario} onApply={restartWithScenario} />
        </ThemeProvider>
      </ServicesContext>
    );
  }
  return (
    <View style={styles.root}>
      {IS_BROWSER && <SampleWeatherStrip onPress={() => setIsMenuOpen(true)} />}
      <App services={services} />
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
