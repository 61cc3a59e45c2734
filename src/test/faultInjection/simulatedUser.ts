/** The user of one screen, who taps its buttons and sees every state of its store. */
export function createSimulatedUser() {
	const observedStates = [];
	let lastAction = null;
	let cancelAction = null;

	return {
		observedStates,
		openScreen: (store, onCancel) => {
			store.subscribe((state) => observedStates.push(state));
			cancelAction = onCancel;
		},
		tapButton: (action) => {
			lastAction = action;
			action();
		},
		repeatLastTap: () => lastAction?.(),
		tapCancel: () => cancelAction?.(),
		/** A screen cancels its operation when it unmounts, and takes no tap after that. */
		closeScreen: () => {
			cancelAction();
			lastAction = null;
			cancelAction = null;
		},
	};
}
