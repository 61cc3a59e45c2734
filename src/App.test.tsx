import * as autoPlay from "@iternio/react-native-auto-play";
import { act, render, screen } from "@testing-library/react-native";
import { File, Paths } from "expo-file-system";
import { DeviceEventEmitter, Platform } from "react-native";
import { BleManager } from "react-native-ble-plx";
import { createNativeServices } from "@/services/createNativeServices";
import { createStorage } from "@/storage/storage";
import { changeAppState } from "@/test/appState";
import { advanceTime, pressButton, startScan } from "@/test/renderApp";
import { seedStorage } from "@/test/seedStorage";
import { createFakeBleManager } from "../dev/services/fakeBleManager";
import { createFakeHeadUnit } from "../dev/services/fakeHeadUnit";
import { buildAdapterPeripheral } from "../dev/services/fakePeripherals";
import { SCENARIOS } from "../dev/simulator/scenarios/scenarios";
import { createSimulator } from "../dev/simulator/simulator";
import { App } from "./App";

// These tests run the production services. Only third-party native modules are mocked.
jest.mock("@iternio/react-native-auto-play", () => ({ __esModule: true }));
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));
jest.mock("expo-localization", () => ({
	getLocales: () => [{ regionCode: "GB", measurementSystem: "metric", temperatureUnit: "celsius" }],
}));
jest.mock("react-native-ble-plx", () => ({ BleManager: jest.fn() }));
jest.mock("react-native-permissions", () => require("react-native-permissions/mock"));
jest.mock("react-native-tcp-socket", () => ({ createConnection: jest.fn() }));

/** A phone on which "Daily" is saved, in a misfiring car with a BLE adapter and a connected head unit. */
function createPhone({ hasAdapter = true } = {}) {
	const simulator = createSimulator({ scenario: SCENARIOS.misfire });
	const peripheral = buildAdapterPeripheral({ id: "misfire", name: "OBDLink CX", rssi: -50 }, () => simulator);
	const bleManager = createFakeBleManager([peripheral]);
	BleManager.mockImplementation(() => bleManager);
	const headUnit = createFakeHeadUnit();
	headUnit.controls.setHeadUnitConnected(true);
	Object.assign(autoPlay, headUnit.autoPlay);

	const services = createNativeServices();
	seedStorage({ scenario: "misfire", hasAdapter, keyValueStore: services.keyValueStore });
	return { services, simulator, bleManager, getHeadUnitRows: headUnit.controls.getHeadUnitRows };
}

async function launchApp(phone = createPhone()) {
	render(<App services={phone.services} />);
	await advanceTime(100);
	return phone;
}

/** Returns while the scan waits for its pending codes, after it has read the stored ones. */
async function launchIntoScan() {
	const phone = await launchApp();
	phone.simulator.injectFault({ kind: "late", commandPattern: /^07/, delayMs: 2500 });
	await startScan();
	await screen.findByText("2 found");
	return phone;
}

describe("a scan over BLE", () => {
	it("goes from the device search to the results", async () => {
		await launchApp(createPhone({ hasAdapter: false }));
		await startScan();

		await pressButton("OBDLink CX");

		expect(await screen.findByText("3 codes")).toBeOnTheScreen();
	});

	it("updates the car's template", async () => {
		const { getHeadUnitRows } = await launchApp();

		await startScan();
		await screen.findByText("3 codes");

		expect(getHeadUnitRows()).toContainEqual({ title: "Engine", text: "Fix Now · Stop driving or get it seen today." });
	});

	it("is reported as interrupted when Bluetooth is turned off", async () => {
		const { bleManager } = await launchIntoScan();

		act(() => bleManager.setState("PoweredOff"));

		expect(await screen.findByText("Scan interrupted")).toBeOnTheScreen();
	});

	it("can be repeated once Bluetooth is back on", async () => {
		const { bleManager } = await launchIntoScan();
		act(() => bleManager.setState("PoweredOff"));
		await screen.findByText("Scan interrupted");
		act(() => bleManager.setState("PoweredOn"));

		await pressButton("Scan again");

		expect(await screen.findByText("3 codes")).toBeOnTheScreen();
	});
});

if (Platform.OS === "android") {
	describe("Android back during a scan", () => {
		async function pressAndroidBack() {
			act(() => DeviceEventEmitter.emit("hardwareBackPress"));
			await advanceTime(5000);
		}

		it("returns to the dashboard", async () => {
			await launchIntoScan();

			await pressAndroidBack();

			expect(screen.getByRole("button", { name: "Scan now" })).toBeOnTheScreen();
		});

		it("saves the partial scan as cancelled", async () => {
			const { services } = await launchIntoScan();

			await pressAndroidBack();

			expect(createStorage(services.keyValueStore).codeScans.listAll()).toMatchObject([{ status: "cancelled" }]);
		});
	});
}

describe("lifecycle", () => {
	it("deletes the previous launch's export files", async () => {
		const exportFile = new File(Paths.cache, "Exports", "scan.txt");
		exportFile.create({ intermediates: true });

		await launchApp();

		expect(exportFile.exists).toBe(false);
	});

	it("launches when the export files cannot be deleted", async () => {
		const phone = createPhone();
		jest.spyOn(phone.services.files, "deleteTemporaryFiles").mockImplementation(() => {
			throw new Error("Directory is locked");
		});

		await launchApp(phone);

		expect(await screen.findByText("Daily")).toBeOnTheScreen();
	});

	it("saves the buffered log lines when it goes to the background", async () => {
		const { services } = await launchIntoScan();

		await changeAppState("background");

		const savedLines = createStorage(services.keyValueStore)
			.logBatches.listAll()
			.flatMap(({ lines }) => lines);
		expect(savedLines).toContainEqual(expect.objectContaining({ direction: "tx", text: "07" }));
	});
});

describe("the error boundary", () => {
	function launchCrashingApp() {
		const phone = createPhone();
		jest.spyOn(phone.services.entitlement, "isUnlocked").mockImplementationOnce(() => {
			throw new TypeError("Unexpected value");
		});
		// React logs every error that a boundary catches.
		const logError = jest.spyOn(console, "error").mockImplementation(() => {});
		return launchApp(phone).finally(() => logError.mockRestore());
	}

	it("shows the error in place of the screens", async () => {
		await launchCrashingApp();

		expect(await screen.findByText("TypeError: Unexpected value")).toBeOnTheScreen();
	});

	it("restarts in the Garage with the saved vehicle", async () => {
		await launchCrashingApp();

		await pressButton("Back to Garage");

		expect(await screen.findByText("Daily")).toBeOnTheScreen();
	});
});
