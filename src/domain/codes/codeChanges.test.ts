import { buildCodeScan, buildReading } from "@/test/builders";
import { listCodeChanges } from "./codeChanges";

const STORED = { stored: ["P0301"] };
const PARTIAL = { states: { pending: "incomplete" } };

function buildScan(readingOptions, overrides) {
	return buildCodeScan({ reading: buildReading(readingOptions), ...overrides });
}

describe("listCodeChanges", () => {
	it.each([
		["new", {}, STORED],
		["new", { permanent: ["P0301"] }, STORED],
		["found", PARTIAL, STORED],
		["remaining", STORED, { pending: ["P0301"] }],
		["remaining", STORED, { ...STORED, ...PARTIAL }],
		["unchecked", STORED, PARTIAL],
		["permanentOnly", STORED, { permanent: ["P0301"] }],
		["gone", STORED, {}],
	])("reports %s from %j to %j", (expectedKind, earlier, later) => {
		expect(listCodeChanges(buildScan(earlier), buildScan(later))).toEqual([{ code: "P0301", kind: expectedKind }]);
	});

	it.each(["failed", "cancelled"])("does not report a code as gone after a %s scan", (status) => {
		const [change] = listCodeChanges(buildScan(STORED), buildScan({}, { status }));

		expect(change.kind).toBe("unchecked");
	});

	it("lists new codes first and gone codes last", () => {
		const changes = listCodeChanges(
			buildScan({ stored: ["P0171", "P0301"] }),
			buildScan({ stored: ["P0301", "P0420"] }),
		);

		expect(changes.map(({ code }) => code)).toEqual(["P0420", "P0301", "P0171"]);
	});
});
