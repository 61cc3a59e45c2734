import { buildModuleCode, buildModuleReading, buildModuleResult } from "@/test/moduleBuilders";
import { countReadSystems, groupModuleEntries, isSearchAdvised, listModuleEntries } from "./moduleEntries";

const PARTIAL_SEARCH = { state: "partial", remainingRequestIds: ["702"] };

it.each([
	[{}, "noReply"],
	[{ search: PARTIAL_SEARCH }, "notChecked"],
	[{ unreachableSystems: ["abs"] }, "notReachable"],
	[{ search: PARTIAL_SEARCH, stopReason: "adapterUnsupported" }, "adapterUnsupported"],
	[{ failedProbes: [{ system: "abs", requestId: "7D1", outcome: "incomplete" }] }, "incomplete"],
])("with %j lists a system without a module as %s", (overrides, outcome) => {
	const [entry] = listModuleEntries(buildModuleReading({ modules: [], ...overrides }));

	expect(entry).toMatchObject({ system: "abs", outcome });
});

it("does not count a system as read while one of its modules is unread", () => {
	const modules = [buildModuleResult(), buildModuleResult({ requestId: "7E7", outcome: "refused" })];

	expect(countReadSystems(buildModuleReading({ modules }))).toBe(0);
});

it("puts a module with a failing code first", () => {
	const modules = [
		buildModuleResult({ codes: [buildModuleCode({ status: "storedOnly" })] }),
		buildModuleResult({ requestId: "7A0", system: "body", codes: [buildModuleCode()] }),
	];

	const { withCodes } = groupModuleEntries(buildModuleReading({ modules }));

	expect(withCodes.map(({ system }) => system)).toEqual(["body", "abs"]);
});

it.each([
	["srs", true],
	["hybrid", false],
])("with %s silent at its table address, advises a search: %s", (system, expected) => {
	const failedProbes = [{ system, requestId: "715", outcome: "noReply" }];

	expect(isSearchAdvised(buildModuleReading({ search: { state: "notRun" }, failedProbes }))).toBe(expected);
});
