import Info from "lucide-react-native/icons/info";
import ListChecks from "lucide-react-native/icons/list-checks";
import type { ReactNode } from "react";
import { UrgencyBadge } from "@/components/codes/UrgencyBadge";
import { URGENCY_APPEARANCE } from "@/components/codes/urgencyAppearance";
import { Banner } from "@/components/ui/Banner";
import { Icon } from "@/components/ui/Icon";
import { ItemRow } from "@/components/ui/ItemRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { CODE_KINDS } from "@/domain/codes/codeScan";
import type { Urgency } from "@/domain/codes/urgency";
import { t } from "@/i18n";
import type { StackScreenProps } from "@/navigation/routes";
import { DefinitionRow } from "./components/DefinitionRow";
import { QuestionRow } from "./components/QuestionRow";

const URGENCIES: Urgency[] = ["fixNow", "fixSoon", "monitor", "unrated"];

export function HelpScreen({ navigation }: StackScreenProps<"Help">): ReactNode {
	return (
		<Screen title={t("settings.help.title")}>
			<Banner
				{...URGENCY_APPEARANCE.fixNow}
				title={t("settings.help.stop.title")}
				message={t("settings.help.stop.message")}
			/>
			<Section label={t("settings.help.ratings")}>
				<RowGroup>
					{URGENCIES.map((urgency) => (
						<DefinitionRow key={urgency} definition={t(`urgency.advice.${urgency}`)}>
							<UrgencyBadge urgency={urgency} />
						</DefinitionRow>
					))}
				</RowGroup>
			</Section>
			<Banner
				tone="neutral"
				icon={Info}
				title={t("settings.help.guidance.title")}
				message={t("settings.help.guidance.text")}
			/>
			<Section label={t("settings.help.kinds")}>
				<RowGroup>
					{CODE_KINDS.map((kind) => (
						<DefinitionRow key={kind} definition={t(`settings.help.kind.${kind}`)}>
							<Text variant="row">{t(`codes.kind.${kind}`)}</Text>
						</DefinitionRow>
					))}
				</RowGroup>
			</Section>
			<Section label={t("settings.help.questionsLabel")}>
				<RowGroup>
					{t("settings.help.questions", { returnObjects: true }).map(({ question, answer }) => (
						<QuestionRow key={question} question={question} answer={answer} />
					))}
				</RowGroup>
			</Section>
			<RowGroup>
				<ItemRow
					leading={<Icon icon={ListChecks} />}
					title={t("adapter.setupGuideLink")}
					onPress={() => navigation.navigate("SetupGuide")}
				/>
			</RowGroup>
		</Screen>
	);
}
