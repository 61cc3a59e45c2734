export const adapterLog = {
	title: "Adapter log",
	lineCount_one: "1 line",
	lineCount_other: "{{formattedCount}} lines",
	latestLines: "The latest {{formattedCount}} of {{total}}",
	vinHidden: "VIN hidden",
	direction: { tx: "Sent", rx: "Received" },
	jumpToLatest: "Jump to the latest line",
	export: "Export",
	exportLegend: "> sent, < received. Times are the phone's. The VIN is hidden.",
	empty: {
		title: "Nothing logged yet",
		message:
			"Every command sent to the adapter appears here with its reply. It helps to find out why a scan went wrong.",
		action: "Go to Adapter",
	},
	disabled: {
		title: "The log is off",
		message: "Turn it on to keep each command and reply. The log stays on your phone, with the VIN hidden.",
		bannerMessage: "Nothing new is being added.",
		action: "Turn on the log",
	},
	clear: {
		action: "Clear log",
		title: "Clear the log?",
		message: "This deletes {{lines}}. Your vehicles and scans stay as they are.",
		confirm: "Clear it",
	},
} as const;
