import { KNOWN_MAKES, normalizeMake } from "./makes";

describe("normalizeMake", () => {
	it.each([
		["vw", "Volkswagen"],
		[" Skoda", "Škoda"],
		["MERCEDES", "Mercedes-Benz"],
		["mercedes benz", "Mercedes-Benz"],
		["Chevy", "Chevrolet"],
		["citroen", "Citroën"],
		["landrover", "Land Rover"],
	])("resolves %j to %s", (text, expectedMake) => {
		expect(normalizeMake(text)).toBe(expectedMake);
	});

	it("leaves every known make unchanged", () => {
		expect(KNOWN_MAKES.map(normalizeMake)).toEqual(KNOWN_MAKES);
	});

	it("only trims an unknown make", () => {
		expect(normalizeMake(" Лада ")).toBe("Лада");
	});
});
