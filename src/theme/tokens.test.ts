import { THEMES, TONE_COLORS } from "./tokens";

const MIN_CONTRAST_RATIO = 4.5;

/** WCAG 2 relative luminance of a `#RRGGBB` colour. */
function getLuminance(color) {
	const [red, green, blue] = color
		.match(/\w\w/g)
		.map((channel) => Number.parseInt(channel, 16) / 255)
		.map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
	return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
	const luminances = colors.map(getLuminance);
	return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const COLOR_PAIRS = [
	...["textPrimary", "textSecondary", "textTertiary"].flatMap((text) =>
		["background", "card", "inset"].map((surface) => [text, surface]),
	),
	...Object.values(TONE_COLORS).map(({ foreground, background }) => [foreground, background]),
	...["primary", "danger", "warning", "unknown", "success", "secondarySeries"].flatMap((text) =>
		["background", "card"].map((surface) => [text, surface]),
	),
	["textOnFill", "primaryFill"],
	["textOnFill", "dangerFill"],
];

describe.each(Object.values(THEMES))("the $colorScheme theme", ({ colors }) => {
	it.each(COLOR_PAIRS)("has enough contrast for %s on %s", (text, surface) => {
		expect(getContrastRatio(colors[text], colors[surface])).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
	});
});
