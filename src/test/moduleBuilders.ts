import { buildScanMetadata } from "./builders";

export function buildModuleCode(overrides = {}) {
	return { code: "C1206", failureType: 0x01, statusByte: 0x09, status: "failingNow", ...overrides };
}

/** An ABS module that was read and has no codes. */
export function buildModuleResult(overrides = {}) {
	return {
		requestId: "7D1",
		responseId: "7D9",
		system: "abs",
		name: null,
		readRequest: "190209",
		foundAt: new Date().toISOString(),
		outcome: "read",
		negativeResponseCode: null,
		codes: [],
		...overrides,
	};
}

/** A complete search that found one module. */
export function buildModuleReading(overrides = {}) {
	return {
		protocol: "6",
		adapterVersion: "ELM327 v1.4b",
		make: "Hyundai",
		search: { state: "complete" },
		stopReason: null,
		modules: [buildModuleResult()],
		failedProbes: [],
		unreachableSystems: [],
		exchanges: [],
		...overrides,
	};
}

export function buildModuleScan(overrides = {}) {
	return {
		...buildScanMetadata(),
		reading: buildModuleReading(),
		...overrides,
	};
}
