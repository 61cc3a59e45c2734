const UPSTREAM_OXYGEN =
	"Oxygen before the catalytic converter. Once warm, it should swing quickly between low and high.";
const DOWNSTREAM_OXYGEN =
	"Oxygen further along the exhaust. After a healthy catalytic converter it stays fairly steady.";
const WIDEBAND_OXYGEN = "The mixture measured in the exhaust: 1 is balanced, lower is rich and higher is lean.";
const CATALYST_TEMPERATURE = "How hot the catalytic converter is. A misfire can overheat it.";

export const sensors = {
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
	"06": {
		name: "Short-term fuel trim",
		shortName: "Short trim",
		explanation: "Fuel being added (+) or taken away (−) right now to keep the mixture right, on bank 1.",
	},
	"07": {
		name: "Long-term fuel trim",
		shortName: "Long trim",
		explanation:
			"The fuel correction learned over time on bank 1. Well above zero points to an air leak or weak fuel supply.",
	},
	"08": {
		name: "Short-term fuel trim, bank 2",
		shortName: "Short trim B2",
		explanation: "Fuel being added (+) or taken away (−) right now on the engine's second row of cylinders.",
	},
	"09": {
		name: "Long-term fuel trim, bank 2",
		shortName: "Long trim B2",
		explanation: "The fuel correction learned over time on the second row of cylinders. It should be close to bank 1.",
	},
	"0A": {
		name: "Fuel pressure",
		shortName: "Fuel pressure",
		explanation: "The pressure from the fuel pump. A drop under load points to a weak pump or blocked filter.",
	},
	"0B": {
		name: "Intake manifold pressure",
		shortName: "Intake pressure",
		explanation: "Air pressure inside the intake. It is low when a petrol engine idles and rises with the throttle.",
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
	"14": { name: "Oxygen sensor 1, bank 1", shortName: "O2 B1S1", explanation: UPSTREAM_OXYGEN },
	"15": { name: "Oxygen sensor 2, bank 1", shortName: "O2 B1S2", explanation: DOWNSTREAM_OXYGEN },
	"16": { name: "Oxygen sensor 3, bank 1", shortName: "O2 B1S3", explanation: DOWNSTREAM_OXYGEN },
	"17": { name: "Oxygen sensor 4, bank 1", shortName: "O2 B1S4", explanation: DOWNSTREAM_OXYGEN },
	"18": { name: "Oxygen sensor 1, bank 2", shortName: "O2 B2S1", explanation: UPSTREAM_OXYGEN },
	"19": { name: "Oxygen sensor 2, bank 2", shortName: "O2 B2S2", explanation: DOWNSTREAM_OXYGEN },
	"1A": { name: "Oxygen sensor 3, bank 2", shortName: "O2 B2S3", explanation: DOWNSTREAM_OXYGEN },
	"1B": { name: "Oxygen sensor 4, bank 2", shortName: "O2 B2S4", explanation: DOWNSTREAM_OXYGEN },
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
	"22": {
		name: "Fuel rail pressure, relative",
		shortName: "Rail (relative)",
		explanation: "Fuel pressure at the injectors, measured against the pressure in the intake.",
	},
	"23": {
		name: "Fuel rail pressure",
		shortName: "Rail pressure",
		explanation: "Fuel pressure at the injectors of a diesel or direct-injection engine. It rises with load.",
	},
	"24": { name: "Wideband oxygen sensor 1, bank 1", shortName: "Lambda B1S1", explanation: WIDEBAND_OXYGEN },
	"25": { name: "Wideband oxygen sensor 2, bank 1", shortName: "Lambda B1S2", explanation: WIDEBAND_OXYGEN },
	"26": { name: "Wideband oxygen sensor 3, bank 1", shortName: "Lambda B1S3", explanation: WIDEBAND_OXYGEN },
	"27": { name: "Wideband oxygen sensor 4, bank 1", shortName: "Lambda B1S4", explanation: WIDEBAND_OXYGEN },
	"28": { name: "Wideband oxygen sensor 1, bank 2", shortName: "Lambda B2S1", explanation: WIDEBAND_OXYGEN },
	"29": { name: "Wideband oxygen sensor 2, bank 2", shortName: "Lambda B2S2", explanation: WIDEBAND_OXYGEN },
	"2A": { name: "Wideband oxygen sensor 3, bank 2", shortName: "Lambda B2S3", explanation: WIDEBAND_OXYGEN },
	"2B": { name: "Wideband oxygen sensor 4, bank 2", shortName: "Lambda B2S4", explanation: WIDEBAND_OXYGEN },
	"2C": {
		name: "EGR valve, requested",
		shortName: "EGR request",
		explanation: "How far the engine wants the exhaust gas recirculation (EGR) valve open.",
	},
	"2D": {
		name: "EGR valve error",
		shortName: "EGR error",
		explanation:
			"How far the exhaust gas recirculation valve is from where it should be. A lasting gap suggests sticking.",
	},
	"2E": {
		name: "Fuel vapour purge valve",
		shortName: "Purge valve",
		explanation: "How far the valve that feeds fuel tank vapour to the engine is told to open.",
	},
	"2F": {
		name: "Fuel level",
		shortName: "Fuel level",
		explanation: "How full the tank is. It moves about on hills and in corners.",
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
	"32": {
		name: "Fuel vapour pressure",
		shortName: "Vapour pressure",
		explanation: "Pressure in the fuel tank's vapour system, which the car uses to find leaks.",
	},
	"33": {
		name: "Outside air pressure",
		shortName: "Air pressure",
		explanation: "Atmospheric pressure. It falls as you drive higher.",
	},
	"34": { name: "Air-fuel ratio sensor 1, bank 1", shortName: "Air-fuel B1S1", explanation: WIDEBAND_OXYGEN },
	"35": { name: "Air-fuel ratio sensor 2, bank 1", shortName: "Air-fuel B1S2", explanation: WIDEBAND_OXYGEN },
	"36": { name: "Air-fuel ratio sensor 3, bank 1", shortName: "Air-fuel B1S3", explanation: WIDEBAND_OXYGEN },
	"37": { name: "Air-fuel ratio sensor 4, bank 1", shortName: "Air-fuel B1S4", explanation: WIDEBAND_OXYGEN },
	"38": { name: "Air-fuel ratio sensor 1, bank 2", shortName: "Air-fuel B2S1", explanation: WIDEBAND_OXYGEN },
	"39": { name: "Air-fuel ratio sensor 2, bank 2", shortName: "Air-fuel B2S2", explanation: WIDEBAND_OXYGEN },
	"3A": { name: "Air-fuel ratio sensor 3, bank 2", shortName: "Air-fuel B2S3", explanation: WIDEBAND_OXYGEN },
	"3B": { name: "Air-fuel ratio sensor 4, bank 2", shortName: "Air-fuel B2S4", explanation: WIDEBAND_OXYGEN },
	"3C": { name: "Catalyst temperature 1, bank 1", shortName: "Catalyst B1S1", explanation: CATALYST_TEMPERATURE },
	"3D": { name: "Catalyst temperature 1, bank 2", shortName: "Catalyst B2S1", explanation: CATALYST_TEMPERATURE },
	"3E": { name: "Catalyst temperature 2, bank 1", shortName: "Catalyst B1S2", explanation: CATALYST_TEMPERATURE },
	"3F": { name: "Catalyst temperature 2, bank 2", shortName: "Catalyst B2S2", explanation: CATALYST_TEMPERATURE },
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
	"44": {
		name: "Target air-fuel mixture",
		shortName: "Target mixture",
		explanation: "The mixture the engine is aiming for: 1 is balanced, lower is rich and higher is lean.",
	},
	"45": {
		name: "Throttle opening",
		shortName: "Throttle opening",
		explanation: "How far the throttle has moved from its closed position.",
	},
	"46": {
		name: "Outside temperature",
		shortName: "Outside",
		explanation: "The temperature of the air around the car.",
	},
	"47": {
		name: "Throttle position, sensor B",
		shortName: "Throttle B",
		explanation: "A second throttle sensor. It should move smoothly, in step with the first.",
	},
	"48": {
		name: "Throttle position, sensor C",
		shortName: "Throttle C",
		explanation: "A third throttle sensor. It should move smoothly, in step with the first.",
	},
	"49": {
		name: "Accelerator pedal, sensor D",
		shortName: "Pedal D",
		explanation: "How far the pedal is pressed. It reads above zero even at rest.",
	},
	"4A": {
		name: "Accelerator pedal, sensor E",
		shortName: "Pedal E",
		explanation: "A second pedal sensor. It should move smoothly, in step with the first.",
	},
	"4B": {
		name: "Accelerator pedal, sensor F",
		shortName: "Pedal F",
		explanation: "A third pedal sensor. It should move smoothly, in step with the first.",
	},
	"4C": {
		name: "Throttle, requested",
		shortName: "Throttle request",
		explanation: "How far the engine wants the throttle open.",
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
	"52": {
		name: "Ethanol in fuel",
		shortName: "Ethanol",
		explanation: "The share of ethanol that the car finds in its fuel.",
	},
	"53": {
		name: "Fuel vapour pressure, absolute",
		shortName: "Vapour (absolute)",
		explanation: "Pressure in the fuel tank's vapour system, including that of the outside air.",
	},
	"54": {
		name: "Fuel vapour pressure, wide range",
		shortName: "Vapour (wide)",
		explanation: "Pressure in the fuel tank's vapour system, from a sensor with a wider range.",
	},
	"55": {
		name: "Rear short-term fuel trim, bank 1",
		shortName: "Rear short B1",
		explanation: "A fine fuel correction made right now from the oxygen sensor after the catalytic converter.",
	},
	"56": {
		name: "Rear long-term fuel trim, bank 1",
		shortName: "Rear long B1",
		explanation: "A fine fuel correction learned over time from the oxygen sensor after the catalytic converter.",
	},
	"57": {
		name: "Rear short-term fuel trim, bank 2",
		shortName: "Rear short B2",
		explanation: "A fine fuel correction made right now from the oxygen sensor after the catalytic converter.",
	},
	"58": {
		name: "Rear long-term fuel trim, bank 2",
		shortName: "Rear long B2",
		explanation: "A fine fuel correction learned over time from the oxygen sensor after the catalytic converter.",
	},
	"59": {
		name: "Fuel rail pressure, absolute",
		shortName: "Rail (absolute)",
		explanation: "Fuel pressure at the injectors, including that of the outside air.",
	},
	"5A": { name: "Accelerator pedal travel", shortName: "Pedal", explanation: "How far the pedal has moved from rest." },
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
	"5D": {
		name: "Fuel injection timing",
		shortName: "Injection timing",
		explanation: "When the main injection starts, relative to the top of the piston's stroke.",
	},
	"5E": { name: "Fuel use", shortName: "Fuel use", explanation: "How fast the engine is using fuel right now." },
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
	"66": {
		name: "Air flow, sensor A",
		shortName: "Air flow A",
		explanation: "How much air passes the first air flow sensor. It should rise smoothly with engine speed.",
	},
	"67": {
		name: "Coolant temperature, sensor 1",
		shortName: "Coolant 1",
		explanation: "How hot the engine is at its first coolant sensor. It should climb from cold and then hold.",
	},
	"68": {
		name: "Intake air temperature, sensor 1",
		shortName: "Intake air 1",
		explanation: "The temperature of the air at the first intake sensor.",
	},
	"69": {
		name: "EGR valve position",
		shortName: "EGR position",
		explanation: "How far the exhaust gas recirculation (EGR) valve is actually open.",
	},
	"6D": {
		name: "Fuel rail pressure, rail A",
		shortName: "Rail A",
		explanation: "Measured pressure in the first fuel rail. Too little makes the engine hard to start.",
	},
	"70": {
		name: "Boost pressure",
		shortName: "Boost",
		explanation: "Air pressure after the turbo, including that of the outside air. It rises under load.",
	},
	"71": {
		name: "Turbo vane position",
		shortName: "Turbo vanes",
		explanation: "The position of the turbo's adjustable vanes. It should change as the load changes.",
	},
	"73": {
		name: "Exhaust pressure",
		shortName: "Exhaust pressure",
		explanation: "Pressure in the exhaust. A blockage pushes it up.",
	},
	"77": {
		name: "Intercooler temperature",
		shortName: "Intercooler",
		explanation: "The temperature of the turbo's air at the intercooler.",
	},
	"78": {
		name: "Exhaust temperature",
		shortName: "Exhaust",
		explanation: "How hot the exhaust gas is at the first sensor. It rises with load.",
	},
	"79": {
		name: "Exhaust temperature, bank 2",
		shortName: "Exhaust B2",
		explanation: "How hot the exhaust gas is from the second row of cylinders.",
	},
	"7A": {
		name: "Particulate filter pressure drop",
		shortName: "Filter pressure",
		explanation: "How much the particulate filter (DPF) holds back the exhaust. It grows as soot builds up.",
	},
	"7C": {
		name: "Particulate filter temperature",
		shortName: "Filter heat",
		explanation: "How hot the gas entering the particulate filter (DPF) is. It soars while soot is burned off.",
	},
	"85": {
		name: "Diesel exhaust fluid level",
		shortName: "AdBlue",
		explanation: "How full the diesel exhaust fluid (AdBlue) tank is.",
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
