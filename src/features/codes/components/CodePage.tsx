import type { ReactNode } from "react";
import { URGENCY_APPEARANCE } from "@/components/codes/urgencyAppearance";
import { Banner } from "@/components/ui/Banner";
import { Card } from "@/components/ui/Card";
import { Screen } from "@/components/ui/Screen";
import type { ScreenChromeProps } from "@/components/ui/ScreenFrame";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { describeCodeStructure } from "@/domain/catalog/codeStructure";
import { explainUrgency } from "@/domain/codes/diagnosisText";
import { isAwaitingRetest, type RatedCode } from "@/domain/codes/ratedCode";
import type { Vehicle } from "@/domain/vehicle/vehicle";
import { t } from "@/i18n";
import { joinSummary } from "@/lib/text";
import { RepairAdvice } from "./RepairAdvice";

interface CodePageProps extends ScreenChromeProps {
	ratedCode: RatedCode;
	vehicle: Vehicle | null;
	children?: ReactNode;
}

/** What a code means, how serious it is and what to do about it. */
export function CodePage({ ratedCode, vehicle, children, ...chrome }: CodePageProps): ReactNode {
	const { code, kinds, codeInfo, urgency } = ratedCode;
	const kindNames = kinds.map((kind) => t(`codes.kind.${kind}`));

	return (
		<Screen
			{...chrome}
			overline={joinSummary(
				codeInfo
					? [code, ...kindNames, t(`codes.system.${codeInfo.system}`)]
					: [...kindNames, t("urgency.unratedCodeTitle")],
			)}
			title={codeInfo?.title ?? code}
			subtitle={codeInfo ? `${codeInfo.explanation} ${codeInfo.symptoms}` : describeCodeStructure(code).description}
		>
			{isAwaitingRetest(ratedCode) ? (
				<Banner
					{...URGENCY_APPEARANCE.awaitingRetest}
					title={t("urgency.awaitingRetest")}
					message={t("codes.detail.awaitingRetest")}
				/>
			) : (
				<Banner
					{...URGENCY_APPEARANCE[urgency]}
					title={t(`urgency.name.${urgency}`)}
					message={explainUrgency(ratedCode)}
				/>
			)}
			{codeInfo ? (
				<RepairAdvice codeInfo={codeInfo} vehicle={vehicle} />
			) : (
				<Section label={t("codes.detail.whatToDo")}>
					<Card>
						<Text>{t("codes.detail.unratedNextStep")}</Text>
					</Card>
				</Section>
			)}
			{children}
		</Screen>
	);
}
