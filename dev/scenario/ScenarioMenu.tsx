import { type ReactElement, useState } from "react";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ScreenLayout } from "@/components/ScreenLayout";
import { SegmentedControl } from "@/components/SegmentedControl";

import { type Scenario, SCENARIO_OPTIONS } from "./Scenario";

const DEFAULT_OPTION = "default";
const FIELD_NAMES = Object.keys(SCENARIO_OPTIONS) as (keyof Scenario)[];

type Props = { scenario: Scenario; onApply(scenario: Scenario): void };

export function ScenarioMenu({ scenario, onApply }: Props): ReactElement {
  const [draft, setDraft] = useState(scenario);
  return (
    <ScreenLayout
      header={<ScreenHeader overline="Development" title="Scenario" onBack={() => onApply(scenario)} />}
      footer={<Button label="Restart with this scenario" onPress={() => onApply(draft)} />}
    >
      {FIELD_NAMES.map((fieldName) => (
        <Card key={fieldName} title={fieldName}>
          <SegmentedControl<string>
            label={fieldName}
            options={[DEFAULT_OPTION, ...SCENARIO_OPTIONS[fieldName]].map((value) => ({ value, label: value }))}
            value={draft[fieldName] ?? DEFAULT_OPTION}
            minSegmentWidth="40%"
            onChange={(value) => setDraft({ ...draft, [fieldName]: value === DEFAULT_OPTION ? undefined : value })}
          />
        </Card>
      ))}
    </ScreenLayout>
  );
}
