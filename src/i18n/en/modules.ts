export const modules = {
	title: "Modules",
	readOnly: "Read-only",
	readCount: "{{readCount}} of {{systemCount}} read",
	scanModules: "Scan modules",
	scanAgain: "Scan again",
	rawReplies: "Raw replies",
	reportedName: "Reported name",
	mapLabel: "The car from above, with its seven systems",
	addresses_one: "Address {{addresses}}",
	addresses_other: "Addresses {{addresses}}",
	unidentified: "Unidentified module",
	readOnlyNote: "Telltale only reads these modules. It never clears, changes or unlocks them.",
	system: {
		abs: "ABS and stability",
		srs: "Airbag",
		steering: "Power steering",
		transmission: "Transmission",
		climate: "Climate",
		hybrid: "Hybrid",
		body: "Body",
	},
	intro: {
		message: "Brakes, airbags, steering and other systems keep their own codes, which an engine scan can't see.",
		parked: { title: "Park with the ignition on", subtitle: "The scan runs only while the car is stopped." },
		supported: { title: "Takes a few seconds", subtitle: "Telltale knows where {{make}} keeps its modules." },
		search: {
			title: "Takes about a minute, once",
			subtitle: "Telltale searches the car and remembers what it finds. Not every car answers.",
		},
		readOnly: { title: "Changes nothing", subtitle: "No clearing, coding or unlocking." },
	},
	progress: {
		checkingStopped: "Checking speed",
		reading: "Reading modules",
		searching: "Searching",
		overline: "Address {{addressNumber}} of {{addressCount}}",
		keepParked: "Keep the car parked",
		stoppedStep: "Vehicle stopped",
		readStep: "Find and read modules",
		foundCount: "{{count}} found",
		notStarted: "Scan not started",
		searchHint: "About a minute. You can stop and resume.",
	},
	summary: {
		failing_one: "1 code, failing now",
		failing_other: "{{count}} codes, {{failingCount}} failing now",
		codes_one: "1 code stored",
		codes_other: "{{count}} codes stored",
		noCodes_one: "No codes in the 1 module read",
		noCodes_other: "No codes in the {{count}} modules read",
		nothingRead: "No module could be read",
	},
	section: { notRead: "Not read", noCodes: "No codes", earlier: "From an earlier scan · {{time}}" },
	codeCount_one: "1 code, as the module reported it",
	codeCount_other: "{{count}} codes, as the module reported them",
	codesExplanation:
		"These codes are shown exactly as reported. Their meaning differs between makes, so Telltale doesn't rate them or guess a repair. A garage or dealer can look them up for your car.",
	noReplyOptional: "No reply: this car may not have one",
	noLongerReplies: {
		summary: "No reply, though it answered before",
		explanation:
			"A module answered at this address before, but sent no codes this time. Check that the ignition is on and scan again. If it stays silent, it may have lost power or its connection.",
	},
	outcome: {
		read: { summary: "Read, no codes", explanation: "The module answered in full and reported no codes." },
		noReply: {
			summary: "No reply",
			explanation:
				"Nothing that Telltale could identify as this system answered. The car may not have it, or it may use an address or wiring that Telltale doesn't know. This doesn't mean that it is free of faults.",
		},
		refused: {
			summary: "Refused: it would not share its codes",
			explanation:
				"The module is there, but turned down Telltale's requests for its codes. It may still hold some. A garage's own tool may be able to read them.",
		},
		notReachable: {
			summary: "Not reachable on this car",
			explanation:
				"On cars like this one, this system uses wiring or addresses that a plug-in adapter can't reach safely. It may still hold codes. A garage's own tool can read them.",
		},
		incomplete: {
			summary: "Not fully read",
			explanation:
				"The reply was cut short or damaged, so there may be codes that Telltale didn't see. Check that the adapter is pushed in firmly and scan again.",
		},
		adapterUnsupported: {
			summary: "This adapter can't read it",
			explanation:
				"The adapter lacks a command that this read needs, so there may be codes that Telltale didn't see. The setup guide lists recommended adapters.",
		},
		notChecked: {
			summary: "Not checked yet",
			explanation: "The scan ended before it found or read this system. Scan again to check it.",
		},
	},
	refusal: {
		requestLength:
			"The module said that the request was the wrong length. Some adapters cut requests short, so another adapter may be able to read it. It may still hold codes.",
		conditions:
			"The module is there, but was busy or not ready. It may still hold codes. Try again with the ignition on and the engine off.",
		locked:
			"The module shares its codes only after being unlocked or put into a workshop mode, which Telltale never does. It may still hold codes. A garage's own tool can read them.",
	},
	status: {
		failingNow: { name: "Failing now", meaning: "The module's latest test found this fault." },
		storedOnly: { name: "Stored earlier", meaning: "It happened before and is not recurring." },
		unknown: { name: "Stored, state unknown", meaning: "The module didn't say whether it is still happening." },
	},
	failureType: {
		shortToGround: "Short to earth",
		shortToBattery: "Short to battery",
		openCircuit: "Open circuit",
		shortToBatteryOrOpen: "Short to battery or open circuit",
		voltageLow: "Voltage too low",
		voltageHigh: "Voltage too high",
		resistanceHigh: "Resistance too high",
		missingMessage: "Missing message",
		busOff: "Network off",
	},
	stop: {
		vehicleMoving: {
			title: "Stop the vehicle to continue",
			message: "The car was moving. Park safely and leave the ignition on to read its modules.",
		},
		speedUnknown: {
			title: "Can't tell if the car is stopped",
			message:
				"The car didn't report its speed, and modules are read only while it stands still. Starting the engine may help.",
		},
		timeLimit: {
			title: "Search paused",
			message: "The search stopped after 90 seconds with addresses still to try.",
		},
		adapterUnsupported: {
			title: "This adapter can't search",
			message: "The adapter lacks a command that the module search needs. Engine scans still work.",
		},
		notCan: {
			title: "This car's modules can't be reached",
			message:
				"This car uses an older kind of network, on which Telltale can read only the engine and emissions systems. A garage's own tool can read the rest.",
		},
	},
	search: {
		notRun: "The car was not searched for modules.",
		skipped: "Modules were remembered from an earlier search.",
		complete: "The search finished.",
		partial: "The search has addresses still to try.",
		start: "Search for modules",
		again: "Search again",
		resume: "Resume search",
		duration: "{{state}} A full search takes about a minute.",
		unfinishedTitle: "Search not finished",
		offerTitle: "Some modules didn't answer",
		offerMessage: "This car may keep them at other addresses. A search takes about a minute.",
	},
	seeAdapters: "See recommended adapters",
	tile: { notRead: "Not read yet", notReachable: "Not reachable", failing: "{{count}} failing now" },
	failing: {
		title_one: "1 module code failing now",
		title_other: "{{count}} module codes failing now",
		message: "{{systems}}. Module codes aren't rated, so ask a garage how serious this is.",
	},
	document: {
		title: "Module scan",
		summary: "Summary",
		adapter: "Adapter: {{adapterVersion}}, protocol {{protocol}}",
		statusByte: "status {{value}}",
	},
	report: {
		open: "Send report",
		overline: "Failure report",
		title: "Report preview",
		documentTitle: "Module failure report",
		privacyTitle: "This is all that gets sent",
		privacyMessage:
			"It helps add support for cars like yours. The VIN pattern names the model and year, not your car. You choose who receives it.",
		send: "Send",
		notGiven: "not known",
		field: {
			year: "Year: {{value}}",
			make: "Make: {{value}}",
			model: "Model: {{value}}",
			engine: "Engine: {{value}}",
			vinPattern: "VIN pattern: {{value}}",
		},
	},
} as const;
