import type { selfTests } from "@/i18n/en/selfTests";
import type { TestRecord } from "./selfTestScan";

export type TestSystem = keyof typeof selfTests.system;
type TestKind = keyof typeof selfTests.test;

/** Consecutive monitor IDs that differ only in their bank, sensor or cylinder. */
interface MonitorRange {
	firstId: number;
	lastId: number;
	system: TestSystem;
	kind: keyof typeof selfTests.monitor;
}

const CYLINDER_1_MONITOR_ID = 0xa2;

const MONITOR_RANGES: MonitorRange[] = [
	{ firstId: 0x01, lastId: 0x10, system: "oxygenSensors", kind: "oxygenSensor" },
	{ firstId: 0x21, lastId: 0x24, system: "catalyst", kind: "catalyst" },
	{ firstId: 0x31, lastId: 0x34, system: "egr", kind: "egr" },
	{ firstId: 0x35, lastId: 0x38, system: "valveTiming", kind: "valveTiming" },
	{ firstId: 0x39, lastId: 0x39, system: "evaporativeSystem", kind: "fuelCapLeak" },
	{ firstId: 0x3a, lastId: 0x3a, system: "evaporativeSystem", kind: "largeLeak" },
	{ firstId: 0x3b, lastId: 0x3b, system: "evaporativeSystem", kind: "smallLeak" },
	{ firstId: 0x3c, lastId: 0x3c, system: "evaporativeSystem", kind: "verySmallLeak" },
	{ firstId: 0x3d, lastId: 0x3d, system: "evaporativeSystem", kind: "purgeFlow" },
	{ firstId: 0x41, lastId: 0x50, system: "sensorHeaters", kind: "sensorHeater" },
	{ firstId: 0x61, lastId: 0x64, system: "catalyst", kind: "heatedCatalyst" },
	{ firstId: 0x71, lastId: 0x74, system: "secondaryAir", kind: "secondaryAir" },
	{ firstId: 0x81, lastId: 0x84, system: "fuelSystem", kind: "fuelSystem" },
	{ firstId: 0x85, lastId: 0x86, system: "boostPressure", kind: "boostPressure" },
	{ firstId: 0x90, lastId: 0x91, system: "noxAftertreatment", kind: "noxAdsorber" },
	{ firstId: 0x98, lastId: 0x99, system: "noxAftertreatment", kind: "noxCatalyst" },
	{ firstId: 0xa1, lastId: 0xa1, system: "misfires", kind: "allCylinders" },
	{ firstId: CYLINDER_1_MONITOR_ID, lastId: 0xb1, system: "misfires", kind: "cylinder" },
	{ firstId: 0xb2, lastId: 0xb3, system: "particulateFilter", kind: "particulateFilter" },
];

/** A standard test ID has its meaning only within its own system. */
const STANDARD_TESTS: Partial<Record<TestSystem, Record<string, TestKind>>> = {
	oxygenSensors: {
		"01": "richToLeanThreshold",
		"02": "leanToRichThreshold",
		"03": "lowTimingVoltage",
		"04": "highTimingVoltage",
		"05": "richToLeanTime",
		"06": "leanToRichTime",
		"07": "minimumVoltage",
		"08": "maximumVoltage",
		"09": "transitionInterval",
		"0A": "period",
	},
	misfires: { "0B": "averageMisfires", "0C": "latestMisfires" },
};

/** `index` is the offset of `monitorId` within its range. */
export function findMonitor(monitorId: string): (MonitorRange & { index: number }) | null {
	const id = Number.parseInt(monitorId, 16);
	const range = MONITOR_RANGES.find(({ firstId, lastId }) => id >= firstId && id <= lastId);
	return range ? { ...range, index: id - range.firstId } : null;
}

export function getTestSystem(monitorId: string): TestSystem {
	return findMonitor(monitorId)?.system ?? "other";
}

export function isCylinderMonitor(monitorId: string): boolean {
	return findMonitor(monitorId)?.kind === "cylinder";
}

export function getCylinderNumber(cylinderMonitorId: string): number {
	return Number.parseInt(cylinderMonitorId, 16) - CYLINDER_1_MONITOR_ID + 1;
}

export function getTestKind({ monitorId, testId }: TestRecord): TestKind {
	return STANDARD_TESTS[getTestSystem(monitorId)]?.[testId] ?? "other";
}
