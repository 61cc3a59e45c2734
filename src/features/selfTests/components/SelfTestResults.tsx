import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { InterruptedScanBanner } from "@/components/scan/InterruptedScanBanner";
import { SELF_TEST_APPEARANCE } from "@/components/selfTests/selfTestAppearance";
import { Banner } from "@/components/ui/Banner";
import { Footnote, Section } from "@/components/ui/Section";
import { filterByOutcome, type SelfTestEvaluation } from "@/domain/selfTests/evaluation";
import { describeComparison, describeMonitor, describeSelfTestVerdict } from "@/domain/selfTests/evaluationText";
import { isCylinderMisfireCount, listMisfires } from "@/domain/selfTests/misfires";
import { t } from "@/i18n";
import { MisfireCard } from "./MisfireCard";
import { SystemList } from "./SystemList";
import { TestRows } from "./TestRows";

export function SelfTestResults({ evaluation }: { evaluation: SelfTestEvaluation }): ReactNode {
	const navigation = useNavigation();
	const { scan, verdict, tests, systems, hasMultipleEcus } = evaluation;
	const { title, message } = describeSelfTestVerdict(verdict);
	const comparison = describeComparison(evaluation);
	const ecuMisfires = listMisfires(evaluation);
	const misfireCards = ecuMisfires.map((misfires) => (
		<MisfireCard key={misfires.address} misfires={misfires} hasMultipleEcus={ecuMisfires.length > 1} />
	));
	const isVerdictAboutMisfires = verdict.matchingTests.some(isCylinderMisfireCount);
	const unchartedTests = tests.filter((test) => !isCylinderMisfireCount(test));
	const flaggedTests = [...filterByOutcome(unchartedTests, "failed"), ...filterByOutcome(unchartedTests, "nearLimit")];
	// A failed test takes the headline, and only an interrupted scan has a banner of its own.
	const needsPartialBanner =
		verdict.kind === "failed" && scan.status === "complete" && scan.reading.state === "incomplete";
	const codeScanAction = {
		label: t("selfTests.scanForCodes"),
		onPress: () => navigation.navigate("Scan", { vehicleId: scan.vehicleId, type: "codes" }),
	};

	return (
		<>
			<Banner
				{...SELF_TEST_APPEARANCE[verdict.kind]}
				title={title}
				message={message}
				action={verdict.kind === "failed" ? codeScanAction : undefined}
			/>
			{needsPartialBanner && (
				<Banner
					{...SELF_TEST_APPEARANCE.partial}
					title={t("selfTests.verdict.partial.title")}
					message={t("selfTests.verdict.partial.message")}
				/>
			)}
			<InterruptedScanBanner scan={scan} />
			{isVerdictAboutMisfires && misfireCards}
			{flaggedTests.length > 0 && (
				<Section label={t("selfTests.section.attention")}>
					<TestRows tests={flaggedTests} getSubtitle={(test) => describeMonitor(test, hasMultipleEcus)} />
				</Section>
			)}
			{!isVerdictAboutMisfires && misfireCards}
			{systems.length > 0 && <SystemList evaluation={evaluation} />}
			{comparison !== null && <Footnote>{comparison}</Footnote>}
			<Footnote>{t("selfTests.footnote")}</Footnote>
		</>
	);
}
