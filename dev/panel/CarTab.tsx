import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import Route from "lucide-react-native/icons/route";
import Wrench from "lucide-react-native/icons/wrench";
import type { ReactNode } from "react";
import { Button, ButtonGroup } from "@/components/ui/Button";
import { RowGroup } from "@/components/ui/RowGroup";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { SwitchRow } from "@/components/ui/SwitchRow";
import type { FakeControls } from "../services/createFakeServices";
import { CarSummary } from "./CarSummary";
import { ScenarioList } from "./ScenarioList";
import { usePolledValue } from "./usePolledValue";

const TRIP_DISTANCE_KM = 50;
const SPEED_OPTIONS = [
	{ value: "0", label: "Stopped" },
	{ value: "30", label: "30 km/h" },
	{ value: "100", label: "100 km/h" },
];

export function CarTab({ controls }: { controls: FakeControls }): ReactNode {
	const scenarioName = usePolledValue(controls.getActiveScenarioName);
	const isConnected = usePolledValue(controls.isAdapterConnected);
	const { vehicle, isPluggedIn, plugIn, unplug } = controls.getSimulator(scenarioName);
	const state = usePolledValue(vehicle.getState);
	const isAdapterPluggedIn = usePolledValue(isPluggedIn);

	return (
		<>
			<CarSummary scenarioName={scenarioName} state={state} isConnected={isConnected} />
			<RowGroup>
				<SwitchRow title="Ignition on" isOn={state.isIgnitionOn} onChange={vehicle.setIgnition} />
				<SwitchRow title="Engine running" isOn={state.isEngineRunning} onChange={vehicle.setEngineRunning} />
				<SwitchRow
					title="Adapter plugged in"
					isOn={isAdapterPluggedIn}
					onChange={(isOn) => (isOn ? plugIn() : unplug())}
				/>
			</RowGroup>
			<SegmentedControl
				label="Speed"
				options={SPEED_OPTIONS}
				value={String(state.speedKmPerHour)}
				onChange={(speed) => vehicle.setSpeed(Number(speed))}
			/>
			<ButtonGroup>
				<Button
					variant="secondary"
					icon={Wrench}
					label="Repair fault"
					isDisabled={state.isRepaired}
					onPress={vehicle.repairFaults}
				/>
				<Button variant="secondary" icon={RotateCcw} label="Repeat fault" onPress={vehicle.repeatFaults} />
			</ButtonGroup>
			<Button
				icon={Route}
				label={`Drive ${TRIP_DISTANCE_KM} km`}
				onPress={() => vehicle.driveDistance(TRIP_DISTANCE_KM)}
			/>
			<ScenarioList activeScenarioName={scenarioName} />
		</>
	);
}
