import { NRC } from "../vehicle/responses";
import type { Module } from "./scenario";

/** Builds a UDS module with no codes, unless `overrides` says otherwise. */
function buildModule(requestHeader: string, responseHeader: string, overrides: Partial<Module> = {}): Module {
	return { requestHeader, responseHeader, readRequest: "1902", codeRecords: [], ...overrides };
}

export const HYUNDAI_MODULES = Object.values({
	// C1206-01 is failing now; C1611-08 was stored earlier.
	abs: buildModule("7D1", "7D9", { codeRecords: ["5206 01 09", "5611 08 08"] }),
	airbag: buildModule("7D2", "7DA"),
	steering: buildModule("7D4", "7DC"),
	transmission: buildModule("7E1", "7E9", { readRequest: "1800FF00" }),
	climate: buildModule("7B3", "7BB", { refusalCode: NRC.conditionsNotCorrect }),
	body: buildModule("7A0", "7A8", { readRequest: "190208" }),
});

export const VOLKSWAGEN_MODULES = Object.values({
	abs: buildModule("713", "77D", { name: "ESC", responsePendingMs: 600 }),
	airbag: buildModule("715", "77F", { name: "Airbag" }),
	steering: buildModule("712", "77C", { name: "MQB_PP_APA" }),
	transmission: buildModule("7E1", "7E9", { name: "GSG DQ200" }),
	climate: buildModule("746", "7B0", { name: "Climatronic" }),
	body: buildModule("70E", "778", { name: "BCM MQB" }),
});

/** The group's codes are three-byte manufacturer numbers. Status 10 is a test that has not run, not a fault. */
export const SKODA_MODULES = Object.values({
	abs: buildModule("713", "77D", { codeRecords: ["00400A 08", "004012 09", "004107 10"] }),
	airbag: buildModule("715", "77F"),
	steering: buildModule("712", "77C"),
	climate: buildModule("746", "7B0", { codeRecords: ["040312 08"] }),
	body: buildModule("70E", "778"),
});

export const HONDA_MODULES = Object.values({
	// C0051-54 was stored earlier.
	abs: buildModule("18DA28F1", "18DAF128", { codeRecords: ["4051 54 08"] }),
	airbag: buildModule("18DA53F1", "18DAF153"),
	steering: buildModule("18DA30F1", "18DAF130"),
	transmission: buildModule("18DA1EF1", "18DAF11E"),
});

export const TOYOTA_MODULES = Object.values({
	// C1259 and C1310.
	abs: buildModule("7B0", "7B8", { readRequest: "1381", codeRecords: ["5259", "5310"] }),
	airbag: buildModule("780", "788", { readRequest: "1381" }),
	climate: buildModule("7C4", "7CC", { readRequest: "1381", probeRequest: "3E" }),
	// P0A80 and P3000.
	hybridControl: buildModule("7E2", "7EA", { readRequest: "13B0", codeRecords: ["0A80", "3000"] }),
	hybridBattery: buildModule("7E3", "7EB", { readRequest: "1380" }),
});

export const FORD_AND_MAZDA_MODULES = Object.values({
	// C1145 is failing now; B1318 was stored earlier.
	abs: buildModule("760", "768", { readRequest: "1800FF00", codeRecords: ["5145 E0", "9318 20"] }),
	airbag: buildModule("737", "73F"),
	steering: buildModule("730", "738"),
	transmission: buildModule("7E1", "7E9"),
	body: buildModule("726", "72E"),
});

export const NISSAN_MODULES = Object.values({
	abs: buildModule("740", "760"),
	airbag: buildModule("752", "772"),
	steering: buildModule("742", "762"),
	body: buildModule("745", "765"),
});

/** In no make's address table. Each answers at request + 1, so a multi-frame response needs manual flow control. */
export const UNLISTED_MODULES = Object.values({
	// C0035-13 is failing now; U0126-87 was stored earlier.
	abs: buildModule("784", "785", { name: "ABS Control Unit", codeRecords: ["4035 13 09", "C126 87 08"] }),
	airbag: buildModule("78A", "78B", { name: "SRS Airbag", refusalCode: NRC.securityAccessDenied }),
	steering: buildModule("792", "793", { name: "EPS Power Steering", responsePendingMs: 600 }),
	// B1042-11 was stored earlier.
	unidentified: buildModule("76A", "76B", { codeRecords: ["9042 11 08"], busyResponseCount: 1 }),
});
