import { encodeUnsigned, formatHex, padBytes } from "../bytes";
import { type EngineConditions, getDrift } from "./engineModel";

type SensorEncoder = (conditions: EngineConditions) => number[];

const BAROMETRIC_KPA = 100;
const AMBIENT_CELSIUS = 18;
const CLOSED_THROTTLE_PERCENT = 13;
const FUEL_SYSTEM_CLOSED_LOOP = 0x02;
const TRIM_NOT_USED = 0xff;

const encodePercent = (percent: number): number[] => encodeUnsigned(percent * 2.55, 1);
const encodeTrim = (percent: number): number[] => encodeUnsigned(128 + percent * 1.28, 1);
const encodeTemperature = (celsius: number): number[] => encodeUnsigned(celsius + 40, 1);
const encodeExhaustTemperature = (celsius: number): number[] => encodeUnsigned((celsius + 40) * 10, 2);
const encodeOxygenVolts = (volts: number): number[] => encodeUnsigned(volts * 200, 1);
const encodeEquivalenceRatio = (ratio: number): number[] => encodeUnsigned(ratio * 32768, 2);

function getAirFlowGramsPerSecond({ rpm, loadPercent }: EngineConditions): number {
	return (rpm * loadPercent) / 6200;
}

function getManifoldKpa({ rpm, loadPercent }: EngineConditions): number {
	return rpm === 0 ? BAROMETRIC_KPA : 12 + 0.9 * loadPercent;
}

function getBoostKpa({ rpm, loadPercent }: EngineConditions): number {
	return BAROMETRIC_KPA + (rpm * loadPercent) / 3000;
}

function getExhaustCelsius({ rpm, timeSeconds }: EngineConditions): number {
	return 160 + rpm / 25 + 8 * getDrift(timeSeconds, 53);
}

