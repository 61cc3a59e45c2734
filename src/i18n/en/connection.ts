export const connection = {
	connectAdapter: "Connect adapter",
	connecting: "Connecting…",
	connected: "Connected",
	notConnected: "Not connected",
	chooseAdapter: "Choose your adapter",
	useAnotherAdapter: "Use another adapter",
	unnamedDevice: "Unnamed device",
	openSettings: "Open settings",
	whereItStopped: "Where it stopped",
	stepFailed: "Failed here",
	step: { phoneToAdapter: "Phone to adapter", adapterReply: "Adapter reply", adapterToCar: "Adapter to car" },
	transport: { label: "Adapter type", ble: "Bluetooth", wifi: "Wi-Fi" },
	search: {
		searching: {
			label: "Nearby · Searching",
			emptyTitle: "Looking for your adapter",
			emptyHint: "Plug it in under the dashboard and turn the ignition on.",
		},
		finished: {
			label: "Nearby",
			emptyTitle: "No adapter found",
			emptyHint:
				"Check that its light is on and no other app is using it. Only Bluetooth Low Energy adapters show here.",
		},
		again: "Search again",
		likelyAdapter: "Looks like an adapter",
		otherDevice: "Probably not an adapter",
		strongSignal: "strong signal",
		weakSignal: "weak signal",
		otherDevices_one: "1 other device",
		otherDevices_other: "{{count}} other devices",
	},
	wifi: {
		adapterName: "Wi-Fi adapter",
		hint: "First join the adapter's network in your phone's Wi-Fi settings. Most adapters use the address below.",
		host: "Address",
		port: "Port",
		connect: "Connect over Wi-Fi",
		invalidHost: "Enter an address such as 192.168.0.10.",
		invalidPort: "Enter a number from 1 to 65535.",
	},
	identity: {
		title: "Which vehicle is this?",
		otherVin: "This car's VIN isn't the one on record for {{name}}. Nothing is saved or cleared until you choose.",
		noVin:
			"This car didn't give its VIN, so Telltale can't be sure it's {{name}}. Nothing is saved or cleared until you choose.",
		match: "VIN matches",
		addVehicle: "Add it as a new vehicle",
		mismatch: {
			title: "Is this really {{name}}?",
			message: "Its saved VIN pattern will be replaced, and this car's results will join its history.",
			confirm: "Replace the VIN",
		},
	},
	failure: {
		bluetoothPermissionDenied: {
			title: "Bluetooth permission needed",
			message:
				"Telltale uses Bluetooth only to reach your adapter. Allow it in settings, where Android calls it Nearby devices or Location.",
		},
		bluetoothOff: { title: "Bluetooth is off", message: "Turn Bluetooth on and Telltale will carry on by itself." },
		bluetoothUnsupported: {
			title: "No Bluetooth Low Energy",
			message: "This phone can't reach Bluetooth adapters. A Wi-Fi adapter will work.",
		},
		locationServicesOff: {
			title: "Location is off",
			message:
				"This version of Android only finds Bluetooth devices while Location is on. Telltale never reads your position.",
		},
		bleUnreachable: {
			title: "Can't reach the adapter",
			message: "Check that it's plugged in with its light on, and that no other app or phone is connected to it.",
		},
		wifiUnreachable: {
			title: "Can't reach the adapter",
			message:
				"Check you joined the adapter's network in your Wi-Fi settings. On an iPhone, also allow Local Network for Telltale.",
		},
		connectionLost: {
			title: "Adapter disconnected",
			message: "Push it firmly into the port and keep your phone inside the car.",
		},
		notAnAdapter: {
			title: "That isn't a compatible adapter",
			message: "The device doesn't answer like an ELM327 adapter. Choose another, or check the adapter list.",
		},
		adapterNotResponding: {
			title: "The adapter isn't answering",
			message: "Unplug it for ten seconds, plug it back in and try again.",
		},
		vehicleNotResponding: {
			title: "The car isn't answering",
			message:
				"The ignition may be off: turn it on until the dashboard lights up. Many electric cars and some of the newest cars don't use this protocol, so they never answer.",
		},
		unexpected: {
			title: "Something went wrong",
			message: "Telltale couldn't finish talking to the adapter. Unplug it, plug it back in and try again.",
		},
	},
} as const;
