import { screen } from "@testing-library/react-native";
import { advanceTime, pressButton } from "./renderApp";

/** Covers the connection and the stopped check. With no simulated latency, the rest takes almost no time. */
const SCAN_DURATION_MS = 6000;

export async function openModules(vehicleName = "Daily") {
	await pressButton(vehicleName);
	await pressButton("Modules");
}

/** Presses the button that starts a module scan, and waits for the results. */
export async function runModuleScan(buttonName = "Scan modules") {
	await pressButton(buttonName);
	await advanceTime(SCAN_DURATION_MS);
	await screen.findByText("Send report");
}
