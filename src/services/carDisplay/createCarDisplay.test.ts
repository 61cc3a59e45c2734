import { setImmediate as flushPromises } from "node:timers/promises";
import { createFakeHeadUnit } from "../../../dev/services/fakeHeadUnit";
import { createCarDisplay } from "./createCarDisplay";

const OLD_ROWS = [{ title: "Engine", text: "No engine codes" }];
const NEW_ROWS = [{ title: "Engine", text: "Fix Now" }];

function createTestDisplay({ isConnected = true } = {}) {
	const { autoPlay, controls } = createFakeHeadUnit();
	controls.setHeadUnitConnected(isConnected);
	const carDisplay = createCarDisplay(autoPlay);
	return {
		carDisplay,
		getHeadUnitRows: controls.getHeadUnitRows,
		setRootTemplate: jest.spyOn(autoPlay.ListTemplate.prototype, "setRootTemplate"),
		updateSections: jest.spyOn(autoPlay.ListTemplate.prototype, "updateSections"),
		showRows: (rows) => {
			carDisplay.showRows(() => rows);
			return flushPromises();
		},
		setConnected: (isNowConnected) => {
			controls.setHeadUnitConnected(isNowConnected);
			return flushPromises();
		},
	};
}

it("shows the rows on a car that was connected before the app started", async () => {
	const { showRows, getHeadUnitRows } = createTestDisplay();

	await showRows(NEW_ROWS);

	expect(getHeadUnitRows()).toEqual(NEW_ROWS);
});

it("builds no rows while no car is connected", async () => {
	const { carDisplay } = createTestDisplay({ isConnected: false });
	const getRows = jest.fn();

	carDisplay.showRows(getRows);
	await flushPromises();

	expect(getRows).not.toHaveBeenCalled();
});

it("shows a reconnected car the rows that changed while it was disconnected", async () => {
	const { showRows, setConnected, getHeadUnitRows } = createTestDisplay();
	await showRows(OLD_ROWS);
	await setConnected(false);
	await showRows(NEW_ROWS);

	await setConnected(true);

	expect(getHeadUnitRows()).toEqual(NEW_ROWS);
});

it("sets one root template per connection", async () => {
	const { showRows, setRootTemplate } = createTestDisplay();

	await showRows(OLD_ROWS);
	await showRows(NEW_ROWS);

	expect(setRootTemplate).toHaveBeenCalledTimes(1);
});

it("replaces a template whose update fails", async () => {
	const { showRows, updateSections, getHeadUnitRows } = createTestDisplay();
	await showRows(OLD_ROWS);
	updateSections.mockRejectedValueOnce(new Error("Template not found"));

	await showRows(NEW_ROWS);

	expect(getHeadUnitRows()).toEqual(NEW_ROWS);
});

it("recovers at the next change when the retry also fails", async () => {
	const { showRows, setRootTemplate, getHeadUnitRows } = createTestDisplay();
	const error = new Error("screenManager not found");
	setRootTemplate.mockRejectedValueOnce(error).mockRejectedValueOnce(error);
	await showRows(OLD_ROWS);

	await showRows(NEW_ROWS);

	expect(getHeadUnitRows()).toEqual(NEW_ROWS);
});

it("starts no update while the previous call is pending", async () => {
	const { showRows, setRootTemplate, updateSections } = createTestDisplay();
	setRootTemplate.mockReturnValueOnce(new Promise(() => {}));
	await showRows(OLD_ROWS);

	await showRows(NEW_ROWS);

	expect(updateSections).not.toHaveBeenCalled();
});

it("does not wait for a pending call of the previous connection", async () => {
	const { showRows, setConnected, setRootTemplate, getHeadUnitRows } = createTestDisplay();
	setRootTemplate.mockReturnValueOnce(new Promise(() => {}));
	await showRows(NEW_ROWS);
	await setConnected(false);

	await setConnected(true);

	expect(getHeadUnitRows()).toEqual(NEW_ROWS);
});
