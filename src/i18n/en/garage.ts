export const garage = {
	title: "Garage",
	addVehicle: "Add vehicle",
	scannedOn: "Scanned {{day}}",
	empty: {
		title: "Add your first vehicle",
		message:
			"Find out what that warning light means, how serious it is and what to check first. Everything stays on your phone.",
		lookUpCode: "Look up a code",
	},
} as const;
