import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { App } from "@/App";
import { createTestServices } from "./testContext";

/** Long enough for the remembered adapter to connect. */
const LAUNCH_DURATION_MS = 100;

export async function advanceTime(durationMs) {
	await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the whole app. Takes the options of `createTestServices`; `beforeLaunch` receives its result. */
export async function renderApp({ beforeLaunch, ...options } = {}) {
	const testServices = createTestServices(options);
	beforeLaunch?.(testServices);
	render(<App services={testServices.services} />);
	await advanceTime(LAUNCH_DURATION_MS);
	return testServices;
}

export async function pressControl(role, name) {
	fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
	await advanceTime(0);
}

export function pressButton(name) {
	return pressControl("button", name);
}

export function openTab(title) {
	// React Navigation gives a tab the role "button" on iOS.
	return pressControl(/^(tab|button)$/, new RegExp(`^${title}(, tab.*)?$`));
}

export async function enterText(label, text) {
	fireEvent.changeText(await screen.findByLabelText(label), text);
	await advanceTime(0);
}

/** From the Garage, opens "Daily" and starts a scan. */
export async function startScan() {
	await pressButton("Daily");
	await pressButton("Scan now");
}
