const UPSTREAM_OXYGEN =
	"Oxygen before the catalytic converter. Once warm, it should swing quickly between low and high.";
const DOWNSTREAM_OXYGEN =
	"Oxygen further along the exhaust. After a healthy catalytic converter it stays fairly steady.";
const WIDEBAND_OXYGEN = "The mixture measured in the exhaust: 1 is balanced, lower is rich and higher is lean.";

export const oxygenSensors = {
	"14": {
		name: "Oxygen sensor 1, bank 1",
		shortName: "Oxygen sensor 1",
		abbreviation: "O2 B1S1",
		explanation: UPSTREAM_OXYGEN,
	},
	"15": {
		name: "Oxygen sensor 2, bank 1",
		shortName: "Oxygen sensor 2",
		abbreviation: "O2 B1S2",
		explanation: DOWNSTREAM_OXYGEN,
	},
	"16": {
		name: "Oxygen sensor 3, bank 1",
		shortName: "Oxygen sensor 3",
		abbreviation: "O2 B1S3",
		explanation: DOWNSTREAM_OXYGEN,
	},
	"17": {
		name: "Oxygen sensor 4, bank 1",
		shortName: "Oxygen sensor 4",
		abbreviation: "O2 B1S4",
		explanation: DOWNSTREAM_OXYGEN,
	},
	"18": {
		name: "Oxygen sensor 1, bank 2",
		shortName: "Oxygen 1, bank 2",
		abbreviation: "O2 B2S1",
		explanation: UPSTREAM_OXYGEN,
	},
	"19": {
		name: "Oxygen sensor 2, bank 2",
		shortName: "Oxygen 2, bank 2",
		abbreviation: "O2 B2S2",
		explanation: DOWNSTREAM_OXYGEN,
	},
	"1A": {
		name: "Oxygen sensor 3, bank 2",
		shortName: "Oxygen 3, bank 2",
		abbreviation: "O2 B2S3",
		explanation: DOWNSTREAM_OXYGEN,
	},
	"1B": {
		name: "Oxygen sensor 4, bank 2",
		shortName: "Oxygen 4, bank 2",
		abbreviation: "O2 B2S4",
		explanation: DOWNSTREAM_OXYGEN,
	},
	"24": {
		name: "Wideband oxygen sensor 1, bank 1",
		shortName: "Wideband oxygen 1",
		abbreviation: "Lambda B1S1",
		explanation: WIDEBAND_OXYGEN,
	},
	"25": {
		name: "Wideband oxygen sensor 2, bank 1",
		shortName: "Wideband oxygen 2",
		abbreviation: "Lambda B1S2",
		explanation: WIDEBAND_OXYGEN,
	},
	"26": {
		name: "Wideband oxygen sensor 3, bank 1",
		shortName: "Wideband oxygen 3",
		abbreviation: "Lambda B1S3",
		explanation: WIDEBAND_OXYGEN,
	},
	"27": {
		name: "Wideband oxygen sensor 4, bank 1",
		shortName: "Wideband oxygen 4",
		abbreviation: "Lambda B1S4",
		explanation: WIDEBAND_OXYGEN,
	},
	"28": {
		name: "Wideband oxygen sensor 1, bank 2",
		shortName: "Wideband 1, bank 2",
		abbreviation: "Lambda B2S1",
		explanation: WIDEBAND_OXYGEN,
	},
	"29": {
		name: "Wideband oxygen sensor 2, bank 2",
		shortName: "Wideband 2, bank 2",
		abbreviation: "Lambda B2S2",
		explanation: WIDEBAND_OXYGEN,
	},
	"2A": {
		name: "Wideband oxygen sensor 3, bank 2",
		shortName: "Wideband 3, bank 2",
		abbreviation: "Lambda B2S3",
		explanation: WIDEBAND_OXYGEN,
	},
	"2B": {
		name: "Wideband oxygen sensor 4, bank 2",
		shortName: "Wideband 4, bank 2",
		abbreviation: "Lambda B2S4",
		explanation: WIDEBAND_OXYGEN,
	},
	"34": {
		name: "Air-fuel ratio sensor 1, bank 1",
		shortName: "Air-fuel sensor 1",
		abbreviation: "Air-fuel B1S1",
		explanation: WIDEBAND_OXYGEN,
	},
	"35": {
		name: "Air-fuel ratio sensor 2, bank 1",
		shortName: "Air-fuel sensor 2",
		abbreviation: "Air-fuel B1S2",
		explanation: WIDEBAND_OXYGEN,
	},
	"36": {
		name: "Air-fuel ratio sensor 3, bank 1",
		shortName: "Air-fuel sensor 3",
		abbreviation: "Air-fuel B1S3",
		explanation: WIDEBAND_OXYGEN,
	},
	"37": {
		name: "Air-fuel ratio sensor 4, bank 1",
		shortName: "Air-fuel sensor 4",
		abbreviation: "Air-fuel B1S4",
		explanation: WIDEBAND_OXYGEN,
	},
	"38": {
		name: "Air-fuel ratio sensor 1, bank 2",
		shortName: "Air-fuel 1, bank 2",
		abbreviation: "Air-fuel B2S1",
		explanation: WIDEBAND_OXYGEN,
	},
	"39": {
		name: "Air-fuel ratio sensor 2, bank 2",
		shortName: "Air-fuel 2, bank 2",
		abbreviation: "Air-fuel B2S2",
		explanation: WIDEBAND_OXYGEN,
	},
	"3A": {
		name: "Air-fuel ratio sensor 3, bank 2",
		shortName: "Air-fuel 3, bank 2",
		abbreviation: "Air-fuel B2S3",
		explanation: WIDEBAND_OXYGEN,
	},
	"3B": {
		name: "Air-fuel ratio sensor 4, bank 2",
		shortName: "Air-fuel 4, bank 2",
		abbreviation: "Air-fuel B2S4",
		explanation: WIDEBAND_OXYGEN,
	},
} as const;
