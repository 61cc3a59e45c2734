import { Geist_400Regular } from "@expo-google-fonts/geist/400Regular";
import { Geist_500Medium } from "@expo-google-fonts/geist/500Medium";
import { Geist_600SemiBold } from "@expo-google-fonts/geist/600SemiBold";
import { GeistMono_400Regular } from "@expo-google-fonts/geist-mono/400Regular";
import { GeistMono_500Medium } from "@expo-google-fonts/geist-mono/500Medium";
import type { TextStyle } from "react-native";

export const FONT_ASSETS = {
	Geist_400Regular,
	Geist_500Medium,
	Geist_600SemiBold,
	GeistMono_400Regular,
	GeistMono_500Medium,
};

export const TEXT_STYLES = {
	title: { fontFamily: "Geist_600SemiBold", fontSize: 36, lineHeight: 42, letterSpacing: -1.2 },
	/** For a screen title that runs to several lines. */
	longTitle: { fontFamily: "Geist_600SemiBold", fontSize: 28, lineHeight: 33, letterSpacing: -0.8 },
	heading: { fontFamily: "Geist_600SemiBold", fontSize: 24, lineHeight: 30, letterSpacing: -0.6 },
	subheading: { fontFamily: "Geist_600SemiBold", fontSize: 17, lineHeight: 22, letterSpacing: -0.1 },
	row: { fontFamily: "Geist_500Medium", fontSize: 16, lineHeight: 22 },
	body: { fontFamily: "Geist_400Regular", fontSize: 15, lineHeight: 22 },
	control: { fontFamily: "Geist_500Medium", fontSize: 15, lineHeight: 20 },
	caption: { fontFamily: "Geist_400Regular", fontSize: 13, lineHeight: 18 },
	badge: { fontFamily: "Geist_500Medium", fontSize: 13, lineHeight: 18 },
	tab: { fontFamily: "Geist_500Medium", fontSize: 11, lineHeight: 14 },
	label: {
		fontFamily: "GeistMono_400Regular",
		fontSize: 11,
		lineHeight: 16,
		letterSpacing: 0.9,
		textTransform: "uppercase",
	},
	mono: { fontFamily: "GeistMono_400Regular", fontSize: 14, lineHeight: 20 },
	monoCaption: { fontFamily: "GeistMono_400Regular", fontSize: 12.5, lineHeight: 18 },
	value: { fontFamily: "GeistMono_500Medium", fontSize: 28, lineHeight: 34, letterSpacing: -1.2 },
	largeValue: { fontFamily: "GeistMono_500Medium", fontSize: 38, lineHeight: 46, letterSpacing: -2 },
} as const satisfies Record<string, TextStyle & { fontFamily: keyof typeof FONT_ASSETS }>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** Body text scales to 200%. Display sizes scale less, so that one word still fits on a line. */
export function getMaxFontScale(variant: TextVariant): number {
	return TEXT_STYLES[variant].fontSize >= TEXT_STYLES.heading.fontSize ? 1.3 : 2;
}
