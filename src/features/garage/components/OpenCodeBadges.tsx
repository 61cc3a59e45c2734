import type { ReactNode } from "react";
import { URGENCY_APPEARANCE } from "@/components/codes/urgencyAppearance";
import { Badge } from "@/components/ui/Badge";
import { type Diagnosis, isFaultFree } from "@/domain/codes/diagnosis";
import { describeHeadline } from "@/domain/codes/diagnosisText";
import { isAwaitingRetest } from "@/domain/codes/ratedCode";
import { URGENCY_ORDER } from "@/domain/codes/urgency";
import { t } from "@/i18n";

/** The number of open codes of each urgency, after the headline where the counts alone would not convey it. */
export function OpenCodeBadges({ diagnosis }: { diagnosis: Diagnosis }): ReactNode {
	const { headline, codes } = diagnosis;
	const activeCodes = codes.filter((code) => !isAwaitingRetest(code));
	const retestCount = codes.length - activeCodes.length;

	return (
		<>
			{(headline.kind === "notKnown" || isFaultFree(headline)) && (
				<Badge {...URGENCY_APPEARANCE[headline.kind]} label={describeHeadline(diagnosis).title} />
			)}
			{URGENCY_ORDER.map((urgency) => {
				const count = activeCodes.filter((code) => code.urgency === urgency).length;
				const label = t("urgency.codeCount", { count, urgency: t(`urgency.name.${urgency}`) });
				return count > 0 && <Badge key={urgency} {...URGENCY_APPEARANCE[urgency]} label={label} />;
			})}
			{retestCount > 0 && (
				<Badge
					{...URGENCY_APPEARANCE.awaitingRetest}
					label={t("urgency.awaitingRetestCount", { count: retestCount })}
				/>
			)}
		</>
	);
}
