import { type NodeHeaders, PROTOCOLS } from "../protocols";
import type { Ecu, ProtocolNumber, Scenario } from "../scenarios/scenario";
import { createModuleNode } from "./moduleNode";
import { answerReadService } from "./obdServices";
import { buildNegativeResponse, buildPositiveResponse, NRC } from "./responses";
import type { Vehicle } from "./vehicle";

/** A response before framing, with the headers of the node that sent it. */
export interface BusMessage extends NodeHeaders {
	payload: number[];
	/** The delay beyond the usual ECU response time. */
	extraDelayMs: number;
}

/** What the adapter can observe at the diagnostic connector. */
export interface VehicleBus {
	/** Returns null while the ignition is off. */
	getActiveProtocol(): ProtocolNumber | null;
	getBatteryVolts(): number;
	sendRequest(header: string, payload: number[]): BusMessage[];
}

const CLEAR_SERVICE = 0x04;
const LAST_OBD_SERVICE = 0x0a;
const ENGINE_ECU_INDEX = 0;

export function createVehicleBus(scenario: Scenario, vehicle: Vehicle): VehicleBus {
	const { family, functionalHeader, getEcuHeaders } = PROTOCOLS[scenario.protocol];
	const isCan = family === "can";
	const moduleNodes = scenario.modules.map(createModuleNode);

	function answerClear(ecu: Ecu, ecuIndex: number): number[] {
		const refusalCode = vehicle.getState().isEngineRunning ? NRC.conditionsNotCorrect : ecu.clearRefusalCode;
		if (refusalCode !== undefined) return buildNegativeResponse(CLEAR_SERVICE, refusalCode);
		vehicle.clearEcu(ecuIndex);
		return buildPositiveResponse(CLEAR_SERVICE, []);
	}

	function answerObdService(ecu: Ecu, ecuIndex: number, service: number, parameters: number[]): number[][] {
		if (service === CLEAR_SERVICE) return [answerClear(ecu, ecuIndex)];
		return answerReadService(service, parameters, {
			ecu,
			isCan,
			vin: ecuIndex === ENGINE_ECU_INDEX ? scenario.vin : null,
			conditions: vehicle.getConditions(),
			odometerKm: vehicle.getState().odometerKm,
		});
	}

	function buildMessage(ecu: Ecu, payload: number[]): BusMessage {
		return { ...getEcuHeaders(ecu), payload, extraDelayMs: 0 };
	}

	function sendObdRequest(header: string, service: number, parameters: number[]): BusMessage[] {
		const messagesByEcu = vehicle.getState().ecus.map((ecu, ecuIndex) => {
			if (header !== functionalHeader && header !== getEcuHeaders(ecu).requestHeader) return [];
			return answerObdService(ecu, ecuIndex, service, parameters).map((payload) => buildMessage(ecu, payload));
		});
		// The engine answers last, so that a client which reads only the first line fails.
		return messagesByEcu.reverse().flat();
	}

	function sendModuleRequest(header: string, service: number, parameters: number[]): BusMessage[] {
		const moduleNode = moduleNodes.find((node) => node.requestHeader === header);
		if (moduleNode) return moduleNode.answerRequest(service, parameters);
		return scenario.ecus
			.filter((ecu) => getEcuHeaders(ecu).requestHeader === header)
			.map((ecu) => buildMessage(ecu, buildNegativeResponse(service, NRC.serviceNotSupported)));
	}

	return {
		getActiveProtocol: () => (vehicle.getState().isIgnitionOn ? scenario.protocol : null),
		getBatteryVolts: () => vehicle.getConditions().batteryVolts,
		sendRequest: (header, [service, ...parameters]) => {
			if (service === undefined || !vehicle.getState().isIgnitionOn) return [];
			if (service <= LAST_OBD_SERVICE) return sendObdRequest(header, service, parameters);
			return sendModuleRequest(header, service, parameters);
		},
	};
}
