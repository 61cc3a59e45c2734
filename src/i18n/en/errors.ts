export const errors = {
	saveFailed: "Couldn't save. Free some space on your phone and try again. What was already saved is safe.",
	shareFailed: "Couldn't share. Your phone may have no app for it, or no free space.",
	copyFailed: "Couldn't copy the text.",
	unsaved: {
		title: "Not saved yet",
		message: "Your phone is out of space. Free some before you close Telltale, or your latest results will be lost.",
	},
	unreadable: {
		title_one: "1 saved item can't be opened",
		title_other: "{{count}} saved items can't be opened",
		message: "Nothing has been deleted, but what you see may be out of date. Scan again to be sure.",
	},
	crash: {
		title: "Something went wrong",
		message: "This screen stopped working. Your vehicles and saved scans are safe.",
		restart: "Back to Garage",
		copy: "Copy details",
	},
} as const;
