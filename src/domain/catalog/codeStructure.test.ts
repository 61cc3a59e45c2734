import { describeCodeStructure } from "./codeStructure";

describe("describeCodeStructure", () => {
	it.each([
		["P0301", "powertrain", "generic"],
		["P1326", "powertrain", "manufacturer"],
		["P2463", "powertrain", "generic"],
		["P33FF", "powertrain", "manufacturer"],
		["P3400", "powertrain", "generic"],
		["C1201", "chassis", "manufacturer"],
		["B0001", "body", "generic"],
		["U2100", "network", "manufacturer"],
		["U3000", "network", "generic"],
	])("classifies %s as %s and %s", (code, system, definition) => {
		expect(describeCodeStructure(code)).toMatchObject({ system, definition });
	});

	it("says that the meaning of a manufacturer code depends on the make", () => {
		expect(describeCodeStructure("P1326").description).toMatch(/engine.*differs from one make to another/);
	});
});
