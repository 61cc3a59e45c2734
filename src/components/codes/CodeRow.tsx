import type { ReactNode } from "react";
import { Badge } from "@/components/ui/Badge";
import { ItemRow } from "@/components/ui/ItemRow";
import { getCodeTitle } from "@/domain/codes/diagnosisText";
import { isAwaitingRetest, type RatedCode } from "@/domain/codes/ratedCode";
import { t } from "@/i18n";
import { UrgencyBadge } from "./UrgencyBadge";
import { URGENCY_APPEARANCE } from "./urgencyAppearance";

export function CodeRow({ ratedCode, onPress }: { ratedCode: RatedCode; onPress(): void }): ReactNode {
	const badge = isAwaitingRetest(ratedCode) ? (
		<Badge {...URGENCY_APPEARANCE.awaitingRetest} label={t("urgency.awaitingRetest")} />
	) : (
		<UrgencyBadge urgency={ratedCode.urgency} />
	);
	return <ItemRow overline={ratedCode.code} title={getCodeTitle(ratedCode)} trailing={badge} onPress={onPress} />;
}
