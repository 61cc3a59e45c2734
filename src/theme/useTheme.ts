import { createContext, use } from "react";
import { StyleSheet } from "react-native";
import { THEMES, type Theme } from "./tokens";

type ThemedStyles<Styles> = Record<Theme["colorScheme"], Styles>;

export const ThemeProvider = createContext<Theme>(THEMES.light);

export function useTheme(): Theme {
	return use(ThemeProvider);
}

/** Builds one style sheet for each theme. Call it at module level. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
	buildStyles: (theme: Theme) => Styles,
): ThemedStyles<Styles> {
	return { light: StyleSheet.create(buildStyles(THEMES.light)), dark: StyleSheet.create(buildStyles(THEMES.dark)) };
}

export function useThemedStyles<Styles>(themedStyles: ThemedStyles<Styles>): Styles {
	return themedStyles[useTheme().colorScheme];
}
