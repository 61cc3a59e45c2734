export const engineSensors = {
	"04": {
		name: "Engine load",
		shortName: "Engine load",
		explanation: "How hard the engine is working, as a share of what it can do at this speed.",
	},
	"05": {
		name: "Coolant temperature",
		shortName: "Coolant",
		explanation: "How hot the engine is. It should climb steadily from cold and then hold.",
	},
	"0C": {
		name: "Engine speed",
		shortName: "Engine speed",
		abbreviation: "RPM",
		explanation: "How fast the engine is turning. It should hold steady at idle.",
	},
	"0D": {
		name: "Vehicle speed",
		shortName: "Vehicle speed",
		explanation: "Road speed as the car measures it, often a little below the speedometer.",
	},
	"0E": {
		name: "Ignition timing",
		shortName: "Ignition timing",
		explanation: "How early the spark fires. The engine pulls it back when it detects knock.",
	},
	"1F": {
		name: "Time since engine start",
		shortName: "Engine run time",
		explanation: "How long the engine has been running on this trip.",
	},
	"21": {
		name: "Distance with warning light on",
		shortName: "Distance, light on",
		explanation: "How far the car has been driven since the engine warning light came on.",
	},
	"30": {
		name: "Warm-ups since codes were cleared",
		shortName: "Warm-ups",
		explanation: "How many times the engine has gone from cold to warm since the last clear.",
	},
	"31": {
		name: "Distance since codes were cleared",
		shortName: "Driven since clear",
		explanation: "How far the car has been driven since the last clear.",
	},
	"42": {
		name: "Battery voltage",
		shortName: "Battery voltage",
		explanation: "The voltage reaching the engine computer. It rises when the battery is being charged.",
	},
	"43": {
		name: "Absolute engine load",
		shortName: "Absolute load",
		explanation: "How fully the cylinders fill with air. A turbo can take it above 100%.",
	},
	"4D": {
		name: "Time with warning light on",
		shortName: "Time, light on",
		explanation: "How long the engine has run since the warning light came on.",
	},
	"4E": {
		name: "Time since codes were cleared",
		shortName: "Time since clear",
		explanation: "How long the engine has run since the last clear.",
	},
	"5B": {
		name: "Hybrid battery charge",
		shortName: "Hybrid charge",
		explanation: "How full the high-voltage battery is. Most hybrids keep it well short of both full and empty.",
	},
	"5C": {
		name: "Oil temperature",
		shortName: "Oil temperature",
		explanation: "How hot the engine oil is. It warms up more slowly than the coolant.",
	},
	"61": {
		name: "Torque, requested",
		shortName: "Torque requested",
		explanation: "The pulling power the driver is asking for, as a share of the engine's reference torque.",
	},
	"62": {
		name: "Torque, delivered",
		shortName: "Torque delivered",
		explanation: "The pulling power the engine is making, as a share of its reference torque.",
	},
	"63": {
		name: "Reference torque",
		shortName: "Reference torque",
		explanation: "The fixed figure that counts as 100% for the other torque readings.",
	},
	"67": {
		name: "Coolant temperature, sensor 1",
		shortName: "Coolant sensor 1",
		explanation: "How hot the engine is at its first coolant sensor. It should climb from cold and then hold.",
	},
	"8E": {
		name: "Friction torque",
		shortName: "Friction torque",
		explanation: "The share of the engine's reference torque that goes on turning the engine itself.",
	},
	"9A": {
		name: "Hybrid battery voltage",
		shortName: "Hybrid voltage",
		explanation: "The high-voltage battery's voltage. It dips when you accelerate and rises when you brake.",
	},
	A6: { name: "Odometer", shortName: "Odometer", explanation: "The total distance that the car has recorded." },
} as const;
