import * as AlertDialog from "@rn-primitives/alert-dialog";
import type { LucideIcon } from "lucide-react-native";
import { type ReactNode, useEffect } from "react";
import { Keyboard, ScrollView, useWindowDimensions, View } from "react-native";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { t } from "@/i18n";
import { FADE_ENTRANCE, RISE_ENTRANCE } from "@/theme/motion";
import { LAYOUT, RADII, type Tone } from "@/theme/tokens";
import { createThemedStyles, useThemedStyles } from "@/theme/useTheme";
import { Button } from "./Button";
import { IconTile } from "./Icon";
import { useOverlayRegistration } from "./OverlayHost";
import { Text } from "./Text";

const DIALOG_MARGIN = 12;
const PANEL_PADDING = 20;

interface DialogProps {
	icon: LucideIcon;
	tone: Tone;
	title: string;
	message: string;
	/** The buttons, which stay visible while the content scrolls. */
	actions: ReactNode;
	children?: ReactNode;
	/** Called for Android's back button and the screen reader's escape gesture. */
	onClose(): void;
}

/** A modal question that is open while it is mounted. */
export function Dialog({ icon, tone, title, message, actions, children, onClose }: DialogProps): ReactNode {
	const styles = useThemedStyles(themedStyles);
	const insets = useSafeAreaInsets();
	const { width, height } = useWindowDimensions();
	const panelBounds = {
		width: Math.min(width - 2 * DIALOG_MARGIN, LAYOUT.maxContentWidth),
		maxHeight: height - insets.top - insets.bottom - 2 * DIALOG_MARGIN,
		marginBottom: insets.bottom + DIALOG_MARGIN,
	};

	useOverlayRegistration();
	// An open keyboard would cover the dialog.
	useEffect(() => Keyboard.dismiss(), []);

	return (
		<AlertDialog.Root open style={styles.root} onOpenChange={onClose}>
			<AlertDialog.Portal>
				<AlertDialog.Overlay style={styles.overlay}>
					<Animated.View entering={FADE_ENTRANCE} style={styles.scrim} />
					<AlertDialog.Content>
						<Animated.View entering={RISE_ENTRANCE} style={[styles.panel, panelBounds]}>
							<ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
								<IconTile icon={icon} tone={tone} />
								<AlertDialog.Title asChild>
									<Text variant="heading">{title}</Text>
								</AlertDialog.Title>
								<AlertDialog.Description asChild>
									<Text color="textSecondary">{message}</Text>
								</AlertDialog.Description>
								{children}
							</ScrollView>
							<View style={styles.actions}>{actions}</View>
						</Animated.View>
					</AlertDialog.Content>
				</AlertDialog.Overlay>
			</AlertDialog.Portal>
		</AlertDialog.Root>
	);
}

interface ConfirmDialogProps extends Pick<DialogProps, "icon" | "title" | "message"> {
	confirmLabel: string;
	cancelLabel?: string;
	onConfirm(): void;
	onCancel(): void;
}

/** Asks before an action that cannot be undone. */
export function ConfirmDialog({
	confirmLabel,
	cancelLabel,
	onConfirm,
	onCancel,
	...content
}: ConfirmDialogProps): ReactNode {
	return (
		<Dialog
			{...content}
			tone="danger"
			actions={
				<>
					<Button variant="destructive" label={confirmLabel} onPress={onConfirm} />
					<Button variant="secondary" label={cancelLabel ?? t("common.cancel")} onPress={onCancel} />
				</>
			}
			onClose={onCancel}
		/>
	);
}

const themedStyles = createThemedStyles(({ colors }) => ({
	// The root stays in the caller's layout while its content renders in the portal.
	root: { position: "absolute" },
	overlay: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "flex-end" },
	scrim: { position: "absolute", inset: 0, backgroundColor: colors.scrim },
	panel: { overflow: "hidden", borderRadius: RADII.sheet, backgroundColor: colors.card },
	content: { gap: LAYOUT.gap, padding: PANEL_PADDING, paddingBottom: 4 },
	actions: { gap: 10, padding: PANEL_PADDING, paddingTop: LAYOUT.gap },
}));
