import { FlashList, type FlashListRef } from "@shopify/flash-list";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import { type ReactElement, type ReactNode, useRef, useState } from "react";
import { type NativeScrollEvent, View } from "react-native";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Flex";
import { Icon } from "@/components/ui/Icon";
import { RoundButton } from "@/components/ui/RoundButton";
import { Text } from "@/components/ui/Text";
import type { LogLine } from "@/domain/adapterLog/logBatch";
import { t } from "@/i18n";
import { LAYOUT } from "@/theme/tokens";
import { createThemedStyles, useThemedStyles } from "@/theme/useTheme";
import { DIRECTION_APPEARANCE, LogLineRow } from "./LogLineRow";

/** The list follows new lines while its end is within this fraction of its height. */
const FOLLOW_THRESHOLD = 0.2;
const SCROLL_BEHAVIOR = {
	startRenderingFromBottom: true,
	autoscrollToBottomThreshold: FOLLOW_THRESHOLD,
	animateAutoScrollToBottom: false,
};

function isNearEnd({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): boolean {
	return contentSize.height - contentOffset.y <= layoutMeasurement.height * (1 + FOLLOW_THRESHOLD);
}

interface LogListProps {
	lines: LogLine[];
	/** Shown after the latest line. */
	footer: ReactElement | false;
}

/** Opens at the latest line, and follows new lines until the user scrolls up. */
export function LogList({ lines, footer }: LogListProps): ReactNode {
	const styles = useThemedStyles(themedStyles);
	const listRef = useRef<FlashListRef<LogLine>>(null);
	const [isFollowing, setIsFollowing] = useState(true);

	return (
		<Card style={styles.card}>
			<Row wrap gap={16} style={styles.legend}>
				{(["tx", "rx"] as const).map((direction) => (
					<Row key={direction} gap={5}>
						<Icon {...DIRECTION_APPEARANCE[direction]} size={13} />
						<Text variant="badge" color={DIRECTION_APPEARANCE[direction].color}>
							{t(`adapterLog.direction.${direction}`)}
						</Text>
					</Row>
				))}
			</Row>
			<FlashList
				ref={listRef}
				data={lines}
				keyExtractor={({ sequenceNumber }) => String(sequenceNumber)}
				getItemType={({ direction }) => direction}
				renderItem={({ item, index }) => <LogLineRow line={item} previousLine={lines[index - 1]} />}
				maintainVisibleContentPosition={SCROLL_BEHAVIOR}
				ListFooterComponent={<View style={footer ? styles.footer : styles.spacer}>{footer}</View>}
				onScroll={({ nativeEvent }) => setIsFollowing(isNearEnd(nativeEvent))}
			/>
			{!isFollowing && (
				<View style={styles.jumpButton}>
					<RoundButton
						icon={ArrowDown}
						label={t("adapterLog.jumpToLatest")}
						onPress={() => listRef.current?.scrollToEnd({ animated: false })}
					/>
				</View>
			)}
		</Card>
	);
}

const themedStyles = createThemedStyles(({ colors }) => ({
	card: { flex: 1, gap: 0, padding: 0, overflow: "hidden" },
	legend: { paddingHorizontal: 12, paddingVertical: 10, borderBottomWidth: 1, borderColor: colors.outline },
	footer: { padding: LAYOUT.gap },
	spacer: { height: LAYOUT.gap },
	jumpButton: { position: "absolute", right: LAYOUT.gap, bottom: LAYOUT.gap },
}));
