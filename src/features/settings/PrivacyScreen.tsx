import Bluetooth from "lucide-react-native/icons/bluetooth";
import EyeOff from "lucide-react-native/icons/eye-off";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import Share from "lucide-react-native/icons/share";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Smartphone from "lucide-react-native/icons/smartphone";
import Trash from "lucide-react-native/icons/trash";
import Wifi from "lucide-react-native/icons/wifi";
import type { ReactNode } from "react";
import { Card } from "@/components/ui/Card";
import { Icon, IconTile } from "@/components/ui/Icon";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { t } from "@/i18n";
import { DefinitionRow } from "./components/DefinitionRow";

const SECTIONS = [
	{ name: "data", topics: ["stored", "vin", "sharing", "deletion"] },
	{ name: "permissions", topics: ["bluetooth", "localNetwork", "location"] },
] as const;

const TOPIC_ICONS = {
	stored: Smartphone,
	vin: EyeOff,
	sharing: Share,
	deletion: Trash,
	bluetooth: Bluetooth,
	localNetwork: Wifi,
	location: MapPinOff,
};

export function PrivacyScreen(): ReactNode {
	return (
		<Screen title={t("settings.privacy.title")}>
			<Card isRaised>
				<IconTile icon={ShieldCheck} tone="primary" />
				<Text variant="heading">{t("settings.privacy.headline")}</Text>
				<Text color="textSecondary">{t("settings.privacy.summary")}</Text>
			</Card>
			{SECTIONS.map(({ name, topics }) => (
				<Section key={name} label={t(`settings.privacy.section.${name}`)}>
					<RowGroup>
						{topics.map((topic) => (
							<DefinitionRow key={topic} definition={t(`settings.privacy.topic.${topic}.text`)}>
								<Icon icon={TOPIC_ICONS[topic]} />
								<Text variant="row">{t(`settings.privacy.topic.${topic}.title`)}</Text>
							</DefinitionRow>
						))}
					</RowGroup>
				</Section>
			))}
		</Screen>
	);
}
