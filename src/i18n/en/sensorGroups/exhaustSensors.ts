const CATALYST_TEMPERATURE = "How hot the catalytic converter is. A misfire can overheat it.";

export const exhaustSensors = {
	"2C": {
		name: "EGR valve, requested",
		shortName: "EGR requested",
		explanation: "How far the engine wants the exhaust gas recirculation (EGR) valve open.",
	},
	"2D": {
		name: "EGR valve error",
		shortName: "EGR valve error",
		explanation:
			"How far the exhaust gas recirculation valve is from where it should be. A lasting gap suggests sticking.",
	},
	"3C": { name: "Catalyst temperature 1, bank 1", shortName: "Catalyst heat", explanation: CATALYST_TEMPERATURE },
	"3D": { name: "Catalyst temperature 1, bank 2", shortName: "Catalyst, bank 2", explanation: CATALYST_TEMPERATURE },
	"3E": { name: "Catalyst temperature 2, bank 1", shortName: "Catalyst heat 2", explanation: CATALYST_TEMPERATURE },
	"3F": { name: "Catalyst temperature 2, bank 2", shortName: "Catalyst 2, bank 2", explanation: CATALYST_TEMPERATURE },
	"69": {
		name: "EGR valve position",
		shortName: "EGR valve position",
		explanation: "How far the exhaust gas recirculation (EGR) valve is actually open.",
	},
	"73": {
		name: "Exhaust pressure",
		shortName: "Exhaust pressure",
		explanation: "Pressure in the exhaust. A blockage pushes it up.",
	},
	"78": {
		name: "Exhaust temperature",
		shortName: "Exhaust heat",
		explanation: "How hot the exhaust gas is at the first sensor. It rises with load.",
	},
	"79": {
		name: "Exhaust temperature, bank 2",
		shortName: "Exhaust, bank 2",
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
		shortName: "AdBlue level",
		explanation: "How full the diesel exhaust fluid (AdBlue) tank is.",
	},
} as const;
