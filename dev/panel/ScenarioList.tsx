import type { ReactNode } from "react";
import { Badge } from "@/components/ui/Badge";
import { ItemRow } from "@/components/ui/ItemRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Footnote, Section } from "@/components/ui/Section";
import { SCENARIO_NAMES, WIFI_SCENARIO_NAME } from "../services/fakeAdapterLink";
import { SCENARIOS, type ScenarioName } from "../simulator/scenarios/scenarios";
import { formatScenarioModel, SCENARIO_SUMMARIES } from "./scenarioText";

export function ScenarioList({ activeScenarioName }: { activeScenarioName: ScenarioName }): ReactNode {
	return (
		<Section label="Which adapter is in which car">
			<Footnote>
				{`To change car, pick its adapter on the app's Adapter tab. Wi-Fi reaches the ${formatScenarioModel(WIFI_SCENARIO_NAME)}.`}
			</Footnote>
			<RowGroup>
				{SCENARIO_NAMES.map((name) => (
					<ItemRow
						key={name}
						overline={name}
						title={formatScenarioModel(name)}
						subtitle={SCENARIO_SUMMARIES[name]}
						trailing={
							<Badge tone={name === activeScenarioName ? "primary" : "neutral"} label={SCENARIOS[name].adapterName} />
						}
					/>
				))}
			</RowGroup>
		</Section>
	);
}
