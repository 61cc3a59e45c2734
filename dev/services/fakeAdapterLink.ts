import type { AdapterLink } from "@/services/adapterLink/adapterLink";
import { createAdapterLink } from "@/services/adapterLink/createAdapterLink";
import type { TcpSocket } from "@/services/adapterLink/tcpTransport";
import type { LatencyProfile } from "../simulator/link/latency";
import { SCENARIOS, type ScenarioName } from "../simulator/scenarios/scenarios";
import { createSimulator, type Simulator } from "../simulator/simulator";
import { createFakeBleManager } from "./fakeBleManager";
import { buildAdapterPeripheral, UNRELATED_PERIPHERALS } from "./fakePeripherals";
import { createFakeSocket } from "./fakeSocket";

export const WIFI_SCENARIO_NAME: ScenarioName = "misfire";
export const SCENARIO_NAMES = Object.keys(SCENARIOS) as ScenarioName[];

export interface AdapterControls {
	getSimulator(scenarioName: ScenarioName): Simulator;
	/** Returns the simulator that was connected last, or `misfire` before any connection. */
	getActiveSimulator(): Simulator;
	getActiveScenarioName(): ScenarioName;
	/** True while the phone has a Bluetooth or Wi-Fi connection to the active simulator. */
	isAdapterConnected(): boolean;
	setBluetoothPermission(isGranted: boolean): void;
	/** Turning Bluetooth off drops a live connection. */
	setBluetoothEnabled(isEnabled: boolean): void;
	/** Making Wi-Fi unreachable drops a live connection. */
	setWifiReachable(isReachable: boolean): void;
}

/** The production adapter link over a fake BLE manager and an in-process socket, which both reach simulators. */
export function createFakeAdapterLink(latencyProfile: LatencyProfile): {
	adapterLink: AdapterLink;
	controls: AdapterControls;
} {
	const simulators: Partial<Record<ScenarioName, Simulator>> = {};
	const openSockets = new Set<TcpSocket>();
	let activeScenarioName = WIFI_SCENARIO_NAME;
	let isPermissionGranted = true;
	let isWifiReachable = true;

	function getSimulator(scenarioName: ScenarioName): Simulator {
		simulators[scenarioName] ??= createSimulator({ scenario: SCENARIOS[scenarioName], latencyProfile });
		return simulators[scenarioName];
	}

	const adapters = SCENARIO_NAMES.map((id, index) =>
		buildAdapterPeripheral({ id, name: SCENARIOS[id].adapterName, rssi: -48 - 2 * index }, () => getSimulator(id)),
	);
	const bleManager = createFakeBleManager([...UNRELATED_PERIPHERALS, ...adapters], (deviceId) => {
		activeScenarioName = SCENARIO_NAMES.find((name) => name === deviceId) ?? activeScenarioName;
	});

	const adapterLink = createAdapterLink({
		createBleManager: () => bleManager,
		createConnection: (_options, onConnect) => {
			const simulator = getSimulator(WIFI_SCENARIO_NAME);
			const isReachable = isWifiReachable && simulator.isPluggedIn();
			if (isReachable) activeScenarioName = WIFI_SCENARIO_NAME;
			const socket = createFakeSocket(isReachable ? simulator : null, onConnect);
			openSockets.add(socket);
			socket.on("close", () => openSockets.delete(socket));
			return socket;
		},
		requestPermissions: async (permissions) =>
			Object.fromEntries(permissions.map((permission) => [permission, isPermissionGranted ? "granted" : "blocked"])),
		platform: { OS: "android", Version: 36 },
		appState: { currentState: "active", addEventListener: () => ({ remove: () => undefined }) },
	});

	return {
		adapterLink,
		controls: {
			getSimulator,
			getActiveSimulator: () => getSimulator(activeScenarioName),
			getActiveScenarioName: () => activeScenarioName,
			isAdapterConnected: () => openSockets.size > 0 || bleManager.isDeviceConnected(activeScenarioName),
			setBluetoothPermission: (isGranted) => {
				isPermissionGranted = isGranted;
			},
			setBluetoothEnabled: (isEnabled) => bleManager.setState(isEnabled ? "PoweredOn" : "PoweredOff"),
			setWifiReachable: (isReachable) => {
				isWifiReachable = isReachable;
				if (!isReachable) for (const socket of openSockets) socket.destroy();
			},
		},
	};
}
