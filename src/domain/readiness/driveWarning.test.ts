import { loadCatalog } from "@/domain/catalog/catalog";
import { diagnoseScan } from "@/domain/codes/diagnosis";
import { buildVehicle } from "@/test/builders";
import { buildReadinessScan } from "@/test/readinessBuilders";
import { findDriveWarning } from "./driveWarning";

const catalog = loadCatalog();

function findWarning(scanOptions, untestedFixNowCodes) {
	return findDriveWarning(diagnoseScan(buildReadinessScan(scanOptions), catalog, buildVehicle()), untestedFixNowCodes);
}

it.each([
	["a pending fixNow code", "fixNow", { pending: ["P0217"] }, []],
	["a cleared fixNow code", "fixNow", {}, ["P0301"]],
	["a cleared fixNow code and a failed scan", "fixNow", { status: "failed" }, ["P0301"]],
	["a failed scan", "notKnown", { status: "failed" }, []],
])("warns about %s as %s", (_, expectedKind, scanOptions, untestedFixNowCodes) => {
	expect(findWarning(scanOptions, untestedFixNowCodes).kind).toBe(expectedKind);
});

it("does not warn about a code that is safe to drive with", () => {
	expect(findWarning({ stored: ["P0171"] }, [])).toBeNull();
});
