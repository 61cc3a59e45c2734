export const settings = {
	title: "Settings",
	section: { units: "Units", appearance: "Look and feel", car: "In the car", data: "Your data", about: "About" },
	distance: "Distance",
	temperature: "Temperature",
	theme: { label: "Theme", system: "Auto", light: "Light", dark: "Dark" },
	haptics: { title: "Haptics", subtitle: "A light tap when you press" },
	log: { title: "Keep an adapter log", subtitle: "Helps to trace connection problems" },
	carDisplay: "Car display",
	backup: "Backup and restore",
	clearAll: {
		action: "Clear all data",
		title: "Clear all data?",
		message:
			"This deletes every vehicle, scan, recording and log on this phone, forgets your adapter and resets your settings. It can't be undone. Your car's codes and any backups you saved elsewhere aren't touched.",
		confirm: "Delete everything",
		done: "All data cleared",
		filesRemain: "Your data was cleared, but some exported files couldn't be deleted. Try again.",
	},
	footer: {
		appName: "Telltale",
		version: "Version {{version}}",
		tagline: "Works offline. No account, no ads, no tracking.",
	},
	help: {
		title: "Help",
		stop: {
			title: "A flashing or red light means stop",
			message: "So do smoke, a smell of fuel and a loud new noise. Pull over safely, whatever a scan says.",
		},
		ratings: "What the ratings mean",
		guidance: {
			title: "Guidance, not a diagnosis",
			text: "Ratings, causes and first checks are general guidance. They were written by an AI model and have not been reviewed by a mechanic. If in doubt, ask a garage.",
		},
		kinds: "Kinds of code",
		kind: {
			stored: "The car has confirmed the fault. A stored code usually turns the warning light on.",
			pending:
				"The car has seen the fault but not confirmed it. Telltale rates it one level lower, unless it is too serious to wait.",
			permanent:
				"A record that no tool can clear. The car erases it by itself once its own check passes after the repair.",
		},
		questionsLabel: "Common questions",
		questions: [
			{
				question: "Does clearing a code fix the fault?",
				answer:
					"No. It turns the light off and erases the evidence, and the light comes back if the fault is still there. Repair first, then clear. Telltale checks your next scans and tells you whether the fix held.",
			},
			{
				question: "Why is my car not ready for its emissions test?",
				answer:
					"Clearing codes or disconnecting the battery resets the car's own emissions checks. They run again as you drive, usually over several days of mixed trips. Readiness shows which are left.",
			},
			{
				question: "A warning light is on, so why are there no codes?",
				answer:
					"A normal scan covers the engine and emissions systems. Brakes, airbags and steering keep their own codes, so try Modules. Some lights, such as oil pressure, may set no code at all. Never ignore one because a scan was clean.",
			},
			{
				question: "What does Not known mean?",
				answer:
					"Telltale couldn't read everything, found a code it can't rate, or saw the warning light on with no code. It never treats that as good news. Scan again, and ask a garage if it stays.",
			},
			{
				question: "Can Telltale change anything in my car?",
				answer:
					"Only when you clear engine codes, and it asks first. Everything else is reading. It can't code, unlock or clear any other module.",
			},
			{
				question: "Which cars does it work with?",
				answer:
					"Cars built in 1996 or later that have a standard diagnostic port. In the EU and UK, that means petrol cars from 2001 and diesel cars from 2004. Many electric cars report little or nothing.",
			},
			{
				question: "How do I move to a new phone?",
				answer:
					"In Settings, open Backup and restore and save a backup file. Send it to the new phone and restore it there.",
			},
		],
	},
	privacy: {
		title: "Privacy",
		headline: "Nothing leaves your phone unless you send it",
		summary: "Telltale has no account, ads, analytics or server. It talks only to your adapter and your car's display.",
		section: { data: "Your data", permissions: "Permissions" },
		topic: {
			stored: {
				title: "What is saved",
				text: "Your vehicles, their scans and recordings, your adapter, its log and your settings, all on this phone.",
			},
			vin: {
				title: "Never your full VIN",
				text: "Telltale keeps nine characters that describe the model and year. The part that identifies your own car is dropped before anything is saved.",
			},
			sharing: {
				title: "What you share",
				text: "Reports, exports and backups go only where you send them. Telltale's data is left out of iCloud and Android backups.",
			},
			deletion: {
				title: "Deleting it",
				text: "Deleting a vehicle deletes its history and log. Clear all data, in Settings, deletes everything. So does removing the app.",
			},
			bluetooth: { title: "Bluetooth", text: "To find your adapter and connect to it." },
			localNetwork: { title: "Local network", text: "To reach a Wi-Fi adapter. Telltale never uses the internet." },
			location: {
				title: "Location, on older Android phones",
				text: "Android 11 and earlier require it for any Bluetooth search. Telltale never reads where you are.",
			},
		},
	},
	licenses: {
		link: "Open-source licences",
		title: "Licences",
		subtitle: "Telltale is built on open-source work. Thank you to everyone who made it.",
		fonts: "Typefaces",
		packages: "Software",
	},
} as const;
