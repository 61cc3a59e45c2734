import { findSystemByName } from "./moduleName";

it.each([
	["DN ESC 01 100", "abs"],
	["AirbagVW20", "srs"],
	["EPS_MQB_ZFLS", "steering"],
	["TCM -TransmisCtrl", "transmission"],
	["Climatronic", "climate"],
	["HPCM-HybridPtCtrl", "hybrid"],
	["BCM2", "body"],
	["Parking brake", null],
	["Steering angle sensor", null],
	["Hill descent", null],
	["", null],
])("identifies %j as %s", (name, expected) => {
	expect(findSystemByName(name)).toBe(expected);
});
