import { encodeAscii, formatHexBytes, parseHexBytes } from "../bytes";
import type { Module } from "../scenarios/scenario";
import { buildNegativeResponse, buildPositiveResponse, NRC } from "./responses";
import type { BusMessage } from "./vehicleBus";

export interface ModuleNode {
	requestHeader: string;
	answerRequest(service: number, parameters: number[]): BusMessage[];
}

const TESTER_PRESENT = 0x3e;
const READ_DATA_BY_IDENTIFIER = 0x22;
const UDS_READ_CODES = 0x19;
const REPORT_BY_STATUS_MASK = 0x02;
const STATUS_AVAILABILITY_MASK = 0xff;
const SYSTEM_NAME_IDENTIFIER = "F197";

function readName({ name }: Module, identifier: number[]): number[] {
	if (name === undefined || formatHexBytes(identifier) !== SYSTEM_NAME_IDENTIFIER) {
		return buildNegativeResponse(READ_DATA_BY_IDENTIFIER, NRC.requestOutOfRange);
	}
	return buildPositiveResponse(READ_DATA_BY_IDENTIFIER, [...identifier, ...encodeAscii(name)]);
}

/** Returns the negative response code for a read-codes request, or undefined if the module accepts it. */
function findRefusalCode(module: Module, service: number, parameters: number[]): number | undefined {
	if (service !== parseHexBytes(module.readRequest)[0]) return NRC.serviceNotSupported;
	const isStatusMaskRequest = service === UDS_READ_CODES && parameters[0] === REPORT_BY_STATUS_MASK;
	if (isStatusMaskRequest && parameters.length !== 2) return NRC.incorrectLength;
	if (formatHexBytes([service, ...parameters]).startsWith(module.readRequest)) return module.refusalCode;
	return isStatusMaskRequest ? NRC.requestOutOfRange : NRC.subfunctionNotSupported;
}

function readCodes(module: Module, service: number, [, statusMask = 0]: number[]): number[] {
	const records = module.codeRecords.map(parseHexBytes);
	if (service !== UDS_READ_CODES) return buildPositiveResponse(service, [records.length, ...records.flat()]);
	const matchingRecords = records.filter(([, , , status = 0]) => (status & statusMask) !== 0);
	return buildPositiveResponse(service, [REPORT_BY_STATUS_MASK, STATUS_AVAILABILITY_MASK, ...matchingRecords.flat()]);
}

export function createModuleNode(module: Module): ModuleNode {
	const { requestHeader, responseHeader, probeRequest, responsePendingMs, busyResponseCount = 0 } = module;
	let sentBusyCount = 0;

	function buildMessage(payload: number[], extraDelayMs = 0): BusMessage {
		return { requestHeader, responseHeader, payload, extraDelayMs };
	}

	function answerTesterPresent(parameters: number[]): BusMessage[] {
		if (probeRequest !== undefined && probeRequest !== formatHexBytes([TESTER_PRESENT, ...parameters])) return [];
		return [buildMessage(buildPositiveResponse(TESTER_PRESENT, parameters))];
	}

	function answerReadCodes(service: number, parameters: number[]): BusMessage[] {
		const refusalCode = findRefusalCode(module, service, parameters);
		if (refusalCode !== undefined) return [buildMessage(buildNegativeResponse(service, refusalCode))];
		if (sentBusyCount < busyResponseCount) {
			sentBusyCount += 1;
			return [buildMessage(buildNegativeResponse(service, NRC.busy))];
		}
		sentBusyCount = 0;
		const codesMessage = buildMessage(readCodes(module, service, parameters), responsePendingMs);
		if (responsePendingMs === undefined) return [codesMessage];
		return [buildMessage(buildNegativeResponse(service, NRC.responsePending)), codesMessage];
	}

	return {
		requestHeader,
		answerRequest: (service, parameters) => {
			if (service === TESTER_PRESENT) return answerTesterPresent(parameters);
			if (service === READ_DATA_BY_IDENTIFIER) return [buildMessage(readName(module, parameters))];
			return answerReadCodes(service, parameters);
		},
	};
}
