import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactNode } from "react";
import { AccessibilityInfo } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";
import { LAYOUT, RADII } from "@/theme/tokens";
import { createThemedStyles, useThemedStyles } from "@/theme/useTheme";
import { Row } from "./Flex";
import { Icon } from "./Icon";
import { Text } from "./Text";

type ToastType = "success" | "error";

const VISIBILITY_MS: Record<ToastType, number> = { success: 2500, error: 6000 };

const TOAST_CONFIG: ToastConfig = {
	success: ({ text1 }) => <ToastMessage type="success" message={text1} />,
	error: ({ text1 }) => <ToastMessage type="error" message={text1} />,
};

export function showToast(type: ToastType, message: string): void {
	Toast.show({ type, text1: message, visibilityTime: VISIBILITY_MS[type] });
	AccessibilityInfo.announceForAccessibility(message);
}

export function ToastHost(): ReactNode {
	const insets = useSafeAreaInsets();
	return <Toast config={TOAST_CONFIG} topOffset={insets.top + LAYOUT.headerButtonSize + LAYOUT.screenMargin} />;
}

function ToastMessage({ type, message }: { type: ToastType; message: string | undefined }): ReactNode {
	const styles = useThemedStyles(themedStyles);
	if (!message) return null;
	return (
		<Row gap={10} style={styles.toast}>
			<Icon icon={type === "success" ? CircleCheck : CircleAlert} color="background" />
			<Text variant="control" color="background">
				{message}
			</Text>
		</Row>
	);
}

const themedStyles = createThemedStyles(({ colors, shadows }) => ({
	toast: {
		maxWidth: "90%",
		paddingHorizontal: 16,
		paddingVertical: 13,
		borderRadius: RADII.control,
		backgroundColor: colors.textPrimary,
		boxShadow: shadows.raised,
	},
}));
