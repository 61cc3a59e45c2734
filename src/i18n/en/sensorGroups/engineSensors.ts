export const engineSensors = {
	"04": {
		name: "Engine load",
		shortName: "Load",
		explanation: "How hard the engine is working, as a share of what it can do at this speed.",
	},
	"05": {
		name: "Coolant temperature",
		shortName: "Coolant",
		explanation: "How hot the engine is. It should climb steadily from cold and then hold.",
	},
	"0C": {
		name: "Engine speed",
		shortName: "RPM",
		explanation: "How fast the engine is turning. It should hold steady at idle.",
	},
	"0D": {
		name: "Vehicle speed",
		shortName: "Speed",
		explanation: "Road speed as the car measures it, often a little below the speedometer.",
	},
	"0E": {
		name: "Ignition timing",
		shortName: "Timing",
		explanation: "How early the spark fires. The engine pulls it back when it detects knock.",
	},
	"1F": {
		name: "Time since engine start",
		shortName: "Run time",
		explanation: "How long the engine has been running on this trip.",
	},
	"21": {
		name: "Distance with warning light on",
		shortName: "Light-on distance",
		explanation: "How far the car has been driven since the engine warning light came on.",
	},
	"30": {
		name: "Warm-ups since codes were cleared",
		shortName: "Warm-ups",
		explanation: "How many times the engine has gone from cold to warm since the last clear.",
	},
	"31": {
		name: "Distance since codes were cleared",
		shortName: "Since clear",
		explanation: "How far the car has been driven since the last clear.",
	},
	"42": {
		name: "Battery voltage",
		shortName: "Battery",
		explanation: "The voltage reaching the engine computer. It rises when the battery is being charged.",
	},
	"43": {
		name: "Absolute engine load",
		shortName: "Absolute load",
		explanation: "How fully the cylinders fill with air. A turbo can take it above 100%.",
	},
	"4D": {
		name: "Time with warning light on",
		shortName: "Light-on time",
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
		shortName: "Oil",
		explanation: "How hot the engine oil is. It warms up more slowly than the coolant.",
	},
	"61": {
		name: "Torque, requested",
		shortName: "Torque request",
		explanation: "The pulling power the driver is asking for, as a share of the engine's reference torque.",
	},
	"62": {
		name: "Torque, delivered",
		shortName: "Torque",
		explanation: "The pulling power the engine is making, as a share of its reference torque.",
	},
	"63": {
		name: "Reference torque",
		shortName: "Reference torque",
		explanation: "The fixed figure that counts as 100% for the other torque readings.",
	},
	"67": {
		name: "Coolant temperature, sensor 1",
		shortName: "Coolant 1",
		explanation: "How hot the engine is at its first coolant sensor. It should climb from cold and then hold.",
	},
	"8E": {
		name: "Friction torque",
		shortName: "Friction",
		explanation: "The share of the engine's reference torque that goes on turning the engine itself.",
	},
	"9A": {
		name: "Hybrid battery voltage",
		shortName: "Hybrid voltage",
		explanation: "The high-voltage battery's voltage. It dips when you accelerate and rises when you brake.",
	},
	A6: { name: "Odometer", shortName: "Odometer", explanation: "The total distance that the car has recorded." },
} as const;
