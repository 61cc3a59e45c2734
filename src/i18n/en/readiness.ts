export const readiness = {
	title: "Readiness",
	notScanned: {
		summary: "Not read yet",
		title: "Would it pass its emissions test?",
		message: "The car checks its own emissions parts as you drive. A scan shows which checks have finished.",
	},
	verdict: {
		pass: "Would pass",
		likelyPass: "Likely to pass",
		notReady: "Not ready",
		fail: "Would not pass",
		unknown: "Not known",
		notApplicable: "Not applicable",
	},
	reason: {
		allComplete: "Every check has finished and the warning light is off.",
		withinAllowance_one: "One check is incomplete, which these rules allow.",
		withinAllowance_other: "{{count}} checks are incomplete, which these rules allow.",
		withinTransitionalAllowance:
			"What is incomplete has been allowed, but California has been tightening its rules since 1 October 2025.",
		tooManyIncomplete_one: "One more check has to finish.",
		tooManyIncomplete_other: "{{count}} more checks have to finish.",
		warningLightOn: "The warning light is on. Repair the fault first.",
		permanentCode: "California fails a permanent code. After the repair, the car erases it once its own check passes.",
		statusUnread: "The car's answer didn't arrive whole. Scan again.",
		noSupportedMonitors: "The car reported none of the checks that a test looks at.",
		permanentCodesUnread: "California fails a permanent code, and that list wasn't read in full. Scan again.",
		scanInterrupted: "The scan didn't finish, so it can't confirm a pass.",
		clearedSinceScan: "A clear since this scan may have reset every check. Scan again.",
		electric: "An electric car has no exhaust, so it has no emissions checks to finish.",
	},
	advice: {
		permanentCode:
			"A test station may ignore the code after {{warmUpCount}} warm-ups and {{distance}} since it was cleared.",
		distanceRange: "About {{distance}} of mixed driving to go.",
		distanceLimit: "Up to {{distance}} of mixed driving to go.",
		typicalDistance: "After a clear, that usually takes {{distance}} of mixed driving.",
		specificConditions: "Distance alone hasn't been enough: the car needs {{need}}.",
		activeCodes_one: "The car has a code that could turn the light on before the test.",
		activeCodes_other: "The car has {{count}} codes that could turn the light on before the test.",
	},
	progress: "{{completeCount}} of {{supportedCount}} checks complete",
	sinceClear: "{{distance}} since cleared",
	sinceClearNotReported: "Distance since cleared not reported",
	counterAtLimit: "{{value}} or more",
	driveWarning: { fixNow: "Don't set off", notKnown: "Not known if it's safe to drive" },
	seeCodes: "See the codes",
	state: { complete: "Complete", incomplete: "Incomplete", unsupported: "Not supported" },
	incompleteWithNeed: "Incomplete. Needs {{need}}.",
	stateNote:
		"Complete means that the car has run the check, not that it found no fault. Checks that it doesn't support don't count.",
	section: { result: "Result", codes: "Codes", monitors: "Checks", rules: "Test rules" },
	rules: {
		name: {
			eu: "EU and UK rules",
			general: "General rules",
			usFederal: "US federal rules",
			california: "California rules",
		},
		allowance: {
			none: "Every check must be complete.",
			anyOne: "Any one check may be incomplete.",
			anyTwo: "Any two checks may be incomplete on a car of this age.",
			evaporativeOnly: "Only the fuel vapour check may be incomplete.",
			regenerationOnly: "Only the particulate filter and oxidation catalyst checks may be incomplete.",
		},
		summary: {
			eu: "{{allowance}} If one isn't, many countries measure the exhaust instead. Some fail a stored code even with the warning light off.",
			general: "{{allowance}} The warning light must be off.",
			usFederal: "{{allowance}} The warning light must be off. Some states are stricter with diesels.",
			california:
				"{{allowance}} A permanent code fails a car from 2010 or later. Since 1 October 2025, a rule that every check must finish is being phased in.",
		},
		scope:
			"This covers only the part of a test that plugs into the car. The exhaust test and visual inspection are separate, and local rules may differ.",
	},
	monitor: {
		misfire: {
			name: "Misfire",
			purpose: "The car watches for a cylinder that isn't firing properly whenever the engine runs.",
			need: "ordinary driving",
		},
		fuelSystem: {
			name: "Fuel system",
			purpose: "The car watches the mix of fuel and air whenever the engine is warm.",
			need: "ordinary driving",
		},
		components: {
			name: "Sensors and circuits",
			purpose: "The car watches its sensors and wiring for readings that can't be right.",
			need: "ordinary driving",
		},
		catalyst: {
			name: "Catalytic converter",
			purpose: "The car compares the exhaust before and after the converter, to see that it still cleans it.",
			need: "a warm engine and ten minutes at {{cruiseSpeed}}",
		},
		heatedCatalyst: {
			name: "Heated catalyst",
			purpose: "The car checks that the converter's heater warms it quickly after a cold start.",
			need: "a cold start, then a steady cruise",
		},
		evaporativeSystem: {
			name: "Fuel vapour system",
			purpose: "The car seals the tank and its hoses, to see that no petrol vapour leaks out.",
			need: "a cold start with the tank between ¼ and ¾ full",
		},
		secondaryAir: {
			name: "Secondary air",
			purpose: "The car checks the pump that blows air into the exhaust after a cold start.",
			need: "a cold start and three minutes at idle",
		},
		acRefrigerant: {
			name: "A/C refrigerant",
			purpose:
				"Older cars check the air conditioning for leaks. Newer petrol cars report their particulate filter here instead.",
			need: "mixed driving and a long, steady run",
		},
		oxygenSensor: {
			name: "Oxygen sensors",
			purpose: "The car checks that the exhaust's oxygen sensors react quickly when the fuel mix changes.",
			need: "a steady cruise with the engine warm, then coasting",
		},
		oxygenSensorHeater: {
			name: "Oxygen sensor heaters",
			purpose: "The car checks that each oxygen sensor heats up soon after a cold start.",
			need: "a cold start and three minutes at idle",
		},
		egr: {
			name: "Exhaust recirculation",
			purpose: "The car checks the valve, or the valve timing, that feeds a little exhaust back into the engine.",
			need: "coasting from {{cruiseSpeed}} down to {{coastSpeed}}",
		},
		nmhcCatalyst: {
			name: "Oxidation catalyst",
			purpose: "The car checks that the catalyst gets hot enough while the particulate filter cleans itself.",
			need: "a long run in which the filter cleans itself",
		},
		noxAftertreatment: {
			name: "NOx treatment",
			purpose: "The car checks that its AdBlue system or NOx trap removes enough nitrogen oxides.",
			need: "a long, steady run with the exhaust hot",
		},
		boostPressure: {
			name: "Turbo boost",
			purpose: "The car checks that the turbo delivers the pressure that the engine asks for.",
			need: "a few firm accelerations with the engine warm",
		},
		exhaustGasSensor: {
			name: "Exhaust gas sensors",
			purpose: "The car checks that the exhaust's oxygen and NOx sensors read correctly.",
			need: "acceleration, then coasting, with the engine warm",
		},
		particulateFilter: {
			name: "Particulate filter",
			purpose: "The car checks that the filter traps soot and can burn it off again.",
			need: "a long run in which the filter cleans itself",
		},
	},
	guide: {
		overline: "Drive guide",
		safety: {
			title: "Read this while parked",
			message: "Never use your phone while driving. Keep to the law, and skip any step that isn't safe.",
		},
		complete: { title: "This check has finished", message: "The car reported it complete at the latest scan." },
		conditions: "Before you set off",
		steps: "How to drive",
		scanHint: "Scan with the ignition on and the engine off.",
		scannedAt: "Latest scan: {{time}}",
		generalAdvice:
			"This is a typical pattern, and it can take several trips. Your handbook may give the exact one. Don't clear codes or disconnect the battery: either resets every check.",
		hybridAdvice: "A hybrid runs its checks only while the engine is on, so it can take longer.",
		step: {
			setFuelLevel: {
				title: "Have the tank ¼ to ¾ full",
				detail: "A nearly full or empty tank stops the check.",
			},
			coldSoak: { title: "Park overnight", detail: "The engine needs about eight hours to cool." },
			idle: { title: "Start and idle for three minutes", detail: "Do this outdoors, never in a closed garage." },
			warmUp: { title: "Warm the engine", detail: "Drive normally for about ten minutes." },
			cruise: {
				title: "Hold {{cruiseSpeed}} for ten minutes",
				detail: "Choose a road where that is legal, and keep the pedal steady.",
			},
			longCruise: {
				title: "Hold {{cruiseSpeed}} for half an hour",
				detail: "Choose a road where that is legal. It keeps the exhaust hot.",
			},
			accelerate: {
				title: "Accelerate firmly a few times",
				detail: "Build up to {{cruiseSpeed}} where that is legal, such as on a slip road.",
			},
			coast: {
				title: "Coast down to {{coastSpeed}}",
				detail: "With nobody close behind, lift off and stay in gear. Brake whenever you need to.",
			},
			townDriving: { title: "Drive in town for ten minutes", detail: "Include a few stops of half a minute or so." },
			rest: { title: "Park and leave the car off", detail: "Some cars run this check hours after a trip." },
			repeatUntilRegeneration: {
				title: "Repeat on later trips",
				detail: "The filter cleans itself only when it is full enough, which can be {{regenerationDistance}} away.",
			},
		},
		condition: {
			notReported: "Not reported",
			blockingCodes: {
				title: "Blocking codes",
				detail: "A fault can stop the check from running.",
				ownFault: "{{codes}}: a fault in the system that this check tests. Repair it first.",
				otherFault: "{{codes}} may stop the check from running until repaired.",
			},
			fuelLevel: {
				title: "Fuel level",
				detail: "Needs {{fuelRange}} of a tank.",
				detail_tooLow: "Too low. Add fuel: it needs {{fuelRange}}.",
				detail_tooHigh: "Too full. Use some fuel first: it needs {{fuelRange}}.",
			},
			coldEngine: {
				title: "Cold engine",
				detail: "Needs to be about as cool as the air.",
				detail_tooHigh: "Still warm. Let it cool right down.",
				detail_airNotReported: "Under {{coldLimit}}, but the air temperature to compare it with was not reported.",
			},
			ambientTemperature: {
				title: "Outside temperature",
				detail: "Needs {{ambientRange}}.",
				detail_tooLow: "Too cold. Try when it is {{ambientRange}}.",
				detail_tooHigh: "Too hot. Try when it is {{ambientRange}}.",
			},
		},
	},
} as const;
