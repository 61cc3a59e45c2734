import { buildModuleReading } from "@/test/moduleBuilders";
import { parseElmResponse } from "../elm327/elmResponse";
import { getMakeTable } from "./makeTables";
import { createModuleDiscovery } from "./moduleDiscovery";
import { createReadingRecorder } from "./readingRecorder";

const REQUEST_IDS = ["720", "721"];

/** Searches two addresses. `responses` is keyed by request ID, filter kind and request; anything else gets NO DATA. */
async function searchAddresses(responses) {
	const search = { state: "partial", remainingRequestIds: REQUEST_IDS };
	const recorder = createReadingRecorder(buildModuleReading({ modules: [], search }));
	const requestModule = async (request, { requestId, responseFilter }) =>
		parseElmResponse(request, responses[`${requestId} ${responseFilter.kind} ${request}`] ?? "NO DATA", "6");
	const plan = { table: getMakeTable("Suzuki"), engineResponseId: "7E8" };
	const discovery = createModuleDiscovery(requestModule, plan, recorder);
	for (const requestId of REQUEST_IDS) await discovery.searchAddress(requestId);
	recorder.commitSearchedIds();
	return recorder.getReading();
}

it.each(["728027E00", "728037F3E12", "728037F3E78"])("finds a module that answers the probe with %s", async (line) => {
	const { modules } = await searchAddresses({ "720 range 3E00": line, "720 exact 3E00": line });

	expect(modules).toMatchObject([{ requestId: "720", responseId: "728", system: null }]);
});

it("does not take another ID's response as confirmation", async () => {
	const { modules } = await searchAddresses({ "720 range 3E00": "728027E00", "720 exact 3E00": "7E9027E00" });

	expect(modules).toEqual([]);
});

it("attributes a late response to the previous address", async () => {
	const { modules } = await searchAddresses({ "721 range 3E00": "728027E00", "720 exact 3E00": "728027E00" });

	expect(modules).toMatchObject([{ requestId: "720", responseId: "728" }]);
});

it.each([
	["normal traffic", "7700512345678AB0000"],
	["the engine ECU's response", "7E8027E00"],
	["a gateway's NRC 25", "728037F3E25"],
])("counts %s as no module", async (_, line) => {
	const reading = await searchAddresses({ "720 range 3E00": line });

	expect(reading).toMatchObject({ modules: [], search: { state: "complete" } });
});

it.each([
	["a bus error", "CAN ERROR"],
	["a truncated response", "728027"],
	["a response that no exact filter confirms", "728027E00"],
])("leaves an address to be searched again after %s", async (_, line) => {
	const reading = await searchAddresses({ "720 range 3E00": line });

	expect(reading).toMatchObject({ modules: [], search: { remainingRequestIds: ["720"] } });
});
