export const backup = {
	title: "Backup",
	fileName: "Telltale backup {{date}}",
	backUp: "Back up now",
	restore: "Restore from a file",
	summary: {
		title: "Your garage in one file",
		message: "Your phone's own backup leaves Telltale out. Keep this file somewhere safe, or take it to a new phone.",
	},
	empty: {
		title: "Coming from another phone?",
		message: "Restore a backup file to bring your vehicles and their history here.",
	},
	item: {
		vehicles: "Vehicles",
		scans: "Scans",
		clears: "Code clears",
		fixChecks: "Fix Checks",
		recordings: "Recordings",
	},
	note: {
		merge: { title: "Restoring only adds", text: "Nothing here is replaced or deleted." },
		scope: { title: "Left out of the file", text: "Your settings, adapter and adapter log." },
		access: { title: "The file has no password", text: "Anyone you give it to can read your scans." },
	},
	sizeLimit: "A backup file can be up to {{limitMb}} MB.",
	omission: {
		recordings: {
			title: "Too large with recordings",
			message:
				"Your recordings take the backup over its {{limitMb}} MB limit. You can back up everything else now, and export the recordings you need from History.",
			confirm: "Back up without recordings",
		},
		unreadable: {
			title: "Some items will be left out",
			message_one: "1 saved item can't be opened, so the backup leaves out that item and anything that belongs to it.",
			message_other:
				"{{count}} saved items can't be opened, so the backup leaves out those items and anything that belongs to them.",
			confirm: "Back up the rest",
		},
	},
	backupFailure: {
		tooLarge: {
			title: "Too much for one backup",
			message:
				"Even without recordings, your history is over the {{limitMb}} MB limit. Delete scans or vehicles you no longer need, then try again.",
		},
		shareFailed: {
			title: "The backup wasn't saved",
			message: "Check that your phone has free space and an app that can take the file, then try again.",
		},
	},
	nothingChanged: "{{reason}} Nothing on this phone has changed.",
	chooseAnotherFile: "Choose another file",
	restoreFailure: {
		wrongFile: {
			title: "Not a Telltale backup",
			message: "Look for a file whose name starts with Telltale-backup and ends in .json.",
		},
		empty: {
			title: "This file is empty",
			message: "If it is in a cloud drive, let it finish downloading and try again.",
		},
		truncated: {
			title: "This backup is incomplete",
			message: "Part of the file is missing or broken. Copy or download it again from where you saved it.",
		},
		newerVersion: {
			title: "Update Telltale first",
			message: "This backup was made by a newer version. Update the app, then try again.",
		},
		oversized: {
			title: "This file is too large",
			message: "A Telltale backup is never over {{limitMb}} MB, so this is probably another file.",
		},
		damaged: {
			title: "This backup is damaged",
			message: "Some of its contents were changed or lost after it was made. Try another copy.",
		},
		unreadableFile: {
			title: "Couldn't open this file",
			message: "Check that it is a Telltale backup and has finished downloading to this phone.",
		},
	},
	added: "Added",
	result: {
		restored: {
			title: "Backup restored",
			message: "Everything in the file is now on this phone. Nothing was replaced.",
		},
		nothingMissing: { title: "Nothing to add", message: "Everything in this backup is already on this phone." },
		storageFull: {
			title: "Not enough space to finish",
			message:
				"Nothing was lost, but your history is incomplete for now. Free some space, then restore the same file to add the rest.",
		},
	},
} as const;
