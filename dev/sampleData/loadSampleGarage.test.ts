import { differenceInDays } from "date-fns/differenceInDays";
import { evaluateFixCheck } from "@/domain/fixCheck/fixCheckStatus";
import { createStorage } from "@/storage/storage";
import { seedStorage } from "@/test/seedStorage";
import { settleWithFakeTimers } from "@/test/settleWithFakeTimers";
import { loadSampleGarage } from "./loadSampleGarage";
import { SAMPLE_VEHICLES } from "./sampleVehicles";

jest.useFakeTimers();

const { keyValueStore, vehicle: userVehicle } = seedStorage({ scenario: "hybrid" });
const getSampleId = (name) => SAMPLE_VEHICLES.find(({ scenarioName }) => scenarioName === name).id;

beforeAll(() => settleWithFakeTimers(loadSampleGarage(keyValueStore)));

it.each([
	["healthy", "held"],
	["diesel", "returned"],
	["not-ready", "watching"],
])("leaves the Fix Check of the %s car in state %s", (scenarioName, expectedState) => {
	const fixCheck = createStorage(keyValueStore).fixChecks.findLatest(getSampleId(scenarioName));

	expect(evaluateFixCheck(fixCheck).decidingCode.state).toBe(expectedState);
});

it("backdates each scan to the age of its session", () => {
	const scans = createStorage(keyValueStore).codeScans.list(getSampleId("misfire"));

	expect(scans.map(({ startedAt }) => differenceInDays(Date.now(), startedAt))).toEqual([0, 18, 74, 160]);
});

it("keeps the user's own vehicle", () => {
	expect(createStorage(keyValueStore).vehicles.findLatest(userVehicle.id)).toEqual(userVehicle);
});

it("adds no duplicate records on a second load", async () => {
	const keyCount = keyValueStore.getAllKeys().length;

	await settleWithFakeTimers(loadSampleGarage(keyValueStore));

	expect(keyValueStore.getAllKeys()).toHaveLength(keyCount);
});
