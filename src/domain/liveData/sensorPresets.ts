import type { VehicleSystem } from "@/domain/catalog/codeInfo";

/** PIDs in display order. A nested list holds alternatives, of which the first supported one is used. */
type SensorSet = (string | string[])[];

const LOAD = "04";
const RPM = "0C";
const SPEED = "0D";
const TIMING = "0E";
const THROTTLE = "11";
const INTAKE_PRESSURE = "0B";
const BATTERY = "42";
const SHORT_TRIM = "06";
const LONG_TRIM = "07";
const FUEL_TRIMS = [SHORT_TRIM, LONG_TRIM, "08", "09"];
const COOLANT = ["05", "67"];
const AIR_FLOW = ["10", "66"];
const INTAKE_AIR = ["0F", "68"];
const FUEL_PRESSURE = ["23", "59", "6D", "22", "0A"];
const FRONT_OXYGEN = ["14", "24", "34"];
const OXYGEN_SENSORS = [FRONT_OXYGEN, ["15", "25", "35"], ["18", "28", "38"], ["19", "29", "39"]];

const PRESET_NAMES = ["overview", "fuelAndAir", "oxygen", "cooling", "charging"] as const;
type PresetName = (typeof PRESET_NAMES)[number];

export const SENSOR_PRESETS: Record<PresetName, SensorSet> = {
	overview: [RPM, LOAD, COOLANT, LONG_TRIM, FRONT_OXYGEN, TIMING, SHORT_TRIM, SPEED],
	fuelAndAir: [...FUEL_TRIMS, AIR_FLOW, INTAKE_PRESSURE, FUEL_PRESSURE, THROTTLE, RPM],
	oxygen: [...OXYGEN_SENSORS, SHORT_TRIM, RPM],
	cooling: [COOLANT, "5C", INTAKE_AIR, "46", SPEED, RPM],
	charging: [BATTERY, RPM, "5B", "9A", LOAD],
};

/** Generic codes about one part, for which the sensors of the whole system would be too broad. */
const PART_SENSORS: Record<string, { codePattern: RegExp; sensorSet: SensorSet }> = {
	oxygenSensor: {
		codePattern: /^P(01[3-5].|016[0-7]|00[35][0-26-8]|219[5-8]|227[0-7])$/,
		sensorSet: SENSOR_PRESETS.oxygen,
	},
	catalyst: { codePattern: /^P04[23]\d$/, sensorSet: [...OXYGEN_SENSORS, "3C", "3D", LONG_TRIM, RPM] },
	evaporativeSystem: { codePattern: /^P04([45]\d|9[67])$/, sensorSet: ["2E", ["32", "53", "54"], "2F", SHORT_TRIM] },
	egr: { codePattern: /^P040.$/, sensorSet: [["2C", "69"], "2D", AIR_FLOW, INTAKE_PRESSURE, RPM] },
	throttle: { codePattern: /^P(012[0-4]|022\d|21[0-3]\d)$/, sensorSet: [THROTTLE, "47", "49", "4A", "4C", RPM] },
	fuelPressure: { codePattern: /^P(008[7-9]|019[0-4])$/, sensorSet: [FUEL_PRESSURE, LOAD, RPM, ...FUEL_TRIMS] },
	turbo: { codePattern: /^P(023[4-8]|0299)$/, sensorSet: [["70", INTAKE_PRESSURE], RPM, "71", AIR_FLOW, LOAD, "33"] },
	particulateFilter: { codePattern: /^P(200[23]|242F|244[AB]|245[2-689]|2463)$/, sensorSet: ["7A", RPM, "7C", "78"] },
};

const SYSTEM_SENSORS: Partial<Record<VehicleSystem, SensorSet>> = {
	engine: SENSOR_PRESETS.overview,
	ignition: [RPM, LOAD, ...FUEL_TRIMS, TIMING, COOLANT],
	fuel: SENSOR_PRESETS.fuelAndAir,
	airIntake: [AIR_FLOW, INTAKE_PRESSURE, INTAKE_AIR, THROTTLE, LONG_TRIM, RPM],
	cooling: SENSOR_PRESETS.cooling,
	emissions: SENSOR_PRESETS.oxygen,
	transmission: [RPM, SPEED, THROTTLE, LOAD],
	electrical: SENSOR_PRESETS.charging,
	hybrid: ["5B", "9A", BATTERY, SPEED, RPM],
};

/** Returns null when no standard sensor helps to diagnose `code`. `system` is undefined for an unrated code. */
export function findCodeSensorSet(code: string, system: VehicleSystem | undefined): SensorSet | null {
	const part = Object.values(PART_SENSORS).find(({ codePattern }) => codePattern.test(code));
	return part?.sensorSet ?? (system && SYSTEM_SENSORS[system]) ?? null;
}

export function resolveSensorSet(sensorSet: SensorSet, supportedPids: string[]): string[] {
	return sensorSet.flatMap((alternatives) => [alternatives].flat().find((pid) => supportedPids.includes(pid)) ?? []);
}

/** Omits a preset whose subject the car does not report, such as Charging on a car without a voltage sensor. */
export function listSupportedPresets(supportedPids: string[]): { name: PresetName; pids: string[] }[] {
	const contextPids = [RPM, LOAD, SPEED];
	return PRESET_NAMES.map((name) => ({ name, pids: resolveSensorSet(SENSOR_PRESETS[name], supportedPids) })).filter(
		({ name, pids }) => pids.some((pid) => name === "overview" || !contextPids.includes(pid)),
	);
}
