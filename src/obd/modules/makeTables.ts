import { MODULE_SYSTEMS, type ModuleAddress, type ModuleSystem, type ReadRequest } from "@/domain/modules/moduleScan";
import { GM_MAKES, OPEL_MAKES, PSA_MAKES } from "@/domain/vehicle/vinMake";
import { getDefaultResponseId } from "./canIds";
import type { CodeFormat } from "./moduleCodes";

export interface TableAddress extends ModuleAddress {
	system: ModuleSystem;
	/** The request to try first. */
	readRequest?: ReadRequest;
}

/** What is known about the modules of a manufacturer group. docs/modules.md gives the evidence for each. */
export interface MakeTable {
	makes: string[];
	/** The search then runs only on request. */
	isSupportedByName: boolean;
	addresses: TableAddress[];
	unreachableSystems: readonly ModuleSystem[];
	codeFormat: CodeFormat;
	readRequests: ReadRequest[];
	nameRequests: string[];
	/** The search listens to the 11-bit IDs that have all of these bits set. */
	responseIdBits: string;
}

const DEFAULT_TABLE: MakeTable = {
	makes: [],
	isSupportedByName: false,
	addresses: [],
	unreachableSystems: [],
	codeFormat: "sae",
	readRequests: ["190209", "190208", "1800FF00"],
	nameRequests: ["22F197", "090A"],
	responseIdBits: "700",
};

function defineAddress(
	system: ModuleSystem,
	requestId: string,
	responseId = getDefaultResponseId(requestId),
): TableAddress {
	return { system, requestId, responseId };
}

export const MAKE_TABLES: MakeTable[] = [
	{
		...DEFAULT_TABLE,
		makes: ["Volkswagen", "Audi", "Škoda", "SEAT"],
		isSupportedByName: true,
		codeFormat: "rawHex",
		addresses: [
			defineAddress("abs", "713", "77D"),
			defineAddress("srs", "715", "77F"),
			defineAddress("steering", "712", "77C"),
			defineAddress("transmission", "7E1"),
			defineAddress("climate", "746", "7B0"),
			defineAddress("hybrid", "7E5"),
			defineAddress("body", "70E", "778"),
		],
	},
	{
		...DEFAULT_TABLE,
		makes: ["Hyundai", "Kia", "Genesis"],
		nameRequests: [...DEFAULT_TABLE.nameRequests, "22F100"],
		addresses: [
			...["7D1", "7E7"].map((requestId) => defineAddress("abs", requestId)),
			defineAddress("srs", "7D2"),
			defineAddress("steering", "7D4"),
			defineAddress("transmission", "7E1"),
			defineAddress("climate", "7B3"),
			...["7A0", "770"].map((requestId) => defineAddress("body", requestId)),
			...["7E2", "7E3", "7E4"].map((requestId) => defineAddress("hybrid", requestId)),
		],
	},
	{
		...DEFAULT_TABLE,
		makes: ["Ford", "Lincoln", "Mercury", "Mazda"],
		unreachableSystems: ["climate"],
		addresses: [
			defineAddress("abs", "760"),
			defineAddress("srs", "737"),
			defineAddress("steering", "730"),
			defineAddress("transmission", "7E1"),
			defineAddress("climate", "733"),
			defineAddress("body", "726"),
			...["7E6", "7E4"].map((requestId) => defineAddress("hybrid", requestId)),
		],
	},
	{
		...DEFAULT_TABLE,
		makes: ["Toyota", "Lexus", "Scion"],
		unreachableSystems: ["body"],
		readRequests: [...DEFAULT_TABLE.readRequests, "1381", "13B0", "1380"],
		addresses: [
			defineAddress("abs", "7B0"),
			defineAddress("srs", "780"),
			defineAddress("steering", "7A1"),
			...["701", "7E1"].map((requestId) => defineAddress("transmission", requestId)),
			defineAddress("climate", "7C4"),
			{ ...defineAddress("hybrid", "7E2"), readRequest: "13B0" },
			{ ...defineAddress("hybrid", "7E3"), readRequest: "1380" },
			...["7D2", "747"].map((requestId) => defineAddress("hybrid", requestId)),
		],
	},
	{
		...DEFAULT_TABLE,
		makes: ["Chrysler", "Jeep", "Dodge", "Ram", "Maserati"],
		unreachableSystems: ["body"],
		responseIdBits: "400",
		addresses: [
			defineAddress("abs", "747", "4C7"),
			defineAddress("srs", "744", "4C4"),
			defineAddress("steering", "75A", "4DA"),
			defineAddress("steering", "761", "4E1"),
			defineAddress("transmission", "7E1"),
			defineAddress("hybrid", "7E2"),
			defineAddress("abs", "18DA28F1"),
			defineAddress("srs", "18DAC0F1"),
			defineAddress("steering", "18DA30F1"),
			defineAddress("transmission", "18DA18F1"),
			defineAddress("body", "18DA40F1"),
		],
	},
	{
		...DEFAULT_TABLE,
		makes: ["Nissan", "Infiniti", "Renault"],
		addresses: [
			defineAddress("abs", "740", "760"),
			defineAddress("srs", "752", "772"),
			defineAddress("steering", "742", "762"),
			defineAddress("transmission", "7E1"),
			defineAddress("climate", "744", "764"),
			defineAddress("body", "745", "765"),
			defineAddress("hybrid", "797", "79A"),
			defineAddress("hybrid", "79B", "7BB"),
		],
	},
	{
		...DEFAULT_TABLE,
		makes: ["Honda", "Acura"],
		addresses: [
			defineAddress("abs", "18DA28F1"),
			defineAddress("srs", "18DA53F1"),
			defineAddress("steering", "18DA30F1"),
			...["18DA1EF1", "18DA1DF1"].map((requestId) => defineAddress("transmission", requestId)),
			defineAddress("body", "18DAEFF1"),
			defineAddress("hybrid", "18DA01F1"),
		],
	},
	{
		...DEFAULT_TABLE,
		makes: ["Subaru"],
		addresses: [
			defineAddress("abs", "7B0"),
			defineAddress("srs", "780"),
			defineAddress("steering", "746"),
			...["7E1", "7A3"].map((requestId) => defineAddress("transmission", requestId)),
		],
	},
	{
		...DEFAULT_TABLE,
		makes: [...GM_MAKES, ...OPEL_MAKES],
		unreachableSystems: ["abs", "srs", "steering", "climate", "body"],
	},
	{ ...DEFAULT_TABLE, makes: ["BMW", "Mini"], codeFormat: "rawHex", unreachableSystems: MODULE_SYSTEMS },
	{ ...DEFAULT_TABLE, makes: [...PSA_MAKES, "Volvo"], unreachableSystems: MODULE_SYSTEMS },
	{ ...DEFAULT_TABLE, makes: ["Bentley", "Cupra", "Porsche"], codeFormat: "rawHex" },
];

export function getMakeTable(make: string): MakeTable {
	return MAKE_TABLES.find(({ makes }) => makes.includes(make)) ?? DEFAULT_TABLE;
}
