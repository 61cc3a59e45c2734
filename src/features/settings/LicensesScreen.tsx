import { type ReactNode, useState } from "react";
import { ItemRow } from "@/components/ui/ItemRow";
import { RawText } from "@/components/ui/RawText";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { Sheet } from "@/components/ui/Sheet";
import { t } from "@/i18n";
import { LICENSE_LIST, type License } from "./licenseList";

const SECTION_NAMES = ["fonts", "packages"] as const;

export function LicensesScreen(): ReactNode {
	const [selectedLicense, setSelectedLicense] = useState<License | null>(null);
	return (
		<Screen title={t("settings.licenses.title")} subtitle={t("settings.licenses.subtitle")}>
			{SECTION_NAMES.map((sectionName) => (
				<Section key={sectionName} label={t(`settings.licenses.${sectionName}`)}>
					<RowGroup>
						{LICENSE_LIST[sectionName].map((license) => (
							<ItemRow
								key={license.name}
								title={license.name}
								subtitle={license.spdxId}
								onPress={() => setSelectedLicense(license)}
							/>
						))}
					</RowGroup>
				</Section>
			))}
			{selectedLicense && (
				<Sheet isFullHeight title={selectedLicense.name} onClose={() => setSelectedLicense(null)}>
					<RawText>{selectedLicense.text}</RawText>
				</Sheet>
			)}
		</Screen>
	);
}
