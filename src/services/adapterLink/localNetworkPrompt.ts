/** The part of React Native's `AppState` that reveals a system prompt. */
export interface AppStateSource {
	readonly currentState: string;
	addEventListener(event: "change", listener: (state: string) => void): { remove(): void };
}

/**
 * iOS has no API to request local network access: the first connection shows the prompt and can fail behind it,
 * while the app is "inactive". Resolves with true once such a prompt is dismissed, and with false if there is none.
 */
export async function waitForLocalNetworkPrompt(appState: AppStateSource): Promise<boolean> {
	if (appState.currentState !== "inactive") return false;
	return new Promise((resolve) => {
		const subscription = appState.addEventListener("change", (state) => {
			subscription.remove();
			resolve(state === "active");
		});
	});
}
