export const airSensors = {
	"0B": {
		name: "Intake manifold pressure",
		shortName: "Intake pressure",
		explanation: "Air pressure inside the intake. It is low when a petrol engine idles and rises with the throttle.",
	},
	"0F": {
		name: "Intake air temperature",
		shortName: "Intake air",
		explanation: "The temperature of the air going in. On a cold engine it should match the coolant.",
	},
	"10": {
		name: "Air flow",
		shortName: "Air flow",
		explanation: "How much air the engine is taking in. It should rise smoothly with engine speed.",
	},
	"11": {
		name: "Throttle position",
		shortName: "Throttle",
		explanation: "How far the throttle is open. It reads above zero even when closed.",
	},
	"33": {
		name: "Outside air pressure",
		shortName: "Air pressure",
		explanation: "Atmospheric pressure. It falls as you drive higher.",
	},
	"45": {
		name: "Throttle opening",
		shortName: "Throttle opening",
		explanation: "How far the throttle has moved from its closed position.",
	},
	"46": {
		name: "Outside temperature",
		shortName: "Outside air",
		explanation: "The temperature of the air around the car.",
	},
	"47": {
		name: "Throttle position, sensor B",
		shortName: "Throttle sensor B",
		explanation: "A second throttle sensor. It should move smoothly, in step with the first.",
	},
	"48": {
		name: "Throttle position, sensor C",
		shortName: "Throttle sensor C",
		explanation: "A third throttle sensor. It should move smoothly, in step with the first.",
	},
	"49": {
		name: "Accelerator pedal, sensor D",
		shortName: "Pedal sensor D",
		explanation: "How far the pedal is pressed. It reads above zero even at rest.",
	},
	"4A": {
		name: "Accelerator pedal, sensor E",
		shortName: "Pedal sensor E",
		explanation: "A second pedal sensor. It should move smoothly, in step with the first.",
	},
	"4B": {
		name: "Accelerator pedal, sensor F",
		shortName: "Pedal sensor F",
		explanation: "A third pedal sensor. It should move smoothly, in step with the first.",
	},
	"4C": {
		name: "Throttle, requested",
		shortName: "Throttle requested",
		explanation: "How far the engine wants the throttle open.",
	},
	"5A": {
		name: "Accelerator pedal travel",
		shortName: "Pedal travel",
		explanation: "How far the pedal has moved from rest.",
	},
	"66": {
		name: "Air flow, sensor A",
		shortName: "Air flow sensor A",
		explanation: "How much air passes the first air flow sensor. It should rise smoothly with engine speed.",
	},
	"68": {
		name: "Intake air temperature, sensor 1",
		shortName: "Intake air 1",
		explanation: "The temperature of the air at the first intake sensor.",
	},
	"70": {
		name: "Boost pressure",
		shortName: "Boost pressure",
		explanation: "Air pressure after the turbo, including that of the outside air. It rises under load.",
	},
	"71": {
		name: "Turbo vane position",
		shortName: "Turbo vanes",
		explanation: "The position of the turbo's adjustable vanes. It should change as the load changes.",
	},
	"77": {
		name: "Intercooler temperature",
		shortName: "Intercooler",
		explanation: "The temperature of the turbo's air at the intercooler.",
	},
} as const;
