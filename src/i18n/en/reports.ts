export const reports = {
	appName: "Telltale",
	documentHeading: "Telltale: {{title}}",
	textExport: "Text export",
	codeScan: "Code scan",
	mechanic: {
		open: "Report for the mechanic",
		overline: "For the mechanic · Preview",
		title: "Diagnostic report",
		sharePdf: "Share PDF",
		vinPattern: "VIN pattern {{vinPattern}}",
		scannedAt: "Scanned {{dateTime}}",
		disclaimer:
			"Codes and values are as the car reported them. Ratings and titles are Telltale's general guidance, not a diagnosis.",
	},
	section: {
		codes: "Engine and emissions codes",
		freezeFrame: "Freeze frame for {{code}}",
		readiness: "Readiness",
		modules: "Other modules",
		earlierFailures: "Modules failing in an earlier scan",
	},
	unreadStep: "{{step}}: not fully read.",
	modulesNotRead: "ABS, airbag and the other modules have not been read.",
	modulesReadAt: "Read {{dateTime}}.",
} as const;
