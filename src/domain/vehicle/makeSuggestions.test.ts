import { suggestMakes } from "./makeSuggestions";

it.each([
	["vol", ["Volkswagen", "Volvo"]],
	[" SKO", ["Škoda"]],
	["vw", ["Volkswagen"]],
	["Volvo", []],
	["", []],
])("suggests for %j the makes %j", (text, expectedMakes) => {
	expect(suggestMakes(text)).toEqual(expectedMakes);
});
