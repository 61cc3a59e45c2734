import {
	BottomSheetBackdrop,
	type BottomSheetBackdropProps,
	BottomSheetModal,
	BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import X from "lucide-react-native/icons/x";
import { type ReactNode, useEffect, useRef } from "react";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { t } from "@/i18n";
import { LAYOUT, RADII } from "@/theme/tokens";
import { createThemedStyles, useThemedStyles } from "@/theme/useTheme";
import { Column, Row } from "./Flex";
import { useOverlayRegistration } from "./OverlayHost";
import { RoundButton } from "./RoundButton";
import { Text } from "./Text";
import { useAndroidBack } from "./useAndroidBack";

const FULL_HEIGHT_SNAP_POINTS = ["94%"];

interface SheetProps {
	title: string;
	message?: string;
	/** For content that grows while it is shown, or has a text field that must stay above the keyboard. */
	isFullHeight?: boolean;
	children: ReactNode;
	onClose(): void;
}

/** A bottom sheet that is open while it is mounted. */
export function Sheet({ title, message, isFullHeight = false, children, onClose }: SheetProps): ReactNode {
	const styles = useThemedStyles(themedStyles);
	const insets = useSafeAreaInsets();
	const { width } = useWindowDimensions();
	const modalRef = useRef<BottomSheetModal>(null);

	useEffect(() => modalRef.current?.present(), []);
	useAndroidBack(onClose);
	useOverlayRegistration();

	return (
		<BottomSheetModal
			ref={modalRef}
			accessible={false}
			enableDynamicSizing={!isFullHeight}
			snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
			topInset={insets.top + LAYOUT.gap}
			style={{ marginHorizontal: Math.max(0, (width - LAYOUT.maxContentWidth) / 2) }}
			backgroundStyle={styles.background}
			handleIndicatorStyle={styles.handle}
			backdropComponent={SheetBackdrop}
			// The library also reports the dismissal that follows unmounting, which is not the user's.
			onDismiss={() => modalRef.current && onClose()}
		>
			<BottomSheetScrollView keyboardShouldPersistTaps="handled">
				<Column style={[styles.content, { paddingBottom: insets.bottom + LAYOUT.screenMargin }]}>
					<Row justify="space-between">
						<Text role="heading" variant="heading" style={styles.text}>
							{title}
						</Text>
						<RoundButton icon={X} label={t("common.close")} onPress={onClose} />
					</Row>
					{message ? (
						<Text color="textSecondary" style={styles.text}>
							{message}
						</Text>
					) : null}
					{children}
				</Column>
			</BottomSheetScrollView>
		</BottomSheetModal>
	);
}

function SheetBackdrop({ style, ...props }: BottomSheetBackdropProps): ReactNode {
	const styles = useThemedStyles(themedStyles);
	return (
		<BottomSheetBackdrop
			{...props}
			appearsOnIndex={0}
			disappearsOnIndex={-1}
			opacity={1}
			style={[style, styles.backdrop]}
		/>
	);
}

const themedStyles = createThemedStyles(({ colors }) => ({
	background: { borderRadius: RADII.sheet, backgroundColor: colors.background },
	backdrop: { backgroundColor: colors.scrim },
	handle: { width: 38, backgroundColor: colors.textTertiary, opacity: 0.4 },
	content: { paddingHorizontal: LAYOUT.screenMargin },
	text: { paddingHorizontal: 4 },
}));
