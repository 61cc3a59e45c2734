import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import Animated from "react-native-reanimated";
import { RISE_ENTRANCE } from "@/theme/motion";
import { LAYOUT } from "@/theme/tokens";
import { type ScreenChromeProps, ScreenFrame, useScreenPadding } from "./ScreenFrame";
import { ScreenTitle, type ScreenTitleProps } from "./ScreenTitle";

/** Leaves room above the keyboard for a field's suggestions and error. */
const KEYBOARD_OFFSET = 96;

type ScreenProps = ScreenChromeProps & ScreenTitleProps & { children: ReactNode };

/** A scrolling screen with a large title. Its children are stacked with the standard gap. */
export function Screen({ title, overline, subtitle, children, ...chrome }: ScreenProps): ReactNode {
	const padding = useScreenPadding({ isAtBottomEdge: !chrome.footer });
	return (
		<ScreenFrame {...chrome}>
			<KeyboardAwareScrollView
				bottomOffset={KEYBOARD_OFFSET + (chrome.footer ? LAYOUT.buttonHeight : 0)}
				keyboardDismissMode="interactive"
				keyboardShouldPersistTaps="handled"
				contentContainerStyle={[styles.scrollContent, padding]}
			>
				<ScreenTitle title={title} overline={overline} subtitle={subtitle} />
				<Animated.View entering={RISE_ENTRANCE} style={styles.body}>
					{children}
				</Animated.View>
			</KeyboardAwareScrollView>
		</ScreenFrame>
	);
}

const styles = StyleSheet.create({
	scrollContent: { flexGrow: 1 },
	body: { flexGrow: 1, gap: LAYOUT.gap, paddingTop: LAYOUT.gap },
});
