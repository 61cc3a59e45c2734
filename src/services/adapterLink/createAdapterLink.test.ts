import { createEmitter } from "@/lib/emitter";
import { createFakeBleManager } from "../../../dev/services/fakeBleManager";
import { createFakeSocket } from "../../../dev/services/fakeSocket";
import { createAdapterLink } from "./createAdapterLink";

const BLE_ADDRESS = { transport: "ble", bleId: "adapter" } as const;
const WIFI_ADDRESS = { transport: "wifi", host: "127.0.0.1", port: 35000 } as const;

function setUpLink({ platform = { OS: "ios", Version: 18 }, status = "granted", currentState = "active" } = {}) {
	const bleManager = createFakeBleManager([]);
	const appStateChanges = createEmitter<string>();
	const libraries = {
		createBleManager: jest.fn(() => bleManager),
		createConnection: jest.fn((_options, onConnect) => createFakeSocket(null, onConnect)),
		requestPermissions: jest.fn(async ([permission]) => ({ [permission]: status })),
		platform,
		appState: {
			currentState,
			addEventListener: (_event, listener) => ({ remove: appStateChanges.subscribe(listener) }),
		},
	};
	return { ...libraries, link: createAdapterLink(libraries), bleManager, setAppState: appStateChanges.emit };
}

beforeEach(() => jest.useFakeTimers());

describe("Bluetooth permission", () => {
	it.each([
		["ios", 18, ["ios.permission.BLUETOOTH"]],
		["android", 30, ["android.permission.ACCESS_FINE_LOCATION"]],
		["android", 31, ["android.permission.BLUETOOTH_SCAN", "android.permission.BLUETOOTH_CONNECT"]],
	])("on %s %i requests %j", async (OS, Version, expectedPermissions) => {
		const { link, requestPermissions } = setUpLink({ platform: { OS, Version } });

		await link.createTransport(BLE_ADDRESS);

		expect(requestPermissions).toHaveBeenCalledWith(expectedPermissions);
	});

	it.each(["denied", "blocked"])("fails a search when the status is %s", async (status) => {
		const { link } = setUpLink({ status });

		const search = link.searchDevices({ signal: new AbortController().signal, onDevices: jest.fn() });

		await expect(search).rejects.toMatchObject({ failure: "bluetoothPermissionDenied" });
	});

	it("reports bluetoothOff for the unavailable status that iOS gives while Bluetooth is off", async () => {
		const { link, bleManager } = setUpLink({ status: "unavailable" });
		bleManager.setState("PoweredOff");

		await expect(link.createTransport(BLE_ADDRESS)).rejects.toMatchObject({ failure: "bluetoothOff" });
	});

	it("is requested once for concurrent callers", async () => {
		const { link, requestPermissions } = setUpLink();

		await Promise.all([link.createTransport(BLE_ADDRESS), link.createTransport(BLE_ADDRESS)]);

		expect(requestPermissions).toHaveBeenCalledTimes(1);
	});

	it("takes effect when it is granted after a denial", async () => {
		const { link, requestPermissions } = setUpLink();
		requestPermissions.mockResolvedValueOnce({ "ios.permission.BLUETOOTH": "blocked" });
		await link.createTransport(BLE_ADDRESS).catch(() => undefined);

		await expect(link.createTransport(BLE_ADDRESS)).resolves.toHaveProperty("connect");
	});

	it("is not prompted for by a subscription or a Wi-Fi transport", async () => {
		const { link, createBleManager, requestPermissions } = setUpLink();

		link.onBluetoothEnabled(jest.fn());
		await link.createTransport(WIFI_ADDRESS);

		expect(createBleManager).not.toHaveBeenCalled();
		expect(requestPermissions).not.toHaveBeenCalled();
	});
});

describe("Bluetooth state", () => {
	it.each([
		["PoweredOff", "bluetoothOff"],
		["Resetting", "bluetoothOff"],
		["Unauthorized", "bluetoothPermissionDenied"],
		["Unsupported", "bluetoothUnsupported"],
	] as const)("maps a lasting %s state to %s", async (state, failure) => {
		const { link, bleManager } = setUpLink();
		bleManager.setState(state);

		const result = link.createTransport(BLE_ADDRESS).catch((error) => error);
		await jest.runAllTimersAsync();

		expect(await result).toMatchObject({ failure });
	});

	it("waits for the initial Unknown state to end", async () => {
		const { link, bleManager } = setUpLink();
		bleManager.setState("Unknown");
		const transport = link.createTransport(BLE_ADDRESS);

		await jest.advanceTimersByTimeAsync(500);
		bleManager.setState("PoweredOn");

		await expect(transport).resolves.toHaveProperty("connect");
	});

	it.each([
		[["PoweredOff", "Resetting", "PoweredOn"], 1],
		[["Unknown", "PoweredOn"], 0],
	] as const)("after %j has called onBluetoothEnabled listeners %i times", async (states, expectedCount) => {
		const { link, bleManager } = setUpLink();
		const listener = jest.fn();
		link.onBluetoothEnabled(listener);
		await link.createTransport(BLE_ADDRESS);

		for (const state of states) bleManager.setState(state);

		expect(listener).toHaveBeenCalledTimes(expectedCount);
	});
});

describe("local network prompt", () => {
	it.each([
		["inactive", "active", 2],
		["inactive", "background", 1],
		["active", "active", 1],
	])("from app state %s to %s makes %i connection attempts", async (currentState, nextState, expectedCount) => {
		const { link, createConnection, setAppState } = setUpLink({ currentState });
		const transport = await link.createTransport(WIFI_ADDRESS);
		const connection = transport.connect().catch(() => undefined);

		await jest.advanceTimersByTimeAsync(2000);
		setAppState(nextState);
		await connection;

		expect(createConnection).toHaveBeenCalledTimes(expectedCount);
	});
});
