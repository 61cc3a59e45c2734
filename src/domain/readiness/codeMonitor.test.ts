import { findMonitorForCode } from "./codeMonitor";

it.each([
	["P0300", "spark", "misfire"],
	["P0314", "spark", "misfire"],
	["P0171", "spark", "fuelSystem"],
	["P0420", "spark", "catalyst"],
	["P0420", "compression", "nmhcCatalyst"],
	["P0423", "spark", "heatedCatalyst"],
	["P042E", "spark", "egr"],
	["P000B", "spark", "egr"],
	["P0456", "spark", "evaporativeSystem"],
	["P0411", "spark", "secondaryAir"],
	["P0133", "spark", "oxygenSensor"],
	["P013E", "spark", "oxygenSensor"],
	["P0135", "spark", "oxygenSensorHeater"],
	["P0135", "compression", "exhaustGasSensor"],
	["P0299", "compression", "boostPressure"],
	["P20EE", "compression", "noxAftertreatment"],
	["P2002", "compression", "particulateFilter"],
])("maps %s with %s ignition to %s", (code, ignitionType, expectedMonitor) => {
	expect(findMonitorForCode(code, ignitionType)).toBe(expectedMonitor);
});

it.each([
	["a code with no dedicated bit", "P0128", "spark"],
	["the code after a range", "P0315", "spark"],
	["a hexadecimal code that sorts inside a decimal range", "P044A", "spark"],
	["a network code with the digits of a mapped code", "U0420", "spark"],
	["a diesel monitor's code on a petrol car", "P0299", "spark"],
	["a petrol monitor's code on a diesel", "P0456", "compression"],
])("finds no monitor for %s", (_, code, ignitionType) => {
	expect(findMonitorForCode(code, ignitionType)).toBeNull();
});
