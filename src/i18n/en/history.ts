export const history = {
	title: "History",
	tile: {
		empty: "Nothing saved yet",
		scanCount_one: "1 scan",
		scanCount_other: "{{count, number}} scans",
		recordingCount_one: "1 recording",
		recordingCount_other: "{{count}} recordings",
	},
	filter: { label: "Show", all: "All", codes: "Codes", tests: "Tests", modules: "Modules", live: "Live" },
	empty: {
		title: "Nothing here yet",
		all: "Every scan is saved here, so you can see what changed and show a garage.",
		codes: "Code scans, clears and Fix Checks are saved here.",
		tests: "Readiness scans, self-tests and used-car checks are saved here.",
		modules: "Scans of the ABS, airbag and other modules are saved here.",
		live: "Recordings that you make in Live Data are saved here.",
	},
	entry: {
		readiness: "Readiness: {{verdict}}",
		fixCheck: "Fix Check: {{state}}",
		moduleScan: "Module scan",
		recording: "Recording",
		partialResults: "partial results kept",
	},
	change: {
		new_one: "{{codes}} is new",
		new_other: "{{codes}} are new",
		erased_one: "{{codes}} was erased",
		erased_other: "{{codes}} were erased",
		gone_one: "{{codes}} is gone",
		gone_other: "{{codes}} are gone",
	},
	actions: "Export or delete: {{title}}, {{time}}",
	delete: {
		title: "Delete this entry?",
		message: "This can't be undone. If it is the latest of its kind, the dashboard goes back to the one before it.",
	},
} as const;
