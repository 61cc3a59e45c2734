import type { VehicleProfile } from "@/domain/vehicle/vehicleProfile";
import type { AdapterTransport } from "@/obd/elm327/adapterTransport";
import { connectElmClient, type TrafficLine } from "@/obd/elm327/elmClient";
import { createPromptTransport } from "@/obd/elm327/promptTransport";
import { openVehicleSession, type VehicleSession } from "@/obd/j1979/vehicleSession";
import type { LatencyProfile } from "../../dev/simulator/link/latency";
import type { Scenario } from "../../dev/simulator/scenarios/scenario";
import { type BusRequest, createSimulator, type Simulator } from "../../dev/simulator/simulator";

export interface SimulatedSession {
	session: VehicleSession;
	simulator: Simulator;
	/** Every command that the adapter received, including those that opened the session. */
	commands: string[];
	/** Every request that reached the car. */
	busRequests: BusRequest[];
	traffic: TrafficLine[];
}

interface SimulatedSessionOptions {
	latencyProfile?: LatencyProfile;
	knownVersion?: string;
	cachedProfile?: VehicleProfile;
	/** Runs before the connection, for example to inject a fault into it. */
	prepareSimulator?(simulator: Simulator): void;
}

/** Connects the production protocol stack to an in-process simulator of `scenario`. */
export async function openSimulatedSession(
	scenario: Scenario,
	{ latencyProfile, knownVersion, cachedProfile, prepareSimulator }: SimulatedSessionOptions = {},
): Promise<SimulatedSession> {
	const simulator = createSimulator({ scenario, latencyProfile });
	const commands: string[] = [];
	const busRequests: BusRequest[] = [];
	const traffic: TrafficLine[] = [];
	simulator.onCommand((command) => commands.push(command));
	simulator.onBusRequest((request) => busRequests.push(request));
	prepareSimulator?.(simulator);

	const client = await connectElmClient({
		transport: createSimulatorTransport(simulator),
		knownVersion: knownVersion ?? null,
		onTraffic: (line) => traffic.push(line),
	});
	const session = await openVehicleSession(client, { cachedProfile: cachedProfile ?? null });
	return { session, simulator, commands, busRequests, traffic };
}

export function createSimulatorTransport(simulator: Simulator): AdapterTransport {
	return createPromptTransport(async ({ onText, onClose }) => {
		const removeOutputListener = simulator.onOutput(onText);
		const removeUnplugListener = simulator.onUnplug(onClose);
		return {
			write: async (text) => simulator.write(text),
			close: async () => {
				removeOutputListener();
				removeUnplugListener();
			},
		};
	});
}
