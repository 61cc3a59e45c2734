export const lookup = {
	title: "Look up",
	search: "Code or words",
	anyVehicle: "Any vehicle",
	suggestionsLabel: "Try searching for",
	suggestions: ["misfire", "fuel cap", "oxygen sensor", "overheating", "turbo", "AdBlue"],
	commonCodes: "Common codes",
	bestResults: "Best {{count}} results",
	resultCount_one: "1 result",
	resultCount_other: "{{count}} results",
	noResults: {
		title: "Nothing found",
		message:
			"Try a code such as P0420, or fewer words. A manufacturer's own codes show only for a vehicle of that make.",
	},
} as const;
