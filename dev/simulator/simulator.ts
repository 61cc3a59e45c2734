import { createEmitter } from "@/lib/emitter";
import { type ChipOutput, createElm327 } from "./adapter/elm327";
import { formatHexBytes } from "./bytes";
import { applyResponseFault, createFaultSchedule, type Fault } from "./faults";
import { type LatencyProfile, scheduleOutputs, splitIntoPackets } from "./link/latency";
import { createOutputQueue } from "./link/outputQueue";
import type { Scenario } from "./scenarios/scenario";
import { createVehicle, type VehicleControls } from "./vehicle/vehicle";
import { createVehicleBus } from "./vehicle/vehicleBus";

/** A request as the car received it, in hexadecimal: `{ header: "7DF", data: "04" }`. */
export interface BusRequest {
	header: string;
	data: string;
}

/** An ELM327 in a car. Text holds one byte per character. Each `on…` method returns its unsubscribe function. */
export interface Simulator {
	/** Receives bytes from the phone. */
	write(text: string): void;
	onOutput(listener: (text: string) => void): () => void;
	onUnplug(listener: () => void): () => void;
	/** Reports each complete command line as written, without its CR. */
	onCommand(listener: (command: string) => void): () => void;
	onBusRequest(listener: (request: BusRequest) => void): () => void;
	unplug(): void;
	/** Powers the adapter on with its default settings. */
	plugIn(): void;
	isPluggedIn(): boolean;
	injectFault(fault: Fault): void;
	/** Replaces only the car. The adapter keeps its identity, settings and connection. */
	swapVehicle(scenario: Scenario): void;
	vehicle: VehicleControls;
}

export interface SimulatorOptions {
	scenario: Scenario;
	latencyProfile?: LatencyProfile;
}

export function createSimulator({ scenario, latencyProfile = "none" }: SimulatorOptions): Simulator {
	const outputEmitter = createEmitter<string>();
	const unplugEmitter = createEmitter();
	const commandEmitter = createEmitter<string>();
	const busRequestEmitter = createEmitter<BusRequest>();
	const faultSchedule = createFaultSchedule();
	const vehicle = createVehicle(scenario);
	let bus = createVehicleBus(scenario, vehicle);
	let isPluggedIn = true;
	let inputLine = "";

	const chip = createElm327(scenario, {
		getActiveProtocol: () => bus.getActiveProtocol(),
		getBatteryVolts: () => bus.getBatteryVolts(),
		sendRequest: (header, payload) => {
			busRequestEmitter.emit({ header, data: formatHexBytes(payload) });
			return bus.sendRequest(header, payload);
		},
	});
	const outputQueue = createOutputQueue((text) => {
		for (const packet of splitIntoPackets(text, latencyProfile)) {
			if (isPluggedIn) outputEmitter.emit(packet);
		}
	});

	function sendOutputs(outputs: ChipOutput[]): void {
		outputQueue.enqueue(scheduleOutputs(outputs, latencyProfile));
	}

	function unplug(): void {
		if (!isPluggedIn) return;
		isPluggedIn = false;
		outputQueue.clear();
		unplugEmitter.emit();
	}

	function plugIn(): void {
		isPluggedIn = true;
		inputLine = "";
		outputQueue.clear();
		// The power-on banner is discarded, because no phone is connected yet.
		chip.restart();
	}

	function executeWithFault(line: string, fault: Fault): void {
		switch (fault.kind) {
			case "disconnect":
				chip.executeLine(line);
				unplug();
				break;
			case "ignitionOff":
				vehicle.setIgnition(false);
				sendOutputs(chip.executeLine(line));
				break;
			case "adapterReset":
				sendOutputs(chip.restart());
				break;
			case "lowVoltageReset":
				chip.restart();
				sendOutputs(chip.printMessage("LV RESET"));
				break;
			case "errorMessage":
				sendOutputs(chip.printMessage(fault.message));
				break;
			default:
				outputQueue.enqueue(applyResponseFault(fault, scheduleOutputs(chip.executeLine(line), latencyProfile)));
		}
	}

	function executeInputLine(): void {
		const line = inputLine;
		inputLine = "";
		commandEmitter.emit(line);
		// A command listener may have unplugged the adapter.
		if (!isPluggedIn) return;
		const fault = faultSchedule.takeFault(chip.resolveCommand(line));
		if (fault) executeWithFault(line, fault);
		else sendOutputs(chip.executeLine(line));
	}

	function write(text: string): void {
		for (const byte of text) {
			if (!isPluggedIn) return;
			if (outputQueue.hasAbortable()) {
				outputQueue.removeAbortable();
				sendOutputs(chip.abortCommand());
				// The rest of `text` arrives while the chip is printing, and is lost.
				return;
			}
			if (byte === "\r") executeInputLine();
			else inputLine += byte;
		}
	}

	return {
		write,
		onOutput: outputEmitter.subscribe,
		onUnplug: unplugEmitter.subscribe,
		onCommand: commandEmitter.subscribe,
		onBusRequest: busRequestEmitter.subscribe,
		unplug,
		plugIn,
		isPluggedIn: () => isPluggedIn,
		injectFault: faultSchedule.addFault,
		swapVehicle: (nextScenario) => {
			vehicle.loadScenario(nextScenario);
			bus = createVehicleBus(nextScenario, vehicle);
		},
		vehicle,
	};
}
