import { buildVehicle } from "@/test/builders";
import { buildModuleCode, buildModuleReading, buildModuleResult, buildModuleScan } from "@/test/moduleBuilders";
import { buildFailureReport, buildModuleScanDocument } from "./moduleDocuments";

const VEHICLE = buildVehicle({ nickname: "Daily", vinPattern: "5NPDH4AEG" });
const SCAN = buildModuleScan({
	reading: buildModuleReading({
		modules: [buildModuleResult({ codes: [buildModuleCode({ failureType: 0x13 })] })],
		exchanges: [
			{ requestId: "7D1", request: "190209", response: "7D9037F1978\n7D9075902FF52061309" },
			{ requestId: "705", request: "3E00", response: "NO DATA" },
			{ requestId: "702", request: "3E00", response: "NO DATA" },
		],
	}),
});

describe("the text export", () => {
	it.each([
		["each code with its status", "C1206-13 · Failing now · Open circuit · status 09"],
		["a system that was not read", "Airbag\n  No reply"],
		["the raw replies", "Address 7D1\n> 190209\n< 7D9037F1978\n< 7D9075902FF52061309"],
	])("lists %s", (_, expected) => {
		expect(buildModuleScanDocument(SCAN, VEHICLE).text).toContain(expected);
	});

	it("tells two modules of one system apart by address", () => {
		const modules = ["7E2", "7E3"].map((requestId) => buildModuleResult({ requestId, system: "hybrid" }));

		const { text } = buildModuleScanDocument(buildModuleScan({ reading: buildModuleReading({ modules }) }), VEHICLE);

		expect(text).toContain("Hybrid 7E2\n  Read, no codes\nHybrid 7E3\n");
	});

	it("says that a cancelled scan is partial", () => {
		const { text } = buildModuleScanDocument({ ...SCAN, status: "cancelled" }, VEHICLE);

		expect(text).toContain("These results are partial.");
	});

	it("does not say that there are no codes when no module was read", () => {
		const reading = buildModuleReading({ modules: [buildModuleResult({ outcome: "incomplete" })] });

		expect(buildModuleScanDocument(buildModuleScan({ reading }), VEHICLE).text).not.toMatch(/no codes/i);
	});
});

describe("the failure report", () => {
	it("names the model", () => {
		const { text } = buildFailureReport(SCAN, VEHICLE);

		expect(text).toContain("Year: 2016\nMake: Hyundai\nModel: Elantra\nEngine: 1.8 L\nVIN pattern: 5NPDH4AEG\n");
	});

	it("lists together the addresses that gave the same reply", () => {
		expect(buildFailureReport(SCAN, VEHICLE).text).toContain("Addresses 702 705\n> 3E00\n< NO DATA");
	});

	it("has the nickname in neither its text nor its file name", () => {
		expect(JSON.stringify(buildFailureReport(SCAN, VEHICLE))).not.toMatch(/daily/i);
	});
});
