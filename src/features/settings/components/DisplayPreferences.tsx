import Ruler from "lucide-react-native/icons/ruler";
import SunMoon from "lucide-react-native/icons/sun-moon";
import Thermometer from "lucide-react-native/icons/thermometer";
import Vibrate from "lucide-react-native/icons/vibrate";
import type { ReactNode } from "react";
import { Icon } from "@/components/ui/Icon";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { settingsSchema } from "@/domain/settings/settings";
import { getUnitSymbol } from "@/domain/units/quantity";
import { t } from "@/i18n";
import { useAppContext, useSettings } from "@/stores/hooks";
import { ChoiceRow } from "./ChoiceRow";

const DISTANCE_UNITS = settingsSchema.shape.distanceUnit.options;
const TEMPERATURE_UNITS = settingsSchema.shape.temperatureUnit.options;
const THEME_NAMES = settingsSchema.shape.theme.options;

export function DisplayPreferences(): ReactNode {
	const { updateSettings } = useAppContext().settingsStore;
	const settings = useSettings();
	return (
		<>
			<Section label={t("settings.section.units")}>
				<RowGroup>
					<ChoiceRow
						icon={Ruler}
						label={t("settings.distance")}
						options={DISTANCE_UNITS.map((value) => ({ value, label: getUnitSymbol(value) }))}
						value={settings.distanceUnit}
						onChange={(distanceUnit) => updateSettings({ distanceUnit })}
					/>
					<ChoiceRow
						icon={Thermometer}
						label={t("settings.temperature")}
						options={TEMPERATURE_UNITS.map((value) => ({ value, label: getUnitSymbol(value) }))}
						value={settings.temperatureUnit}
						onChange={(temperatureUnit) => updateSettings({ temperatureUnit })}
					/>
				</RowGroup>
			</Section>
			<Section label={t("settings.section.appearance")}>
				<RowGroup>
					<ChoiceRow
						icon={SunMoon}
						label={t("settings.theme.label")}
						options={THEME_NAMES.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
						value={settings.theme}
						onChange={(theme) => updateSettings({ theme })}
					/>
					<SwitchRow
						leading={<Icon icon={Vibrate} />}
						title={t("settings.haptics.title")}
						subtitle={t("settings.haptics.subtitle")}
						isOn={settings.isHapticsEnabled}
						onChange={(isHapticsEnabled) => updateSettings({ isHapticsEnabled })}
					/>
				</RowGroup>
			</Section>
		</>
	);
}
