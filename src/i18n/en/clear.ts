export const clear = {
	action: "Clear codes",
	documentTitle: "Code clear",
	progress: {
		overline: "Keep the ignition on",
		preparing: "Before clearing",
		clearing: "Clearing codes",
		step: {
			connecting: "Connect to the car",
			reading: "Save the codes and freeze frame",
			confirming: "Confirm the engine is off",
			clearing: "Clear the codes",
			verifying: "Read the codes again",
		},
		beforeConfirming: "Nothing is cleared until you confirm.",
		afterConfirming: "Leave the adapter plugged in and the engine off.",
	},
	dialog: {
		title: "Clear codes?",
		message:
			"This turns the warning light off but repairs nothing. It also resets the readiness checks, so the car needs {{distance}} of mixed driving before an emissions test.",
		fixNowWarning: "Unless it has been repaired, a Fix Now fault is still there. Stop driving or get it seen today.",
		checklistHint: "Scroll down to finish the checks.",
		keep: "Keep them",
	},
	check: {
		ignition: "Ignition is on",
		engine: "Engine is off",
		saved: "This scan is saved in History",
		readyOff: "The READY light is off",
		readyOffHint: "Check the dashboard, then tick this.",
		unmet: {
			ignitionOff: { title: "Turn the ignition on", hint: "Don't start the engine." },
			engineRunning: { title: "Switch the engine off", hint: "Then turn the ignition back on." },
			rpmUnknown: { title: "Can't tell if the engine is off", hint: "The car isn't reporting its engine speed." },
			moving: { title: "Park the car", hint: "It reports that it is moving." },
		},
	},
	blocked: {
		title: "Nothing cleared",
		viewScan: "View the scan",
		otherVehicle: {
			title: "This is another vehicle",
			message: "The scan was saved to {{name}}. Look at its codes before you clear them.",
		},
		incompleteScan: {
			title: "The codes couldn't all be read",
			message: "Clearing erases them for good, so Telltale needs a full copy first.",
		},
		freezeFrameUnread: {
			title: "The freeze frame couldn't be read",
			message: "Clearing would erase it for good. If this keeps happening, use another adapter: some can't read it.",
		},
		nothingToClear: { title: "No codes to clear", message: "The car no longer reports a stored or pending code." },
		saveFailed: {
			title: "Couldn't save to this phone",
			message: "Telltale keeps a record before it clears anything. Free some storage and try again.",
		},
		identityChanged: {
			title: "Couldn't confirm it's the same car",
			message: "The car didn't identify itself as the one that was just scanned.",
		},
		codesChanged: {
			title: "The codes have changed",
			message: "They are no longer the ones you confirmed. Try again to see the new list first.",
		},
	},
	outcome: {
		cleared: {
			title: "Codes cleared",
			summary: "The codes were erased",
			message: "A second scan found none. That isn't proof of a repair: a fault that is still there will come back.",
		},
		permanentCodesRemain: {
			title: "Codes cleared",
			summary: "Permanent codes remain",
			message:
				"That is normal: no tool can erase them. The car does it by itself once you drive and its own check passes.",
		},
		faultReturned: {
			title: "Fault returned",
			summary: "The car still reports a fault",
			message: "It accepted the clear, then reported a fault at the next scan. It needs a repair, not another clear.",
		},
		partlyCleared: {
			title: "Partly cleared",
			summary: "Not every control unit cleared",
			message:
				"One of them refused or didn't answer. If codes are left, turn the ignition off for 30 seconds, then on, and try again.",
		},
		refused: {
			title: "Not cleared",
			summary: "The car refused",
			message: "Turn the ignition off for 30 seconds, then on without starting the engine, and try again.",
		},
		noResponse: {
			title: "Not cleared",
			summary: "The codes are still there",
			message: "No answer to the request arrived. Check that the adapter is pushed in firmly, then try again.",
		},
		unknown: {
			title: "Result unknown",
			summary: "The clear wasn't confirmed",
			message:
				"The car couldn't be read afterwards, so the codes may or may not have been erased. The next full scan will tell.",
		},
	},
	result: {
		codes: "Codes",
		controlUnits: "What the car answered",
		controlUnit: "Control unit {{address}}",
		response: { accepted: "Accepted", refused: "Refused ({{reasonCode}})", noResponse: "No answer" },
		scanBefore: "Scan before clearing",
		scanBeforeHint: "The codes and freeze frame as they were",
		verifiedAt: "Scanned again {{time}}",
		freezeFrame: "Freeze frame before clearing · {{code}}",
		scanToFindOut: "Scan to find out",
	},
} as const;
