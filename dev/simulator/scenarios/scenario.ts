import type { Fuel } from "@/domain/vehicle/vehicle";
import type { EngineConditions } from "../vehicle/engineModel";
import type { MonitorName } from "../vehicle/monitors";

/** The ELM327's protocol number, as in `ATSP6`. */
export type ProtocolNumber = "1" | "2" | "3" | "4" | "5" | "6" | "7" | "8" | "9";

/** An adapter and the car that it is plugged into. */
export interface Scenario {
	adapterName: string;
	/** The response to `ATI`. */
	adapterVersion: string;
	adapterDefects: AdapterDefects;
	vehicleDetails: { year: number; make: string; model: string; engine: string; fuel: Fuel };
	protocol: ProtocolNumber;
	/** Reported by the engine ECU; null for a car that reports none. */
	vin: string | null;
	isIgnitionOn: boolean;
	isEngineRunning: boolean;
	speedKmPerHour: number;
	/** The emissions ECUs, engine first. */
	ecus: [Ecu, ...Ecu[]];
	modules: Module[];
}

export interface AdapterDefects {
	/** Prefixes of the commands that get `?`, such as "ATFCSH". */
	unsupportedCommands?: string[];
	/** Transmits only the first two bytes of a request. */
	hasTwoByteRequestLimit?: boolean;
	/** Answers `?` to a request with a response-count digit. */
	hasNoResponseCount?: boolean;
	/** Prints the padding of CAN single frames. */
	hasVisiblePadding?: boolean;
	/** Prints byte FC before the reset banner. */
	hasInvalidBannerByte?: boolean;
	/** Waits only for the `ATST` timeout after `7F xx 78`, as chips before v2.1 do. */
	hasNoResponsePendingWait?: boolean;
	/** Powers on with CAN automatic formatting off. */
	hasCaf0Default?: boolean;
}

/** An emissions ECU: its capabilities and the contents of its fault memory. */
export interface Ecu {
	/** The physical request ID on 11-bit CAN. */
	canId: number;
	/** The address on 29-bit CAN, K-line and J1850. */
	nodeAddress: number;
	/** The response to `090A`. */
	name: string;
	ignitionType: "spark" | "compression";
	/** Service 01 PIDs, without the bitmap PIDs 00, 20, 40 and so on. */
	supportedPids: number[];
	/** Hexadecimal data that replaces the simulated value of a supported PID, such as `{ "0D": "FF" }`. */
	fixedPidData?: Record<string, string>;
	supportedMonitors: MonitorName[];
	incompleteMonitors: MonitorName[];
	isMilOn: boolean;
	storedCodes: string[];
	pendingCodes: string[];
	/** Null for an ECU without service 0A. */
	permanentCodes: string[] | null;
	freezeFrame: { code: string; conditions: Partial<EngineConditions> } | null;
	selfTests: SelfTest[];
	distanceSinceClearKm: number;
	distanceWithMilKm: number;
	warmUpCount: number;
	/** The negative response code for every service 04 request. */
	clearRefusalCode?: number;
}

/** One service 06 record. Values are raw counts of the unit that `scalingId` selects. */
export interface SelfTest {
	monitorId: number;
	testId: number;
	scalingId: number;
	value: number;
	minimum: number;
	maximum: number;
	valueAfterRepair?: number;
}

/** A module that answers manufacturer diagnostics on CAN. All strings except `name` are hexadecimal. */
export interface Module {
	requestHeader: string;
	responseHeader: string;
	/** The prefix of the read-codes requests that it accepts: "1902" (any mask), "190208", "1800FF00" or "13B0". */
	readRequest: string;
	/** One string per code, as transmitted. For services 19 and 18 the last byte is the status. */
	codeRecords: string[];
	/** The response to `22F197`. */
	name?: string;
	/** The only tester present request that it answers. Without it, the module answers any. */
	probeRequest?: string;
	/** The negative response code for every read-codes request. */
	refusalCode?: number;
	/** Sends `7F xx 78` first, and the codes this much later. */
	responsePendingMs?: number;
	/** The number of `7F xx 21` responses before each successful read. */
	busyResponseCount?: number;
}
