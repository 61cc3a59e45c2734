import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { LAYOUT } from "@/theme/tokens";
import { createThemedStyles, useThemedStyles } from "@/theme/useTheme";
import { useScreenPadding } from "./ScreenFrame";

/** A scrolling screen with no header, shown in place of the navigators. */
export function StandaloneScreen({ children }: { children: ReactNode }): ReactNode {
	const styles = useThemedStyles(themedStyles);
	const padding = useScreenPadding({ isAtBottomEdge: false });
	return (
		<SafeAreaView style={styles.screen}>
			<ScrollView contentContainerStyle={[styles.content, padding]}>{children}</ScrollView>
		</SafeAreaView>
	);
}

const themedStyles = createThemedStyles(({ colors }) => ({
	screen: { flex: 1, backgroundColor: colors.background },
	content: { flexGrow: 1, gap: LAYOUT.gap },
}));
