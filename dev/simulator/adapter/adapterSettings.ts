import type { AdapterDefects, ProtocolNumber } from "../scenarios/scenario";
import type { VehicleBus } from "../vehicle/vehicleBus";

export interface ProtocolSelection {
	/** Null until a search has found one. */
	number: ProtocolNumber | null;
	isAutomatic: boolean;
}

export interface AdapterSettings {
	isEchoOn: boolean;
	isLinefeedOn: boolean;
	hasSpaces: boolean;
	hasHeaders: boolean;
	isAutoFormatOn: boolean;
	isMemoryOn: boolean;
	protocol: ProtocolSelection;
	/** Non-volatile: the selection after a reset. */
	storedProtocol: ProtocolSelection;
	isProtocolOpen: boolean;
	/** The low 24 bits of the request header; null selects the protocol's functional header. */
	header: number | null;
	/** The top five bits of a 29-bit CAN ID. */
	canPriority: number;
	/** Null selects the OBD response IDs. */
	canFilter: number | null;
	canMask: number | null;
	/** 0 is automatic, 1 uses the given header and data, 2 uses only the given data. */
	flowControlMode: number;
	flowControlHeader: string | null;
	flowControlData: number[] | null;
	timeoutMs: number;
	adaptiveTimingMode: number;
}

/** Everything that a command can read or change. */
export interface AdapterContext {
	settings: AdapterSettings;
	readonly version: string;
	readonly defects: AdapterDefects;
	readonly bus: VehicleBus;
}

export const TIMEOUT_UNIT_MS = 4.096;
export const DEFAULT_TIMEOUT_MS = 205;
export const AUTOMATIC_PROTOCOL: ProtocolSelection = { number: null, isAutomatic: true };

export function createDefaultSettings(defects: AdapterDefects, storedProtocol: ProtocolSelection): AdapterSettings {
	return {
		isEchoOn: true,
		isLinefeedOn: false,
		hasSpaces: true,
		hasHeaders: false,
		isAutoFormatOn: !defects.hasCaf0Default,
		isMemoryOn: true,
		protocol: storedProtocol,
		storedProtocol,
		isProtocolOpen: false,
		header: null,
		canPriority: 0x18,
		canFilter: null,
		canMask: null,
		flowControlMode: 0,
		flowControlHeader: null,
		flowControlData: null,
		timeoutMs: DEFAULT_TIMEOUT_MS,
		adaptiveTimingMode: 1,
	};
}

export function restoreDefaultSettings(context: AdapterContext): void {
	context.settings = createDefaultSettings(context.defects, context.settings.storedProtocol);
}
