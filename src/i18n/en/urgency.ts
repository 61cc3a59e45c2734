export const urgency = {
	name: { fixNow: "Fix Now", fixSoon: "Fix Soon", monitor: "Monitor", unrated: "Unrated" },
	advice: {
		fixNow: "Stop driving or get it seen today.",
		fixSoon: "Safe to drive, but book it in within the week. A flashing or red light means stop.",
		monitor: "Safe to drive. Watch it and scan again. A flashing or red light means stop.",
		unrated: "Telltale has no rating for this code, so it could be serious. Ask a garage before driving far.",
	},
	codeCount: "{{count}} {{urgency}}",
	awaitingRetest: "Awaiting retest",
	awaitingRetestCount: "{{count}} awaiting retest",
	unratedCodeTitle: "Not in the catalogue",
	notKnown: {
		title: "Not known",
		incompleteScan: "The scan couldn't read everything, so something serious may be missing. Scan again.",
		misfireLoadUnread:
			"The engine has misfired, and the snapshot that shows how badly couldn't be read. Get it seen today. A flashing or red light means stop.",
		unratedCode: "Telltale can't rate every code it found, so this could be serious. Ask a garage before driving far.",
		lightOnWithoutCode:
			"The warning light is on, but no stored code explains it. Have a garage look before driving far.",
	},
	noCodes: {
		title: "No engine codes",
		advice: "The engine and emissions systems reported no faults.",
	},
	noCodesYet: {
		title: "No engine codes so far",
		advice: "The car hasn't finished checking itself since its codes were cleared, so a fault could still return.",
	},
	noActiveCodes: {
		title: "No active codes",
		advice_one: "One permanent code is waiting for the car's own retest, so its fault could still return.",
		advice_other: "{{count}} permanent codes are waiting for the car's own retest, so a fault could still return.",
	},
	notScanned: {
		title: "Not scanned yet",
		advice: "Plug the adapter in under the dashboard, turn the ignition on and tap Scan now.",
	},
} as const;
