import { act } from "@testing-library/react-native";
import { AppState } from "react-native";

/** Notifies the listeners that are still subscribed to React Native's mocked AppState. */
export async function changeAppState(status) {
	const { calls, results } = AppState.addEventListener.mock;
	const listeners = calls
		.filter(([eventName], index) => eventName === "change" && results[index].value.remove.mock.calls.length === 0)
		.map(([, listener]) => listener);
	await act(async () => {
		for (const listener of listeners) listener(status);
	});
}
