import { AbortError } from "@/lib/abort";
import { buildVehicle } from "@/test/builders";
import { createTestContext } from "@/test/testContext";

jest.useFakeTimers();

const CONNECTED_PATTERN = "5NPDH4AEG";
const OTHER_PATTERN = "WVWZZZAUJ";

function createAccessFixture(options) {
	const { context, vehicle } = createTestContext({ scenario: "misfire", ...options });
	const { vehicleAccess, storage } = context;
	const controller = new AbortController();
	return {
		storage,
		vehicle,
		controller,
		getIdentityPrompt: () => vehicleAccess.identityPrompt.getState().prompt,
		getAdapterPrompt: () => vehicleAccess.adapterPrompt.getState().prompt,
		/** Runs until the connection succeeds, fails or waits for the user. `outcome` resolves with the result or the error. */
		async startConnecting() {
			const outcome = vehicleAccess.connectToVehicle(vehicle.id, controller.signal).catch((error) => error);
			await jest.advanceTimersByTimeAsync(60_000);
			return { outcome };
		},
	};
}

it("stores the VIN pattern at a vehicle's first connection", async () => {
	const { startConnecting, storage, vehicle } = createAccessFixture();

	await startConnecting();

	expect(storage.vehicles.findLatest(vehicle.id).vinPattern).toBe(CONNECTED_PATTERN);
});

it("asks for an adapter when none is remembered", async () => {
	const { startConnecting, getAdapterPrompt } = createAccessFixture({ hasAdapter: false });

	await startConnecting();

	expect(getAdapterPrompt()).not.toBeNull();
});

it("withdraws its question when the operation is aborted", async () => {
	const { startConnecting, getAdapterPrompt, controller } = createAccessFixture({ hasAdapter: false });
	const { outcome } = await startConnecting();

	controller.abort();
	await outcome;

	expect(getAdapterPrompt()).toBeNull();
});

describe("when the car reports another VIN pattern", () => {
	it("saves nothing for the vehicle while it asks which vehicle this is", async () => {
		const { startConnecting, storage } = createAccessFixture({ vehicle: { vinPattern: OTHER_PATTERN } });

		await startConnecting();

		expect(storage.vehicleProfiles.listAll()).toEqual([]);
	});

	it("continues with the vehicle that the user names", async () => {
		const otherVehicle = buildVehicle({ vinPattern: CONNECTED_PATTERN });
		const { startConnecting, getIdentityPrompt } = createAccessFixture({
			vehicle: { vinPattern: OTHER_PATTERN },
			seed: (storage) => storage.vehicles.save(otherVehicle),
		});
		const { outcome } = await startConnecting();

		getIdentityPrompt().submitAnswer(otherVehicle);

		expect((await outcome).vehicle).toEqual(otherVehicle);
	});

	it("aborts when the user dismisses the question", async () => {
		const { startConnecting, getIdentityPrompt } = createAccessFixture({ vehicle: { vinPattern: OTHER_PATTERN } });
		const { outcome } = await startConnecting();

		getIdentityPrompt().cancelPrompt();

		expect(await outcome).toBeInstanceOf(AbortError);
	});
});

it("asks only once per connection about a car that reports no VIN", async () => {
	const { startConnecting, getIdentityPrompt, vehicle } = createAccessFixture({
		scenario: "k-line",
		vehicle: { vinPattern: OTHER_PATTERN },
	});
	await startConnecting();
	getIdentityPrompt().submitAnswer(vehicle);

	await startConnecting();

	expect(getIdentityPrompt()).toBeNull();
});
