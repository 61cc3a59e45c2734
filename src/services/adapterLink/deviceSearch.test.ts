import { createFakeBleManager } from "../../../dev/services/fakeBleManager";
import type { NearbyDevice } from "./adapterLink";
import type { Advertisement } from "./bleClient";
import { createDeviceSearch } from "./deviceSearch";
import { expandUuid } from "./gattLayouts";

function setUpSearch() {
	const bleManager = createFakeBleManager([]);
	const startDeviceScan = jest.spyOn(bleManager, "startDeviceScan");
	const stopDeviceScan = jest.spyOn(bleManager, "stopDeviceScan");
	const searchDevices = createDeviceSearch(bleManager);
	const controller = new AbortController();
	const onDevices = jest.fn();
	const search = searchDevices({ signal: controller.signal, onDevices });
	const scanListener = startDeviceScan.mock.calls[0][2];

	function emitAdvertisements(...advertisements: Partial<Advertisement>[]): NearbyDevice[] {
		for (const fields of advertisements) {
			scanListener(null, { id: "a", name: null, localName: null, rssi: -60, serviceUUIDs: null, ...fields });
		}
		jest.runOnlyPendingTimers();
		return onDevices.mock.lastCall[0];
	}

	const spies = { startDeviceScan, stopDeviceScan, onDevices };
	return { ...spies, bleManager, searchDevices, controller, search, scanListener, emitAdvertisements };
}

beforeEach(() => jest.useFakeTimers());

it("scans without a service filter", () => {
	const { startDeviceScan } = setUpSearch();

	expect(startDeviceScan.mock.calls[0][0]).toBeNull();
});

it.each([
	[{ localName: "OBDLink CX" }, true],
	[{ localName: "IOS-Vlink" }, true],
	[{ name: "VEEPEAK" }, true],
	[{ serviceUUIDs: [expandUuid("18f0")] }, true],
	[{ name: "Ricardo's phone" }, false],
	[{ serviceUUIDs: [expandUuid("180f")] }, false],
])("classifies %j with isLikelyAdapter=%s", (advertisement, expected) => {
	const [device] = setUpSearch().emitAdvertisements(advertisement);

	expect(device.isLikelyAdapter).toBe(expected);
});

it("lists likely adapters, then named devices, then unnamed devices", () => {
	const devices = setUpSearch().emitAdvertisements({ id: "a" }, { id: "b", name: "TV" }, { id: "c", name: "OBDII" });

	expect(devices.map(({ bleId }) => bleId)).toEqual(["c", "b", "a"]);
});

it("keeps the order when the signal strength changes", () => {
	const { emitAdvertisements } = setUpSearch();
	emitAdvertisements({ id: "a", rssi: -40 }, { id: "b", rssi: -80 });

	const devices = emitAdvertisements({ id: "b", rssi: -30 }, { id: "a", rssi: -90 });

	expect(devices.map(({ bleId }) => bleId)).toEqual(["a", "b"]);
});

it("keeps the fields that a later advertisement omits", () => {
	const devices = setUpSearch().emitAdvertisements({ localName: "OBDII", rssi: -55 }, { rssi: 127 });

	expect(devices).toEqual([{ bleId: "a", name: "OBDII", rssi: -55, isLikelyAdapter: true }]);
});

it("reports a burst of advertisements as one update", () => {
	const { emitAdvertisements, onDevices } = setUpSearch();

	emitAdvertisements({ id: "a" }, { id: "b" }, { id: "a" });

	expect(onDevices).toHaveBeenCalledTimes(1);
});

it("stops the scan and resolves on abort", async () => {
	const { controller, search, stopDeviceScan } = setUpSearch();

	controller.abort();
	await search;

	expect(stopDeviceScan).toHaveBeenCalledTimes(1);
});

it("keeps the shared scan running until the last search ends", () => {
	const { searchDevices, controller, startDeviceScan, stopDeviceScan } = setUpSearch();
	void searchDevices({ signal: new AbortController().signal, onDevices: jest.fn() });

	controller.abort();

	expect(startDeviceScan).toHaveBeenCalledTimes(1);
	expect(stopDeviceScan).not.toHaveBeenCalled();
});

it("fails with bluetoothOff when Bluetooth is turned off", async () => {
	const { bleManager, search } = setUpSearch();

	bleManager.setState("PoweredOff");

	await expect(search).rejects.toMatchObject({ failure: "bluetoothOff" });
});

it.each([
	[101, "bluetoothPermissionDenied"],
	[600, "bleUnreachable"],
	[601, "locationServicesOff"],
])("maps scan errorCode %i to %s", async (errorCode, failure) => {
	const { scanListener, search } = setUpSearch();

	scanListener(Object.assign(new Error("BleError"), { errorCode }), null);

	await expect(search).rejects.toMatchObject({ failure });
});
