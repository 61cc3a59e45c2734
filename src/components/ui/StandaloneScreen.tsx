import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { createThemedStyles, useThemedStyles } from "@/theme/useTheme";
import { ScreenFooter, useScreenPadding } from "./ScreenFrame";

/** A scrolling screen with no header, shown in place of the navigators. */
export function StandaloneScreen({ children, footer }: { children: ReactNode; footer: ReactNode }): ReactNode {
	const styles = useThemedStyles(themedStyles);
	const padding = useScreenPadding({ isAtBottomEdge: false });
	return (
		<SafeAreaView edges={["top"]} style={styles.screen}>
			<ScrollView contentContainerStyle={[styles.content, padding]}>{children}</ScrollView>
			<ScreenFooter>{footer}</ScreenFooter>
		</SafeAreaView>
	);
}

const themedStyles = createThemedStyles(({ colors }) => ({
	screen: { flex: 1, backgroundColor: colors.background },
	content: { flexGrow: 1 },
}));
