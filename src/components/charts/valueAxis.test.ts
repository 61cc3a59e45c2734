import fc from "fast-check";
import { buildValueAxis, widenExtent } from "./valueAxis";

it.each([
	["engine speed", 750, 2600, 0, ["3k", "2k", "1k", "0"]],
	["an oxygen sensor", 0.1, 0.8, 2, ["0.9", "0.6", "0.3", "0.0"]],
	["a fuel trim", -4, 7, 1, ["8", "4", "0", "-4"]],
	["a constant zero", 0, 0, 0, ["3", "2", "1", "0"]],
	["a steady idle, without magnifying its noise", 755, 765, 0, ["900", "800", "700", "600"]],
])("labels %s", (_, min, max, decimals, expectedLabels) => {
	expect(buildValueAxis(widenExtent({ min, max }, decimals)).labels).toEqual(expectedLabels);
});

it("contains any extent between four different labels", () => {
	const valueArbitrary = fc.integer({ min: -32_768, max: 65_535 });
	const property = fc.property(valueArbitrary, valueArbitrary, fc.nat(3), (first, second, decimals) => {
		const extent = { min: Math.min(first, second) / 10 ** decimals, max: Math.max(first, second) / 10 ** decimals };

		const { min, max, labels } = buildValueAxis(widenExtent(extent, decimals));

		expect(Math.max(min - extent.min, extent.max - max)).toBeLessThan(1e-9);
		expect(new Set(labels).size).toBe(4);
	});

	fc.assert(property, { seed: 1, numRuns: 1000 });
});
