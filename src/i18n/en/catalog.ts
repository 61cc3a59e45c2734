export const catalog = {
	labelPair: "{{first}} and {{second}}",
	labelNotes: {
		letter: "The letter {{label}} tells a mechanic which one.",
		number: "The number {{label}} tells a mechanic which one.",
		pair: "The labels {{first}} and {{second}} tell a mechanic which two.",
	},
	plugCheck:
		"With the engine off and cool, look for a loose plug or damaged wires at the {{name}}. It is usually {{location}}.",
	petrolCause: "{{cause}} (petrol)",
	dieselCause: "{{cause}} (diesel)",
	unexpectedFuel: {
		cause: "A part not usually fitted with this fuel type",
		firstCheck:
			"Check that the fuel type saved for this vehicle is right. If it is, ask a garage what this code means on your car.",
	},
	structure: {
		systems: {
			powertrain: "the engine, gearbox or hybrid system",
			chassis: "the brakes, steering or suspension",
			body: "the airbags, lights, locks or other cabin equipment",
			network: "the data network that links the car's computers",
		},
		generic:
			"The letter {{letter}} means it is about {{system}}. It is in the range of standard codes that all makes share.",
		manufacturer:
			"The letter {{letter}} means it is about {{system}}. It is a manufacturer code, so its meaning differs from one make to another.",
	},
} as const;
