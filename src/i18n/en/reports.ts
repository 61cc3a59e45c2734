export const reports = {
	documentHeading: "Telltale: {{title}}",
	textExport: "Text export",
} as const;
