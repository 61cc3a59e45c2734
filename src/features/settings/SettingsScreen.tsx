import { useNavigation } from "@react-navigation/native";
import type { LucideIcon } from "lucide-react-native";
import Archive from "lucide-react-native/icons/archive";
import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark";
import MonitorSmartphone from "lucide-react-native/icons/monitor-smartphone";
import Scale from "lucide-react-native/icons/scale";
import ScrollText from "lucide-react-native/icons/scroll-text";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Terminal from "lucide-react-native/icons/terminal";
import type { ReactNode } from "react";
import { Icon } from "@/components/ui/Icon";
import { ItemRow } from "@/components/ui/ItemRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { t } from "@/i18n";
import { useAppContext, useSettings } from "@/stores/hooks";
import { AppFooter } from "./components/AppFooter";
import { ClearAllDataButton } from "./components/ClearAllDataButton";
import { DisplayPreferences } from "./components/DisplayPreferences";

export function SettingsScreen(): ReactNode {
	const { updateSettings } = useAppContext().settingsStore;
	const settings = useSettings();
	return (
		<Screen title={t("settings.title")}>
			<DisplayPreferences />
			<Section label={t("settings.section.car")}>
				<RowGroup>
					<LinkRow icon={MonitorSmartphone} title={t("settings.carDisplay")} route="CarDisplay" />
					<SwitchRow
						leading={<Icon icon={ScrollText} />}
						title={t("settings.log.title")}
						subtitle={t("settings.log.subtitle")}
						isOn={settings.isLogEnabled}
						onChange={(isLogEnabled) => updateSettings({ isLogEnabled })}
					/>
					<LinkRow icon={Terminal} title={t("adapterLog.title")} route="AdapterLog" />
				</RowGroup>
			</Section>
			<Section label={t("settings.section.data")}>
				<RowGroup>
					<LinkRow icon={Archive} title={t("settings.backup")} route="Backup" />
					<LinkRow icon={ShieldCheck} title={t("settings.privacy.title")} route="Privacy" />
				</RowGroup>
			</Section>
			<Section label={t("settings.section.about")}>
				<RowGroup>
					<LinkRow icon={CircleQuestionMark} title={t("settings.help.title")} route="Help" />
					<LinkRow icon={Scale} title={t("settings.licenses.link")} route="Licenses" />
				</RowGroup>
			</Section>
			<ClearAllDataButton />
			<AppFooter />
		</Screen>
	);
}

interface LinkRowProps {
	icon: LucideIcon;
	title: string;
	route: "CarDisplay" | "AdapterLog" | "Backup" | "Privacy" | "Help" | "Licenses";
}

function LinkRow({ icon, title, route }: LinkRowProps): ReactNode {
	const navigation = useNavigation();
	return <ItemRow leading={<Icon icon={icon} />} title={title} onPress={() => navigation.navigate(route)} />;
}
