export const common = {
	back: "Back",
	cancel: "Cancel",
	close: "Close",
	done: "Done",
	delete: "Delete",
	tryAgain: "Try again",
	copied: "Copied",
	clearSearch: "Clear search",
	today: "Today",
	yesterday: "Yesterday",
	stepState: { waiting: "not checked yet", active: "in progress", done: "done", passed: "yes", failed: "no" },
} as const;
