const lightColors = {
	background: "#F6F6F4",
	card: "#FFFFFF",
	inset: "#EDEDE9",
	/** The selected segment of a control, on `inset`. */
	selection: "#FFFFFF",
	outline: "#E4E4E0",
	scrim: "rgba(14, 14, 16, 0.42)",
	textPrimary: "#0E0E10",
	textSecondary: "#4A4A50",
	textTertiary: "#66666D",
	/** Text on `primaryFill` and `dangerFill`. */
	textOnFill: "#FFFFFF",
	primaryFill: "#2A44FF",
	primary: "#2A44FF",
	primaryTint: "#E9ECFF",
	dangerFill: "#C4281C",
	danger: "#C4281C",
	dangerTint: "#FCE8E6",
	warning: "#8A5200",
	warningTint: "#FFF1D6",
	info: "#3D4A66",
	infoTint: "#E8EBF2",
	unknown: "#6337B8",
	unknownTint: "#EFE9FA",
	success: "#18794E",
	successTint: "#E3F4EA",
	/** The second series of a chart, beside `primary`. */
	secondarySeries: "#0B7A70",
};

export type ColorName = keyof typeof lightColors;

const darkColors: Record<ColorName, string> = {
	background: "#1C1D1F",
	card: "#26272A",
	inset: "#313236",
	selection: "#4A4B51",
	outline: "#35363A",
	scrim: "rgba(0, 0, 0, 0.6)",
	textPrimary: "#F1F1EE",
	textSecondary: "#C6C6CB",
	textTertiary: "#9C9CA3",
	textOnFill: "#FFFFFF",
	primaryFill: "#4C61F7",
	primary: "#8C9BFF",
	primaryTint: "#262C55",
	dangerFill: "#D2362A",
	danger: "#FF8378",
	dangerTint: "#3A2226",
	warning: "#F0B45A",
	warningTint: "#3A2D16",
	info: "#B4C0DC",
	infoTint: "#2C3140",
	unknown: "#C3A6F7",
	unknownTint: "#322848",
	success: "#5FC48E",
	successTint: "#1D3328",
	secondarySeries: "#5AD1C3",
};

export interface Theme {
	colorScheme: "light" | "dark";
	colors: Record<ColorName, string>;
	shadows: { raised: string; control: string };
}

export const THEMES: Record<Theme["colorScheme"], Theme> = {
	light: {
		colorScheme: "light",
		colors: lightColors,
		shadows: {
			raised: "0 1px 2px rgba(14, 14, 16, 0.05), 0 8px 22px rgba(14, 14, 16, 0.07)",
			control: "0 1px 3px rgba(14, 14, 16, 0.14)",
		},
	},
	dark: {
		colorScheme: "dark",
		colors: darkColors,
		shadows: {
			raised: "0 1px 2px rgba(0, 0, 0, 0.3), 0 8px 22px rgba(0, 0, 0, 0.3)",
			control: "0 1px 3px rgba(0, 0, 0, 0.45)",
		},
	},
};

/** The meaning that a tinted element conveys. */
export type Tone = "primary" | "danger" | "warning" | "info" | "unknown" | "success" | "neutral" | "inverse";

export const TONE_COLORS: Record<Tone, { foreground: ColorName; background: ColorName }> = {
	primary: { foreground: "primary", background: "primaryTint" },
	danger: { foreground: "danger", background: "dangerTint" },
	warning: { foreground: "warning", background: "warningTint" },
	info: { foreground: "info", background: "infoTint" },
	unknown: { foreground: "unknown", background: "unknownTint" },
	success: { foreground: "success", background: "successTint" },
	neutral: { foreground: "textSecondary", background: "inset" },
	inverse: { foreground: "background", background: "textPrimary" },
};

export const RADII = { tile: 12, control: 16, card: 18, raisedCard: 22, sheet: 28, round: 999 } as const;

export const LAYOUT = {
	screenMargin: 16,
	gap: 12,
	cardPadding: 16,
	minTouchTarget: 44,
	headerButtonSize: 46,
	buttonHeight: 56,
	maxContentWidth: 600,
} as const;
