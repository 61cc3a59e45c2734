import type { LatencyProfile } from "./link/latency";
import type { Scenario } from "./scenarios/scenario";
import { SCENARIOS } from "./scenarios/scenarios";
import { type BusRequest, createSimulator } from "./simulator";

/** A synchronous client for tests that use fake timers. */
export function openTerminal(scenario: Scenario = SCENARIOS.misfire, latencyProfile: LatencyProfile = "none") {
	const simulator = createSimulator({ scenario, latencyProfile });
	const packets: string[] = [];
	const busRequests: BusRequest[] = [];
	simulator.onOutput((packet) => packets.push(packet));
	simulator.onBusRequest((request) => busRequests.push(request));

	function readOutput() {
		jest.runAllTimers();
		return packets.join("");
	}

	/** Sends each command after the previous response, and returns the last response. */
	function sendCommands(...commands: string[]) {
		for (const command of commands) {
			packets.length = 0;
			simulator.write(`${command}\r`);
			jest.runAllTimers();
		}
		return packets.splice(0).join("");
	}

	function measureDurationMs(...commands: string[]) {
		const startMs = Date.now();
		sendCommands(...commands);
		return Date.now() - startMs;
	}

	return { simulator, vehicle: simulator.vehicle, packets, busRequests, readOutput, sendCommands, measureDurationMs };
}

/** Opens a terminal with echo off, headers on and the protocol found. */
export function connectTerminal(scenario?: Scenario, latencyProfile?: LatencyProfile) {
	const terminal = openTerminal(scenario, latencyProfile);
	terminal.sendCommands("ATE0", "ATH1", "0100");
	terminal.busRequests.length = 0;
	return terminal;
}
