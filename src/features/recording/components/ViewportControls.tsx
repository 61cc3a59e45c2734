import type { LucideIcon } from "lucide-react-native";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import ZoomIn from "lucide-react-native/icons/zoom-in";
import ZoomOut from "lucide-react-native/icons/zoom-out";
import type { ReactNode } from "react";
import { Row } from "@/components/ui/Flex";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { getSpanMs, MIN_SPAN_MS } from "@/domain/liveData/timeRange";
import { formatPreciseElapsedTime } from "@/domain/recording/recordingText";
import { t } from "@/i18n";
import { LAYOUT, RADII } from "@/theme/tokens";
import { createThemedStyles, useThemedStyles } from "@/theme/useTheme";
import type { Viewport } from "../hooks/useViewport";

const ZOOM_SCALE = 2;
const PAN_FRACTION = 0.25;

/** The cursor's time, between buttons that do what the pan and pinch gestures do. */
export function ViewportControls({ range, durationMs, cursorMs, panBy, zoomAtCursor }: Viewport): ReactNode {
	const styles = useThemedStyles(themedStyles);
	const spanMs = getSpanMs(range);
	return (
		<Row gap={0} style={styles.bar}>
			<ControlButton
				icon={ChevronLeft}
				label={t("recordings.earlier")}
				isDisabled={range.startMs <= 0}
				onPress={() => panBy(-PAN_FRACTION)}
			/>
			<ControlButton
				icon={ChevronRight}
				label={t("recordings.later")}
				isDisabled={range.endMs >= durationMs}
				onPress={() => panBy(PAN_FRACTION)}
			/>
			<Text role="timer" variant="mono" align="center" numberOfLines={1} adjustsFontSizeToFit style={styles.time}>
				{formatPreciseElapsedTime(cursorMs)}
			</Text>
			<ControlButton
				icon={ZoomOut}
				label={t("recordings.zoomOut")}
				isDisabled={spanMs >= durationMs}
				onPress={() => zoomAtCursor(1 / ZOOM_SCALE)}
			/>
			<ControlButton
				icon={ZoomIn}
				label={t("recordings.zoomIn")}
				isDisabled={spanMs <= MIN_SPAN_MS}
				onPress={() => zoomAtCursor(ZOOM_SCALE)}
			/>
		</Row>
	);
}

interface ControlButtonProps {
	icon: LucideIcon;
	label: string;
	isDisabled: boolean;
	onPress(): void;
}

function ControlButton({ icon, label, isDisabled, onPress }: ControlButtonProps): ReactNode {
	const styles = useThemedStyles(themedStyles);
	return (
		<Touchable aria-label={label} disabled={isDisabled} style={styles.button} onPress={onPress}>
			<Icon icon={icon} />
		</Touchable>
	);
}

const themedStyles = createThemedStyles(({ colors }) => ({
	bar: { borderRadius: RADII.tile, backgroundColor: colors.inset },
	time: { flex: 1 },
	button: {
		width: LAYOUT.minTouchTarget,
		height: LAYOUT.minTouchTarget,
		alignItems: "center",
		justifyContent: "center",
	},
}));
