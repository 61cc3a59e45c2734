export const dashboard = {
	scanNow: "Scan now",
	headlineWithCode: "{{codeTitle}}. {{advice}}",
	codesTile: {
		title: "Codes",
		notScanned: "Not read yet",
		notKnown: "Not known",
		none: "None open",
		open: "{{count}} open",
	},
} as const;
