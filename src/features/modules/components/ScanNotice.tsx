import { useNavigation } from "@react-navigation/native";
import Search from "lucide-react-native/icons/search";
import type { ReactNode } from "react";
import { InterruptedScanBanner } from "@/components/scan/InterruptedScanBanner";
import { Banner } from "@/components/ui/Banner";
import { isSearchAdvised } from "@/domain/modules/moduleEntries";
import type { ModuleScan } from "@/domain/modules/moduleScan";
import { t } from "@/i18n";
import { STOP_APPEARANCE } from "./stopAppearance";

/** Says why the results are partial. Renders nothing for a scan that did all it could. */
export function ScanNotice({ scan, onSearch }: { scan: ModuleScan; onSearch(): void }): ReactNode {
	const navigation = useNavigation();
	const { stopReason, search } = scan.reading;

	if (scan.status !== "complete") return <InterruptedScanBanner scan={scan} />;
	if (stopReason) {
		const adapterAction = { label: t("modules.seeAdapters"), onPress: () => navigation.navigate("SetupGuide") };
		return (
			<Banner
				{...STOP_APPEARANCE[stopReason]}
				title={t(`modules.stop.${stopReason}.title`)}
				message={t(`modules.stop.${stopReason}.message`)}
				action={stopReason === "adapterUnsupported" ? adapterAction : undefined}
			/>
		);
	}
	if (search.state === "partial") {
		return (
			<Banner
				tone="neutral"
				icon={Search}
				title={t("modules.search.unfinishedTitle")}
				message={t("modules.search.partial")}
			/>
		);
	}
	if (!isSearchAdvised(scan.reading)) return null;
	return (
		<Banner
			tone="neutral"
			icon={Search}
			title={t("modules.search.offerTitle")}
			message={t("modules.search.offerMessage")}
			action={{ label: t("modules.search.start"), onPress: onSearch }}
		/>
	);
}
