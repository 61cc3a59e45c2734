import Engine from "lucide-react-native/icons/engine";
import Wrench from "lucide-react-native/icons/wrench";
import type { ReactNode } from "react";
import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Flex";
import { Text } from "@/components/ui/Text";
import { SCENARIOS, type ScenarioName } from "../simulator/scenarios/scenarios";
import type { VehicleState } from "../simulator/vehicle/vehicle";
import { formatScenarioModel } from "./scenarioText";

interface CarSummaryProps {
	scenarioName: ScenarioName;
	state: VehicleState;
	isConnected: boolean;
}

export function CarSummary({ scenarioName, state: { ecus, isRepaired }, isConnected }: CarSummaryProps): ReactNode {
	const codes = new Set(ecus.flatMap((ecu) => [...ecu.storedCodes, ...ecu.pendingCodes]));
	return (
		<Card isRaised>
			<Column gap={2}>
				<Text variant="label" color={isConnected ? "success" : "textTertiary"}>
					{SCENARIOS[scenarioName].adapterName} · {isConnected ? "Connected" : "Not connected"}
				</Text>
				<Text variant="subheading">{formatScenarioModel(scenarioName)}</Text>
				<Text variant="monoCaption" color="textSecondary">
					{[...codes].join(" · ") || "No stored or pending codes"}
				</Text>
			</Column>
			<Row wrap gap={6}>
				<Badge tone="neutral" label={`${ecus[0]?.distanceSinceClearKm} km since clear`} />
				{ecus.some((ecu) => ecu.isMilOn) && <Badge tone="warning" icon={Engine} label="Light on" />}
				{isRepaired && <Badge tone="success" icon={Wrench} label="Fixed" />}
			</Row>
		</Card>
	);
}
