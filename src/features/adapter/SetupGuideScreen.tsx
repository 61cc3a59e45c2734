import { type ReactNode, useState } from "react";
import { Card } from "@/components/ui/Card";
import { ItemRow, RowNumber } from "@/components/ui/ItemRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { Footnote, Section } from "@/components/ui/Section";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Text } from "@/components/ui/Text";
import { CONNECTION_STEPS } from "@/domain/adapter/connectionFailure";
import { t } from "@/i18n";
import { CompatibilityList } from "./components/CompatibilityList";
import { PortIllustration } from "./components/PortIllustration";

const TOPICS = ["setup", "adapters", "problems"] as const;

export function SetupGuideScreen(): ReactNode {
	const [topic, setTopic] = useState<(typeof TOPICS)[number]>("setup");
	return (
		<Screen title={t("adapter.guide.title")}>
			<SegmentedControl
				label={t("adapter.guide.topics.label")}
				options={TOPICS.map((value) => ({ value, label: t(`adapter.guide.topics.${value}`) }))}
				value={topic}
				onChange={setTopic}
			/>
			{topic === "setup" && <SetupSteps />}
			{topic === "adapters" && <CompatibilityList />}
			{topic === "problems" && <CommonProblems />}
		</Screen>
	);
}

function SetupSteps(): ReactNode {
	return (
		<>
			<Card isRaised>
				<PortIllustration />
				<Text variant="label" color="textTertiary" align="center">
					{t("adapter.guide.portCaption")}
				</Text>
			</Card>
			<RowGroup>
				{t("adapter.guide.steps", { returnObjects: true }).map(({ title, text }, index) => (
					<ItemRow key={title} leading={<RowNumber index={index} />} title={title} subtitle={text} />
				))}
			</RowGroup>
			<Footnote>{t("adapter.guide.unplugHint")}</Footnote>
		</>
	);
}

function CommonProblems(): ReactNode {
	return CONNECTION_STEPS.map((step) => (
		<Section key={step} label={t(`connection.step.${step}`)}>
			<RowGroup>
				{t(`adapter.guide.problems.${step}`, { returnObjects: true }).map(({ title, text }) => (
					<ItemRow key={title} title={title} subtitle={text} />
				))}
			</RowGroup>
		</Section>
	));
}
