import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Flex";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { summarizeCodes } from "@/domain/codes/codeText";
import { REQUIRED_CLEAN_SCAN_COUNT } from "@/domain/fixCheck/fixCheck";
import type { FixCheckStatus } from "@/domain/fixCheck/fixCheckStatus";
import { describeFixCheck } from "@/domain/fixCheck/fixCheckText";
import { t } from "@/i18n";
import { joinSummary } from "@/lib/text";
import { useUntestedFixNowCodes } from "@/stores/fixCheck/fixCheckHooks";
import { useSettings } from "@/stores/hooks";
import type { ColorName } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { FIX_CHECK_APPEARANCE } from "./fixCheckAppearance";

const SCAN_NUMBERS = Array.from({ length: REQUIRED_CLEAN_SCAN_COUNT }, (_, index) => index + 1);

/** With `onPress`, the card links to a Fix Check and is labelled as one. Without it, the screen has that title. */
export function FixCheckCard({ status, onPress }: { status: FixCheckStatus; onPress?(): void }): ReactNode {
	const { title, message } = describeFixCheck(status, useSettings());
	const { fixCheck, decidingCode } = status;
	const fixNowCodes = useUntestedFixNowCodes(fixCheck.vehicleId, [status]);
	return (
		<Card isRaised onPress={onPress}>
			<Row wrap gap={6} justify="space-between">
				<Text variant="label" color="textTertiary">
					{joinSummary([onPress && t("fixCheck.title"), summarizeCodes(fixCheck.codes)])}
				</Text>
				<Badge {...FIX_CHECK_APPEARANCE[decidingCode.state]} label={t(`fixCheck.state.${decidingCode.state}`)} />
			</Row>
			<Row justify="space-between">
				<Text variant="heading">{title}</Text>
				{onPress && <Icon icon={ChevronRight} color="textTertiary" size={18} />}
			</Row>
			{decidingCode.state === "watching" && (
				<ScanSegments filledCount={decidingCode.cleanScanCount} color="primaryFill" />
			)}
			{decidingCode.state === "held" && <ScanSegments filledCount={REQUIRED_CLEAN_SCAN_COUNT} color="success" />}
			<Text color="textSecondary">{message}</Text>
			{fixNowCodes.length > 0 && (
				<Text variant="control" color="danger">
					{t("fixCheck.fixNowWarning", { codes: summarizeCodes(fixNowCodes) })}
				</Text>
			)}
		</Card>
	);
}

/** Hidden from screen readers, because the card's message states the count. */
function ScanSegments({ filledCount, color }: { filledCount: number; color: ColorName }): ReactNode {
	const { colors } = useTheme();
	return (
		<Row aria-hidden gap={6}>
			{SCAN_NUMBERS.map((scanNumber) => (
				<View
					key={scanNumber}
					style={[styles.segment, { backgroundColor: scanNumber <= filledCount ? colors[color] : colors.outline }]}
				/>
			))}
		</Row>
	);
}

const styles = StyleSheet.create({
	segment: { flex: 1, height: 6, borderRadius: 3 },
});
