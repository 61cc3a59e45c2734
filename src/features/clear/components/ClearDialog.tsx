import Eraser from "lucide-react-native/icons/eraser";
import type { ReactNode } from "react";
import { URGENCY_APPEARANCE } from "@/components/codes/urgencyAppearance";
import { Badge } from "@/components/ui/Badge";
import { Button } from "@/components/ui/Button";
import { Dialog } from "@/components/ui/Dialog";
import { Row } from "@/components/ui/Flex";
import { Text } from "@/components/ui/Text";
import { type ClearChecks, isClearPermitted } from "@/domain/clear/clearConditions";
import type { CodeScan } from "@/domain/codes/codeScan";
import { filterActiveCodes, rateCodes } from "@/domain/codes/ratedCode";
import { formatTypicalDistance } from "@/domain/readiness/readinessText";
import type { Vehicle } from "@/domain/vehicle/vehicle";
import { t } from "@/i18n";
import { joinSummary } from "@/lib/text";
import { useAppContext, useSettings } from "@/stores/hooks";
import { useIsNarrowLayout } from "@/theme/useIsNarrowLayout";
import { ClearChecklist } from "./ClearChecklist";

interface ClearDialogProps {
	vehicle: Vehicle;
	scan: CodeScan;
	checks: ClearChecks;
	onChangeReadyOff(isConfirmed: boolean): void;
	onConfirm(): void;
	onCancel(): void;
}

export function ClearDialog({
	vehicle,
	scan,
	checks,
	onChangeReadyOff,
	onConfirm,
	onCancel,
}: ClearDialogProps): ReactNode {
	const { catalog } = useAppContext();
	const settings = useSettings();
	// On a small screen, the check that disables the button can be scrolled out of view.
	const needsChecklistHint = useIsNarrowLayout() && !isClearPermitted(checks);
	const codes = filterActiveCodes(rateCodes(scan.reading, catalog, vehicle));
	return (
		<Dialog
			icon={Eraser}
			tone="warning"
			title={t("clear.dialog.title")}
			message={t("clear.dialog.message", { distance: formatTypicalDistance(settings) })}
			actions={
				<>
					{needsChecklistHint && (
						<Text variant="caption" color="warning" align="center">
							{t("clear.dialog.checklistHint")}
						</Text>
					)}
					<Button
						variant="destructive"
						label={t("clear.action")}
						isDisabled={!isClearPermitted(checks)}
						onPress={onConfirm}
					/>
					<Button variant="secondary" label={t("clear.dialog.keep")} onPress={onCancel} />
				</>
			}
			onClose={onCancel}
		>
			<Row wrap gap={6}>
				{codes.map(({ code, urgency }) => (
					<Badge
						key={code}
						{...URGENCY_APPEARANCE[urgency]}
						label={joinSummary([code, t(`urgency.name.${urgency}`)])}
					/>
				))}
			</Row>
			{codes.some(({ urgency }) => urgency === "fixNow") && (
				<Text variant="control" color="danger">
					{t("clear.dialog.fixNowWarning")}
				</Text>
			)}
			<ClearChecklist checks={checks} onChangeReadyOff={onChangeReadyOff} />
		</Dialog>
	);
}
