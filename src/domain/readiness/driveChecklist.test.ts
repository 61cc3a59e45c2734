import { buildReadinessScan } from "@/test/readinessBuilders";
import { METRIC_UNITS, US_UNITS } from "@/test/unitPreferences";
import { buildDriveChecklist } from "./driveChecklist";

const COLD_CAR_SENSORS = { fuelLevelPercent: 50, coolantCelsius: 18, intakeAirCelsius: 18, ambientCelsius: 18 };

function buildEvapChecklist({ sensors, scan, units = METRIC_UNITS }) {
	const check = { sensors: { ...COLD_CAR_SENSORS, ...sensors }, scan: buildReadinessScan(scan) };
	const [fuelLevel, coldEngine, ambientTemperature, codes] = buildDriveChecklist("evaporativeSystem", check, units);
	return { fuelLevel, coldEngine, ambientTemperature, codes };
}

it("leaves every condition unchecked until the car has been read", () => {
	const states = buildDriveChecklist("evaporativeSystem", null, METRIC_UNITS).map(({ state }) => state);

	expect(states).toEqual(["unchecked", "unchecked", "unchecked", "unchecked"]);
});

it.each([
	[14, "unmet", "Too low"],
	[14.9, "met", "Needs"],
	[85, "met", "Needs"],
	[86, "unmet", "Too full"],
])("evaluates a fuel level of %d percent as %s", (fuelLevelPercent, state, expectedDetail) => {
	const { fuelLevel } = buildEvapChecklist({ sensors: { fuelLevelPercent } });

	expect(fuelLevel).toMatchObject({ state, detail: expect.stringContaining(expectedDetail) });
});

it.each([
	["6 °C above the intake air", "met", { coolantCelsius: 24 }],
	["7 °C above the intake air", "unmet", { coolantCelsius: 25 }],
	["at 50 °C, like the intake air", "unmet", { coolantCelsius: 50, intakeAirCelsius: 50 }],
	["as cool as the ambient air, without intake air", "met", { intakeAirCelsius: null }],
	["cool, without any air temperature", "unknown", { intakeAirCelsius: null, ambientCelsius: null }],
	["hot, without any air temperature", "unmet", { coolantCelsius: 90, intakeAirCelsius: null, ambientCelsius: null }],
])("evaluates coolant %s as %s", (_, expectedState, sensors) => {
	expect(buildEvapChecklist({ sensors }).coldEngine.state).toBe(expectedState);
});

it.each([
	[3, "unmet"],
	[4, "met"],
	[38, "met"],
	[39, "unmet"],
])("evaluates an ambient temperature of %d °C as %s", (ambientCelsius, expectedState) => {
	expect(buildEvapChecklist({ sensors: { ambientCelsius } }).ambientTemperature.state).toBe(expectedState);
});

it.each([
	["fuelLevel", "fuelLevelPercent"],
	["coldEngine", "coolantCelsius"],
	["ambientTemperature", "ambientCelsius"],
])("shows %s as not reported without %s", (condition, sensor) => {
	const checklist = buildEvapChecklist({ sensors: { [sensor]: null } });

	expect(checklist[condition]).toMatchObject({ state: "unknown", result: "Not reported" });
});

it("shows a temperature in the user's unit", () => {
	expect(buildEvapChecklist({ units: US_UNITS }).coldEngine.result).toBe("64 °F");
});

it.each([
	["no code", "met", {}],
	["a code that is only permanent", "met", { permanent: ["P0420"] }],
	["a stored code", "unmet", { stored: ["P0301"] }],
	["a pending code", "unmet", { pending: ["P0128"] }],
	["an incomplete list", "unknown", { states: { pending: "incomplete" } }],
	["a cancelled scan", "unknown", { status: "cancelled" }],
])("evaluates %s as %s", (_, expectedState, scan) => {
	expect(buildEvapChecklist({ scan }).codes.state).toBe(expectedState);
});

it("names the code of the monitor's own system ahead of other codes", () => {
	const { codes } = buildEvapChecklist({ scan: { stored: ["P0128", "P0442"] } });

	expect(codes.detail).toBe("P0442: a fault in the system that this check tests. Repair it first.");
});
