import { getModelKey, listModelKeys } from "./modelName";

describe("listModelKeys", () => {
	it.each([
		["Hyundai", "Elantra GT", "Elantra"],
		["Ford", "f150", "F-150"],
		["Ford", " Ford F 150 XLT", "F-150"],
		["Mazda", "Mazda 3", "3"],
		["Mazda", "mazda3", "3"],
		["Honda", "crv", "CR-V"],
		["Lexus", "RX450h", "RX"],
		["Renault", "Mégane", "Megane"],
		["Land Rover", "Range Rover Evoque SE", "Range Rover Evoque"],
	])("matches a %s typed as %j to %s", (make, typedModel, model) => {
		expect(listModelKeys(typedModel, make)).toContain(getModelKey(model));
	});

	it.each([
		["Jeep", "Grand Cherokee", "Cherokee"],
		["Jeep", "Cherokee", "Grand Cherokee"],
		["Mazda", "CX-50", "CX-5"],
		["Mazda", "323", "3"],
		["Toyota", "Corolla Cross", "Corolla"],
		["Land Rover", "Range Rover Evoque", "Range Rover"],
	])("does not match a %s typed as %j to %s", (make, typedModel, model) => {
		expect(listModelKeys(typedModel, make)).not.toContain(getModelKey(model));
	});
});
