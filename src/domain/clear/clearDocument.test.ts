import { loadCatalog } from "@/domain/catalog/catalog";
import { buildCodeScan, buildFreezeFrame, buildReading, buildVehicle } from "@/test/builders";
import { buildClearRecord } from "@/test/fixCheckBuilders";
import { METRIC_UNITS } from "@/test/unitPreferences";
import { buildClearDocument } from "./clearDocument";

function buildText(overrides) {
	return buildClearDocument(buildClearRecord(overrides), buildVehicle(), loadCatalog(), METRIC_UNITS).text;
}

describe("buildClearDocument", () => {
	it("lists what became of each code", () => {
		expect(buildText()).toContain("CODES\nP0301 · Cylinder 1 misfire · Erased");
	});

	it("reports an unverified clear as unknown", () => {
		expect(buildText({ ecuResponses: [], scanAfter: null })).toMatch(/RESULT UNKNOWN.*misfire · Not known$/s);
	});

	it("gives the reason code of a refusal in hexadecimal", () => {
		const ecuResponses = [{ address: "7E8", result: "refused", negativeResponseCode: 0x22 }];

		expect(buildText({ ecuResponses })).toContain("Control unit 7E8: Refused (22)");
	});

	it("keeps the freeze frame that the clear erased", () => {
		const reading = buildReading({ stored: ["P0301"], frames: [buildFreezeFrame("P0301", 85)] });

		expect(buildText({ scanBefore: buildCodeScan({ reading }) })).toMatch(/CLEARING · P0301\nEngine load: 85\s%/);
	});
});
