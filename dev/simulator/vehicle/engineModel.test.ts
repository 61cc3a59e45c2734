import { getEngineConditions } from "./engineModel";

/** Samples two minutes at 10 Hz. */
function sampleConditions({ hasAirLeak = false } = {}) {
	return Array.from({ length: 1200 }, (_, index) =>
		getEngineConditions({ timeSeconds: index / 10, isEngineRunning: true, speedKmPerHour: 0, hasAirLeak }),
	);
}

it("varies the engine speed between idle and a throttle pulse", () => {
	const rpms = sampleConditions().map(({ rpm }) => rpm);

	expect(Math.min(...rpms)).toBeCloseTo(750, -2);
	expect(Math.max(...rpms)).toBeCloseTo(2500, -2);
});

it("changes the engine speed without steps", () => {
	const rpms = sampleConditions().map(({ rpm }) => rpm);

	const changes = rpms.map((rpm, index) => Math.abs(rpm - (rpms[index - 1] ?? rpm)));

	expect(Math.max(...changes)).toBeLessThan(100);
});

it("raises the long-term fuel trim above 10% with an air leak", () => {
	const trims = sampleConditions({ hasAirLeak: true }).map(({ longTrimPercent }) => longTrimPercent);

	expect(Math.min(...trims)).toBeGreaterThan(10);
});
