import { loadCatalog } from "@/domain/catalog/catalog";
import { buildVehicle } from "@/test/builders";
import { buildFixCheck, buildScanAtDistance } from "@/test/fixCheckBuilders";
import { US_UNITS } from "@/test/unitPreferences";
import { buildFixCheckDocument } from "./fixCheckDocument";

describe("buildFixCheckDocument", () => {
	it("gives the verdict, the codes and the scans", () => {
		const fixCheck = buildFixCheck({ laterScans: [buildScanAtDistance(16, { stored: ["P0301"] })] });

		const { text } = buildFixCheckDocument(fixCheck, buildVehicle(), loadCatalog(), US_UNITS);

		expect(text).toMatch(/THE FAULT CAME BACK.*P0301 · Cylinder 1 misfire · Returned.*10\smi · Found P0301$/s);
	});
});
