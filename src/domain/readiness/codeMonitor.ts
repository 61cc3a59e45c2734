import type { MonitorName, MonitorStatus } from "./monitorStatus";

type IgnitionType = MonitorStatus["ignitionType"];

/** Space-separated codes and inclusive ranges. The first entry that matches a code wins. */
type MonitorCodes = [monitor: MonitorName, codes: string][];

const OXYGEN_SENSOR_HEATER_CODES =
	"P0030-P0032 P0036-P0038 P0042-P0044 P0050-P0064 P0135 P0141 P0147 P0155 P0161 P0167";
const OXYGEN_SENSOR_CODES = "P0130-P0166 P013A-P013F P014A-P014F P2195-P2198 P2231-P2256 P2270-P2278";

const COMMON_CODES: MonitorCodes = [
	["misfire", "P0300-P0314 P0316 P0363"],
	["fuelSystem", "P0170-P0175 P2096-P2099 P2177-P2180 P2187-P2194 P219A P219B"],
	["egr", "P0400-P0409 P0486-P0490 P042E P2413 P2457"],
	// Variable valve timing shares the EGR bit.
	["egr", "P000A-P000D P0011 P0012 P0014 P0015 P0021 P0022 P0024 P0025"],
];

const CODES_BY_IGNITION_TYPE: Record<IgnitionType, MonitorCodes> = {
	spark: [
		...COMMON_CODES,
		["catalyst", "P0420-P0422 P0430-P0432"],
		["heatedCatalyst", "P0423 P0424 P0433 P0434"],
		["evaporativeSystem", "P043E P043F P0440-P0459 P0465-P0469 P0496-P0499 P2400-P2407 P2418-P2422 P2450 P2451"],
		["secondaryAir", "P0410-P0419 P0491 P0492 P2257-P2260 P2430-P2449"],
		["oxygenSensorHeater", OXYGEN_SENSOR_HEATER_CODES],
		["oxygenSensor", OXYGEN_SENSOR_CODES],
	],
	compression: [
		...COMMON_CODES,
		["nmhcCatalyst", "P0420-P0422 P0430-P0432"],
		["noxAftertreatment", "P2000 P2001 P207F P20EE"],
		["boostPressure", "P0234 P026A P0299 P2263"],
		["exhaustGasSensor", `P2200-P2225 ${OXYGEN_SENSOR_HEATER_CODES} ${OXYGEN_SENSOR_CODES}`],
		["particulateFilter", "P2002 P2003 P242F P2458 P2459 P2463"],
	],
};

function isDecimalCode(code: string): boolean {
	return /^P\d{4}$/.test(code);
}

/** A decimal range excludes the hexadecimal codes that sort inside it: P044A is not part of P0440-P0459. */
function isInRange(code: string, range: string): boolean {
	const [first = range, last = first] = range.split("-");
	return code >= first && code <= last && isDecimalCode(code) === isDecimalCode(first);
}

/** The monitor that usually tests a generic code, or null if no readiness bit is dedicated to it. */
export function findMonitorForCode(code: string, ignitionType: IgnitionType): MonitorName | null {
	const entry = CODES_BY_IGNITION_TYPE[ignitionType].find(([, codes]) =>
		codes.split(" ").some((range) => isInRange(code, range)),
	);
	return entry?.[0] ?? null;
}
