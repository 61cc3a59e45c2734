import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useNavigation } from "@react-navigation/native";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import { type ReactNode, use } from "react";
import { useWindowDimensions, View, type ViewStyle } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { t } from "@/i18n";
import { LAYOUT } from "@/theme/tokens";
import { createThemedStyles, useThemedStyles } from "@/theme/useTheme";
import { EdgeFade } from "./EdgeFade";
import { RoundButton } from "./RoundButton";

export interface ScreenChromeProps {
	/** Defaults to a back button, except on a tab. */
	headerLeft?: ReactNode;
	headerCenter?: ReactNode;
	headerRight?: ReactNode;
	/** The screen's main actions, fixed below the content. */
	footer?: ReactNode;
}

function useIsTabScreen(): boolean {
	return use(BottomTabBarHeightContext) !== undefined;
}

/** The padding that centres a column on wide screens and keeps it clear of the home indicator. */
export function useScreenPadding({ isAtBottomEdge }: { isAtBottomEdge: boolean }): ViewStyle {
	const { width } = useWindowDimensions();
	const insets = useSafeAreaInsets();
	const isTabScreen = useIsTabScreen();
	return {
		paddingHorizontal: Math.max(LAYOUT.screenMargin, (width - LAYOUT.maxContentWidth) / 2),
		paddingBottom: LAYOUT.screenMargin + (isAtBottomEdge && !isTabScreen ? insets.bottom : 0),
	};
}

/** The header and footer around a screen's scrolling content. */
export function ScreenFrame({
	headerLeft,
	headerCenter,
	headerRight,
	footer,
	children,
}: ScreenChromeProps & { children: ReactNode }): ReactNode {
	const styles = useThemedStyles(themedStyles);
	const navigation = useNavigation();
	const insets = useSafeAreaInsets();
	const isTabScreen = useIsTabScreen();
	const { paddingHorizontal } = useScreenPadding({ isAtBottomEdge: false });
	const backButton = !isTabScreen && (
		<RoundButton icon={ArrowLeft} label={t("common.back")} onPress={() => navigation.goBack()} />
	);

	return (
		<View style={styles.screen}>
			<View style={[styles.header, { paddingHorizontal, paddingTop: insets.top + 8 }]}>
				<View style={styles.headerLeft}>{headerLeft ?? backButton}</View>
				<View style={styles.headerCenter}>{headerCenter}</View>
				<View style={styles.headerRight}>{headerRight}</View>
				<EdgeFade edge="bottom" />
			</View>
			{children}
			{footer && <ScreenFooter>{footer}</ScreenFooter>}
		</View>
	);
}

/** Rises with the keyboard. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactNode {
	const styles = useThemedStyles(themedStyles);
	const insets = useSafeAreaInsets();
	const padding = useScreenPadding({ isAtBottomEdge: true });
	return (
		<KeyboardStickyView offset={{ opened: insets.bottom }} style={[styles.footer, padding]}>
			<EdgeFade edge="top" />
			{children}
		</KeyboardStickyView>
	);
}

const themedStyles = createThemedStyles(({ colors }) => ({
	screen: { flex: 1, backgroundColor: colors.background },
	header: { zIndex: 1, flexDirection: "row", alignItems: "center", gap: 8, paddingBottom: 4 },
	headerLeft: {
		flexShrink: 1,
		minWidth: LAYOUT.headerButtonSize,
		minHeight: LAYOUT.headerButtonSize,
		justifyContent: "center",
	},
	headerCenter: { flex: 1, alignItems: "center" },
	headerRight: { minWidth: LAYOUT.headerButtonSize, flexDirection: "row", gap: 8 },
	footer: { gap: 8, paddingTop: 4, backgroundColor: colors.background },
}));
