import { buildModuleResult } from "@/test/moduleBuilders";
import { openScriptedSession } from "@/test/scriptedAdapter";
import { getMakeTable } from "./makeTables";
import { readModule } from "./moduleReader";

const NO_CODES = "7D9035902FF";

async function readScriptedModule(script, { make = "Hyundai", readRequest = null } = {}) {
	const { session, commands } = await openScriptedSession({ protocol: "6" }, script);
	const result = await session.client.runExclusive((channel) =>
		readModule(channel.requestModule, buildModuleResult({ readRequest }), getMakeTable(make)),
	);
	return { result, commands, requests: commands.filter((command) => !command.startsWith("AT")) };
}

it.each([
	["mask 08 after NRC 31", { 190209: "7D9037F1931", 190208: NO_CODES }, ["190209", "190208"]],
	["KWP after NRC 11", { 190209: "7D9037F1911", "1800FF00": "7D9025800" }, ["190209", "1800FF00"]],
	["KWP after silence", { "1800FF00": "7D9025800" }, ["190209", "190209", "1800FF00"]],
	["a third request after two NRC 21", { 190209: ["7D9037F1921", "7D9037F1921", NO_CODES] }, Array(3).fill("190209")],
])("reads with %s", async (_, script, expectedRequests) => {
	const { result, requests } = await readScriptedModule(script);

	expect(requests).toEqual(expectedRequests);
	expect(result).toMatchObject({ outcome: "read", readRequest: expectedRequests.at(-1) });
});

it("repeats the request with the longest wait when only response pending arrives", async () => {
	const { commands } = await readScriptedModule({ 190209: ["7D9037F1978", NO_CODES] });

	expect(commands.slice(-3)).toEqual(["190209", "ATSTFF", "190209"]);
});

it("tries no other service after a truncated response and then silence", async () => {
	const { result } = await readScriptedModule({ 190209: ["7D9055902FF4035", "NO DATA"], "1800FF00": "7D9025800" });

	expect(result.outcome).toBe("incomplete");
});

it("starts with the request that worked before", async () => {
	const { requests } = await readScriptedModule({ "1800FF00": "7D9025800" }, { readRequest: "1800FF00" });

	expect(requests).toEqual(["1800FF00"]);
});

it.each(["10", "22", "33", "7F"])("sends nothing more after the refusal NRC %s", async (responseCode) => {
	const { result, requests } = await readScriptedModule({ 190209: `7D9037F19${responseCode}` });

	expect(result.outcome).toBe("refused");
	expect(requests).toEqual(["190209"]);
});

it.each([
	["NO DATA", "noReply"],
	["7D9037F1925", "noReply"],
	["7D9037F1921", "refused"],
	["7D9037F1912", "refused"],
	["7D9037F1978", "incomplete"],
	["CAN ERROR", "incomplete"],
	["7D9100F5902FF403513\r7D92109403613094037", "incomplete"],
	["7D9100B5902FF403513", "adapterUnsupported"],
	["?", "adapterUnsupported"],
])("reports the response %j as %s", async (response, expected) => {
	const { result } = await readScriptedModule({ 190209: response });

	expect(result.outcome).toBe(expected);
});

it.each([
	["Toyota", "read"],
	["Hyundai", "noReply"],
])("uses service 13 only for Toyota: %s gives %s", async (make, expected) => {
	const { result } = await readScriptedModule({ 1381: "7D9025300" }, { make });

	expect(result.outcome).toBe(expected);
});
