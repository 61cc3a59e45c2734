import { ForbiddenCommandError } from "@/obd/elm327/allowlist";
import { buildModuleTarget, buildSearchTarget } from "@/obd/modules/canIds";
import { SCENARIOS } from "../../../dev/simulator/scenarios/scenarios";
import { openModuleSession } from "../moduleScanDriver";
import { settleWithFakeTimers } from "../settleWithFakeTimers";

jest.useFakeTimers();

const BODY_MODULE = buildModuleTarget({ requestId: "7A0", responseId: "7A8" });
const READ_ONLY_REQUEST = /^(3E|3E00|19020[89]|1800FF00|13(80|81|B0)|22F197|22F100|090A)$/;

function listHexValues(count, digitCount) {
	return Array.from({ length: count }, (_, value) => value.toString(16).toUpperCase().padStart(digitCount, "0"));
}

/** Asks for each `[request, target]` in turn. Returns the errors, and the requests that reached the car. */
async function attemptRequests(attempts) {
	const { session, busRequests } = await openModuleSession(SCENARIOS.misfire);
	busRequests.length = 0;
	const errors = [];
	const job = async (channel) => {
		for (const attempt of attempts) await channel.requestModule(...attempt).catch((error) => errors.push(error));
	};
	await settleWithFakeTimers(session.client.runExclusive(job));
	return { errors, busRequests };
}

describe("acceptance check 12", () => {
	it.each(["04", "14FFFFFF", "14FF00"])("rejects the clear request %s to a body module", async (request) => {
		const { errors, busRequests } = await attemptRequests([[request, BODY_MODULE]]);

		expect(errors).toEqual([expect.any(ForbiddenCommandError)]);
		expect(busRequests).toEqual([]);
	});

	it("sends a body module only read services, of all 256", async () => {
		const parameters = ["", "00", "01", "03", "0A", "81", "0209", "F190", "F197", "00FF00", "FFFFFF"];
		const requests = listHexValues(256, 2).flatMap((service) => parameters.map((data) => service + data));

		const { busRequests } = await attemptRequests(requests.map((request) => [request, BODY_MODULE]));

		expect(busRequests.map(({ data }) => data)).toEqual(["090A", "1381", "1800FF00", "190209", "22F197", "3E", "3E00"]);
	});

	it("sends requests only to the diagnostic IDs, of all 2,048", async () => {
		const ids = listHexValues(2048, 3);
		const neverProbeIds = ["700", "703", "704", "7C0", "7C2", "7D0", "7DF"];

		const { busRequests } = await attemptRequests(ids.map((id) => ["3E00", buildSearchTarget(id, "700")]));

		const expectedIds = ids.slice(0x700, 0x7e8).filter((id) => !neverProbeIds.includes(id));
		expect(busRequests.map(({ header }) => header)).toEqual(expectedIds);
	});

	it("sends the engine's clear to the functional address after a module request", async () => {
		const { session, busRequests } = await openModuleSession(SCENARIOS.misfire);
		const job = async (channel) => {
			await channel.requestModule("3E00", BODY_MODULE);
			await channel.requestObd("04");
		};

		await settleWithFakeTimers(session.client.runExclusive(job));

		expect(busRequests.filter(({ data }) => data === "04")).toEqual([{ header: "7DF", data: "04" }]);
	});

	it.each(["misfire", "hybrid", "two-ecu-29bit", "unknown-modules", "caf0-default"])(
		"sends only read requests during a whole search of %s",
		async (scenarioName) => {
			const { runScan, listModuleRequests } = await openModuleSession(SCENARIOS[scenarioName]);

			await runScan();

			expect(listModuleRequests().length).toBeGreaterThan(200);
			expect(listModuleRequests().filter(({ data }) => !READ_ONLY_REQUEST.test(data))).toEqual([]);
		},
	);
});