/** Data bytes by PID. In PIDs 70 to 9A, the first byte says which of the PID's fields are present. */
const SENSOR_ENCODERS: Record<string, SensorEncoder> = {
	"03": ({ rpm }) => [rpm === 0 ? 0 : FUEL_SYSTEM_CLOSED_LOOP, 0],
	"04": ({ loadPercent }) => encodePercent(loadPercent),
	"05": ({ coolantCelsius }) => encodeTemperature(coolantCelsius),
	"06": ({ shortTrimPercent }) => encodeTrim(shortTrimPercent),
	"07": ({ longTrimPercent }) => encodeTrim(longTrimPercent),
	"0B": (conditions) => encodeUnsigned(getManifoldKpa(conditions), 1),
	"0C": ({ rpm }) => encodeUnsigned(rpm * 4, 2),
	"0D": ({ speedKmPerHour }) => encodeUnsigned(speedKmPerHour, 1),
	// Ignition timing advance
	"0E": ({ rpm, loadPercent }) => encodeUnsigned((rpm / 70 - loadPercent / 8 + 64) * 2, 1),
	// Intake air temperature
	"0F": ({ timeSeconds }) => encodeTemperature(AMBIENT_CELSIUS + 14 + 2 * getDrift(timeSeconds, 90)),
	"10": (conditions) => encodeUnsigned(getAirFlowGramsPerSecond(conditions) * 100, 2),
	"11": ({ pedalPercent }) => encodePercent(CLOSED_THROTTLE_PERCENT + pedalPercent),
	// Oxygen sensors: two on bank 1, then the upstream and downstream signals
	"13": () => [0x03],
	"14": ({ mixture, shortTrimPercent }) => [
		...encodeOxygenVolts(0.45 + 0.37 * mixture),
		...encodeTrim(shortTrimPercent),
	],
	"15": ({ timeSeconds }) => [...encodeOxygenVolts(0.68 + 0.04 * getDrift(timeSeconds, 17)), TRIM_NOT_USED],
	// OBD standard: OBD-II
	"1C": () => [0x01],
	// Run time
	"1F": ({ rpm, timeSeconds }) => encodeUnsigned(rpm === 0 ? 0 : 600 + timeSeconds, 2),
	// Fuel rail pressure, in units of 10 kPa
	"23": ({ loadPercent }) => encodeUnsigned(loadPercent * 140, 2),
	// Wideband oxygen sensor with voltage; a diesel runs lean
	"24": ({ loadPercent }) => [...encodeEquivalenceRatio(1.99 - loadPercent / 110), ...encodeUnsigned(1.1 * 8192, 2)],
	// Commanded exhaust gas recirculation
	"2C": ({ rpm, pedalPercent }) => encodePercent(rpm === 0 ? 0 : 32 - pedalPercent),
	// Commanded evaporative purge
	"2E": ({ rpm, timeSeconds }) => encodePercent(rpm === 0 ? 0 : 18 + 9 * getDrift(timeSeconds, 41)),
	// Fuel level
	"2F": () => encodePercent(62),
	// Evaporative system pressure: a signed value, about -120 Pa
	"32": ({ timeSeconds }) => encodeUnsigned(0x10000 - (120 + 40 * getDrift(timeSeconds, 41)) * 4, 2),
	"33": () => [BAROMETRIC_KPA],
	// Wideband oxygen sensor with current
	"34": ({ mixture }) => [
		...encodeEquivalenceRatio(1 - 0.015 * mixture),
		...encodeUnsigned((128 - 0.05 * mixture) * 256, 2),
	],
	// Catalyst temperature
	"3C": (conditions) => encodeExhaustTemperature(getExhaustCelsius(conditions) + 290),
	"42": ({ batteryVolts }) => encodeUnsigned(batteryVolts * 1000, 2),
	// Absolute load
	"43": ({ loadPercent }) => encodeUnsigned(loadPercent * 0.85 * 2.55, 2),
	// Commanded equivalence ratio
	"44": ({ mixture }) => encodeEquivalenceRatio(1 - 0.008 * mixture),
	// Relative throttle position
	"45": ({ pedalPercent }) => encodePercent(2 + pedalPercent),
	"46": () => encodeTemperature(AMBIENT_CELSIUS),
	// Throttle position B, pedal positions D and E, commanded throttle
	"47": ({ pedalPercent }) => encodePercent(CLOSED_THROTTLE_PERCENT + 1 + pedalPercent),
	"49": ({ pedalPercent }) => encodePercent(15 + 0.7 * pedalPercent),
	"4A": ({ pedalPercent }) => encodePercent(7.5 + 0.35 * pedalPercent),
	"4C": ({ pedalPercent }) => encodePercent(3 + pedalPercent),
	// Relative pedal position
	"5A": ({ pedalPercent }) => encodePercent(pedalPercent),
	// Hybrid battery charge
	"5B": ({ timeSeconds }) => encodePercent(58 + 6 * getDrift(timeSeconds, 240)),
	// Oil temperature
	"5C": ({ coolantCelsius }) => encodeTemperature(coolantCelsius + 5),
	// Fuel rate, in units of 0.05 L/h
	"5E": (conditions) => encodeUnsigned(getAirFlowGramsPerSecond(conditions) * 6.6, 2),
	// Boost pressure, commanded and measured
	"70": (conditions) => {
		const boostKpa = getBoostKpa(conditions);
		return padBytes([0x03, ...encodeUnsigned((boostKpa + 1) * 32, 2), ...encodeUnsigned(boostKpa * 32, 2)], 10);
	},
	"78": (conditions) => padBytes([0x01, ...encodeExhaustTemperature(getExhaustCelsius(conditions))], 9),
	// Particulate filter: differential pressure in units of 0.01 kPa, then inlet temperature
	"7A": (conditions) => padBytes([0x01, ...encodeUnsigned(getAirFlowGramsPerSecond(conditions) * 22, 2)], 7),
	"7C": (conditions) => padBytes([0x01, ...encodeExhaustTemperature(getExhaustCelsius(conditions) - 20)], 9),
	// Hybrid battery: voltage in units of 1/64 V and current in units of 0.1 A
	"9A": ({ pedalPercent, timeSeconds }) => [
		0x06,
		0x00,
		...encodeUnsigned((222 - pedalPercent / 2 + 2 * getDrift(timeSeconds, 29)) * 64, 2),
		...encodeUnsigned((1.5 + pedalPercent) * 10, 2),
	],
};

export function encodeSensor(pid: number, conditions: EngineConditions): number[] {
	const encode = SENSOR_ENCODERS[formatHex(pid, 2)];
	if (!encode) throw new Error(`No simulated sensor for pid=${formatHex(pid, 2)}; set its bytes in fixedPidData`);
	return encode(conditions);
}
