import { buildCodeInfo, buildFreezeFrame } from "@/test/builders";
import { resolveUrgency } from "./urgency";

const OVERRIDE = { urgency: "fixNow", note: "Note." };

describe("resolveUrgency", () => {
	it("leaves a code that is not in the catalogue unrated", () => {
		const resolution = resolveUrgency({ codeInfo: null, kinds: ["pending"], freezeFrame: null });

		expect(resolution).toEqual({ urgency: "unrated", rule: "notInCatalog" });
	});

	it("gives a stored code its base urgency", () => {
		const resolution = resolveUrgency({
			codeInfo: buildCodeInfo({ baseUrgency: "fixSoon" }),
			kinds: ["stored"],
			freezeFrame: null,
		});

		expect(resolution).toEqual({ urgency: "fixSoon", rule: "base" });
	});

	it("prefers the vehicle's override to the base urgency", () => {
		const resolution = resolveUrgency({
			codeInfo: buildCodeInfo({ override: OVERRIDE }),
			kinds: ["stored"],
			freezeFrame: null,
		});

		expect(resolution).toEqual({ urgency: "fixNow", rule: "vehicleOverride" });
	});

	it.each([
		["fixNow", "fixSoon"],
		["fixSoon", "monitor"],
		["monitor", "monitor"],
	])("rates a pending-only %s code as %s", (baseUrgency, expectedUrgency) => {
		const { urgency } = resolveUrgency({
			codeInfo: buildCodeInfo({ baseUrgency }),
			kinds: ["pending"],
			freezeFrame: null,
		});

		expect(urgency).toBe(expectedUrgency);
	});

	it("lowers a pending-only code from its override, not from its base urgency", () => {
		const codeInfo = buildCodeInfo({ baseUrgency: "monitor", override: OVERRIDE });

		const { urgency } = resolveUrgency({ codeInfo, kinds: ["pending"], freezeFrame: null });

		expect(urgency).toBe("fixSoon");
	});

	it("does not lower a pending code that is also stored", () => {
		const { urgency } = resolveUrgency({
			codeInfo: buildCodeInfo({ baseUrgency: "fixSoon" }),
			kinds: ["stored", "pending"],
			freezeFrame: null,
		});

		expect(urgency).toBe("fixSoon");
	});

	it("does not lower a pending safety-critical code", () => {
		const codeInfo = buildCodeInfo({ baseUrgency: "fixNow", isSafetyCritical: true });

		const resolution = resolveUrgency({ codeInfo, kinds: ["pending"], freezeFrame: null });

		expect(resolution).toEqual({ urgency: "fixNow", rule: "safetyCriticalWhilePending" });
	});

	it.each([
		["P0301", 80, "fixSoon"],
		["P0301", 80.4, "fixNow"],
		["P0300", 85, "fixNow"],
		["P0312", 85, "fixNow"],
		["P0315", 85, "fixSoon"],
		["P030A", 85, "fixSoon"],
		["P0171", 85, "fixSoon"],
	])("rates %s at a freeze frame load of %d percent as %s", (code, loadPercent, expectedUrgency) => {
		const freezeFrame = buildFreezeFrame(code, loadPercent);

		const { urgency } = resolveUrgency({ codeInfo: buildCodeInfo({ code }), kinds: ["stored"], freezeFrame });

		expect(urgency).toBe(expectedUrgency);
	});

	it("raises a misfire under load even while it is only pending", () => {
		const freezeFrame = buildFreezeFrame("P0301", 85);

		const resolution = resolveUrgency({ codeInfo: buildCodeInfo({ code: "P0301" }), kinds: ["pending"], freezeFrame });

		expect(resolution).toEqual({ urgency: "fixNow", rule: "misfireUnderLoad" });
	});
});
