export const usedCar = {
	title: "Used-car check",
	tile: { title: "Used car", notChecked: "Before you buy" },
	scanCar: "Scan this car",
	intro: {
		subtitle: "A warning light can be switched off in seconds. This looks for the traces left behind.",
		savedTo: "Results are saved to",
		otherCar: {
			title: "Viewing a different car?",
			message: "Add it first. Each car needs its own Garage entry.",
		},
		latestScan: "Use the latest scan instead",
		looksFor: "What it looks for",
		recentClear: {
			title: "A recent clear",
			message: "Distance, warm-ups and incomplete checks since codes were last cleared.",
		},
		hiddenCodes: { title: "Codes with no light", message: "Pending codes, and permanent ones that no tool can erase." },
		warningLight: { title: "Driving with the light on", message: "How far the car went with a known fault." },
		instructions:
			"Ask the seller before you plug in. The scan only reads, and changes nothing on the car. Run it with the ignition on, and again after the test drive.",
		electric: "These are an engine's records, so they say little about an electric car.",
	},
	verdict: {
		fault: {
			summary: "Fault found",
			title: "The car reports a fault",
			message: "Find out what the repair costs before you agree a price.",
		},
		clearedFault: {
			summary: "Code erased",
			title: "Fault code erased",
			message: "The car's memory was reset recently, and it hasn't yet confirmed that an earlier fault is gone.",
		},
		recentClear: {
			summary: "Recently cleared",
			title: "Recently cleared",
			message:
				"The car's memory was reset not long ago. That can be innocent, but a fault may not have had time to return.",
		},
		earlierFault: {
			summary: "Earlier fault",
			title: "Signs of an earlier fault",
			message: "The car still holds a trace of a fault that turned the warning light on.",
		},
		incompleteMonitors: {
			summary: "Checks incomplete",
			title: "Checks incomplete",
			message: "The car hasn't tested all of its emissions parts, so a fault in them wouldn't show yet.",
		},
		inconclusive: {
			summary: "Not known",
			title: "Not enough to tell",
			message: "Nothing stood out, but some records are missing, so a fault or a recent clear can't be ruled out.",
		},
		nothingFound: {
			summary: "Nothing found",
			title: "Nothing stood out",
			message: "No codes and no sign of a recent clear. Still have the car inspected before you buy.",
		},
	},
	section: {
		result: "Result",
		flagged: "What stood out",
		codes: "Codes",
		explanations: "Innocent explanations",
		questions: "Ask the seller",
		normal: "Reported by the car",
		notReported: "Not reported by the car",
		scope: "Limits",
	},
	notReported: "Not reported",
	notReportedNote: "A missing record proves nothing either way. Cars from before about 2010 keep fewer of them.",
	scope:
		"This reads the engine and emissions records only. It says nothing about mileage, accident damage, rust or wear, and is no substitute for an inspection.",
	fixNow: { title: "Don't test-drive it", message: "It has a fault rated Fix Now, which a garage should see first." },
	monitorCount: "{{completeCount}} of {{supportedCount}}",
	finding: {
		warningLight: {
			label: "Warning light",
			meaning: "The car has it switched on. If the dashboard doesn't show it, ask why.",
		},
		storedCodes: { label: "Stored codes", meaning: "Faults that the car has confirmed." },
		pendingCodes: { label: "Pending codes", meaning: "Seen once. The light may come on if it happens again." },
		permanentCodes: { label: "Permanent codes", meaning: "These survive a clear until the car's own check passes." },
		distanceSinceClear: { label: "Distance since cleared", meaning: "A fault can take {{distance}} or so to return." },
		warmUpsSinceClear: { label: "Warm-ups since cleared", meaning: "Each trip from cold counts as one." },
		monitors: { label: "Checks complete", meaning: "A fault can hide until its check has run." },
		distanceWithLightOn: { label: "Driven with the light on", meaning: "Counted since the light last came on." },
	},
	concern: {
		fault: {
			explanation: "Some codes have a small cause, such as a loose fuel cap, and a pending one can be a one-off.",
			question: "Has a garage looked at the fault, and is there a quote?",
		},
		earlierFault: {
			explanation: "A fault that was properly repaired leaves traces like these for a few weeks of driving.",
			question: "Why did the warning light come on, and is there a receipt for the repair?",
		},
		recentClear: {
			explanation: "A new or flat battery, a repair or a software update resets the car's memory too.",
			question: "Was the battery changed or any work done lately, and is there a receipt?",
		},
		incompleteMonitors: {
			explanation: "Short trips or cold weather can leave a check incomplete for weeks.",
			question: "Can I scan it again after a longer test drive?",
		},
	},
} as const;
