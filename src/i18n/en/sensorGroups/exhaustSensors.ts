const UPSTREAM_OXYGEN =
	"Oxygen before the catalytic converter. Once warm, it should swing quickly between low and high.";
const DOWNSTREAM_OXYGEN =
	"Oxygen further along the exhaust. After a healthy catalytic converter it stays fairly steady.";
const WIDEBAND_OXYGEN = "The mixture measured in the exhaust: 1 is balanced, lower is rich and higher is lean.";
const CATALYST_TEMPERATURE = "How hot the catalytic converter is. A misfire can overheat it.";

export const exhaustSensors = {
	"14": { name: "Oxygen sensor 1, bank 1", shortName: "O2 B1S1", explanation: UPSTREAM_OXYGEN },
	"15": { name: "Oxygen sensor 2, bank 1", shortName: "O2 B1S2", explanation: DOWNSTREAM_OXYGEN },
	"16": { name: "Oxygen sensor 3, bank 1", shortName: "O2 B1S3", explanation: DOWNSTREAM_OXYGEN },
	"17": { name: "Oxygen sensor 4, bank 1", shortName: "O2 B1S4", explanation: DOWNSTREAM_OXYGEN },
	"18": { name: "Oxygen sensor 1, bank 2", shortName: "O2 B2S1", explanation: UPSTREAM_OXYGEN },
	"19": { name: "Oxygen sensor 2, bank 2", shortName: "O2 B2S2", explanation: DOWNSTREAM_OXYGEN },
	"1A": { name: "Oxygen sensor 3, bank 2", shortName: "O2 B2S3", explanation: DOWNSTREAM_OXYGEN },
	"1B": { name: "Oxygen sensor 4, bank 2", shortName: "O2 B2S4", explanation: DOWNSTREAM_OXYGEN },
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
	"69": {
		name: "EGR valve position",
		shortName: "EGR position",
		explanation: "How far the exhaust gas recirculation (EGR) valve is actually open.",
	},
	"73": {
		name: "Exhaust pressure",
		shortName: "Exhaust pressure",
		explanation: "Pressure in the exhaust. A blockage pushes it up.",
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
} as const;
