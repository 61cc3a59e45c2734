export const scan = {
	connecting: {
		overline: "Keep the ignition on",
		title: "Connecting",
		hint: "Older cars can take up to half a minute to answer.",
	},
	reading: { overline: "Step {{stepNumber}} of {{stepCount}}", title: "Reading your car", progress: "Scan progress" },
	stop: "Stop scan",
	connectionFailedTitle: "Couldn't connect",
	step: {
		emissionsStatus: "Warning light",
		stored: "Stored codes",
		pending: "Pending codes",
		permanent: "Permanent codes",
		freezeFrames: "Freeze frame",
	},
	result: {
		on: "On",
		off: "Off",
		none: "None",
		found: "{{count}} found",
		incomplete: "Not fully read",
		unsupported: "Not kept by this car",
	},
	interrupted: {
		failed: "Scan interrupted",
		cancelled: "Scan cancelled",
		message: "These results are partial.",
		messageWithCause: "{{cause}}. These results are partial.",
	},
} as const;
