export const purchase = {
	title: "Unlock Telltale",
	message: "Pay once and keep it. No subscription, account or ads.",
	benefits: {
		codes: "How serious each code is, in plain words",
		fixCheck: "What to check first, and whether the fix held",
		offline: "Works offline, and stays on your phone",
	},
	buy: "Buy Telltale",
	restore: "Restore purchase",
	problem: {
		storeUnreachable: { title: "Can't reach the store", message: "Check your internet connection, then try again." },
		notOwned: {
			title: "No purchase found",
			message: "Check that you're signed in to the store account that bought Telltale.",
		},
	},
} as const;
