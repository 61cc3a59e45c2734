import type { ReactNode } from "react";
import { URGENCY_APPEARANCE } from "@/components/codes/urgencyAppearance";
import { Badge } from "@/components/ui/Badge";
import { type Diagnosis, isFaultFree } from "@/domain/codes/diagnosis";
import { describeHeadline } from "@/domain/codes/diagnosisText";
import { countByUrgency, isAwaitingRetest } from "@/domain/codes/ratedCode";
import { t } from "@/i18n";

/** The number of open codes of each urgency, after the headline where the counts alone would not convey it. */
export function OpenCodeBadges({ diagnosis }: { diagnosis: Diagnosis }): ReactNode {
	const { headline, codes } = diagnosis;
	const retestCount = codes.filter(isAwaitingRetest).length;

	return (
		<>
			{(headline.kind === "notKnown" || isFaultFree(headline)) && (
				<Badge {...URGENCY_APPEARANCE[headline.kind]} label={describeHeadline(diagnosis).title} />
			)}
			{countByUrgency(codes).map(({ urgency, count }) => (
				<Badge
					key={urgency}
					{...URGENCY_APPEARANCE[urgency]}
					label={t("urgency.codeCount", { count, urgency: t(`urgency.name.${urgency}`) })}
				/>
			))}
			{retestCount > 0 && (
				<Badge
					{...URGENCY_APPEARANCE.awaitingRetest}
					label={t("urgency.awaitingRetestCount", { count: retestCount })}
				/>
			)}
		</>
	);
}
