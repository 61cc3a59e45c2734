export const adapter = {
	title: "Adapter",
	help: "Help",
	setupGuideLink: "Setup guide and adapter list",
	reconnects: "Reconnects by itself",
	version: "Version",
	protocolLabel: "Protocol",
	battery: "Battery",
	notReported: "Not reported",
	connect: "Connect",
	checkCar: "Check car",
	disconnect: "Disconnect",
	forget: "Forget",
	vehicleLink: { unchecked: "Not checked yet", searching: "Searching…", failed: "No answer" },
	protocolName: {
		protocol1: "J1850 PWM",
		protocol2: "J1850 VPW",
		protocol3: "ISO 9141-2",
		protocol4: "KWP2000, slow start",
		protocol5: "KWP2000, fast start",
		protocol6: "CAN 11-bit, 500k",
		protocol7: "CAN 29-bit, 500k",
		protocol8: "CAN 11-bit, 250k",
		protocol9: "CAN 29-bit, 250k",
	},
	guide: {
		title: "Setup guide",
		topics: { label: "Topic", setup: "Set up", adapters: "Adapters", problems: "Problems" },
		portDrawing: "The port is under the dashboard on the driver's side, below the steering wheel.",
		portCaption: "16 pins · under the dashboard",
		steps: [
			{
				title: "Find the port",
				text: "Look under the dashboard near the steering wheel. It may be behind a small flap, in the fuse box or by the centre console.",
			},
			{ title: "Plug the adapter in", text: "It fits one way only. Push until it's firm and its light comes on." },
			{ title: "Turn the ignition on", text: "The dashboard should light up. The engine can stay off." },
			{
				title: "Choose it in Telltale",
				text: "Bluetooth: pick it on the Adapter tab, not in your phone's Bluetooth settings. Wi-Fi: join its network first.",
			},
		],
		unplugHint:
			"Unplug the adapter when you've finished. Some drain the car's battery or accept a connection from any phone nearby.",
		problems: {
			phoneToAdapter: [
				{
					title: "It isn't in the list",
					text: "Check that its light is on, and close any other car app. Bluetooth Classic adapters never show here.",
				},
				{
					title: "It asks to pair",
					text: "Accept the request. An OBDLink CX pairs only in the first five minutes after it's plugged in.",
				},
				{
					title: "Wi-Fi won't connect",
					text: "Stay on the adapter's network even if your phone warns that it has no internet, and turn off any VPN.",
				},
			],
			adapterReply: [
				{
					title: "It connects but doesn't answer",
					text: "Unplug it for ten seconds. If it keeps happening, it may work only with its maker's app.",
				},
			],
			adapterToCar: [
				{
					title: "The car doesn't answer",
					text: "Turn the ignition fully on. With a start button, hold it without pressing a pedal.",
				},
				{
					title: "The adapter's light stays off",
					text: "The port's fuse may have blown. It's often shared with the 12-volt socket.",
				},
				{
					title: "An older Ford or GM",
					text: "Until about 2008 many used J1850, which some adapters lack. See the Adapters list.",
				},
				{
					title: "An electric or very new car",
					text: "Many electric cars and some of the newest cars don't use this protocol.",
				},
			],
		},
	},
	compatibility: {
		intro: "Telltale needs an ELM327-compatible adapter with Bluetooth Low Energy or Wi-Fi.",
		recommendedLabel: "First choices",
		reportedLabel: "Reported to work with similar apps",
		incompatibleLabel: "Can't work",
		status: { recommended: "Recommended", tested: "Tested and confirmed" },
		advertisedName: "shows as {{name}}",
		needsBleModeSwitch: "switch it to BLE in its maker's app first",
		missingProtocol: { j1850: "no J1850, which older Fords and GMs use" },
		reason: { classicOnly: "Bluetooth Classic only", vendorLocked: "Works only with its maker's app" },
		clones:
			"Unbranded adapters vary. Most read engine codes, but those sold as Android-only use Bluetooth Classic and can't work.",
	},
} as const;
