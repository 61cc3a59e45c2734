import Ban from "lucide-react-native/icons/ban";
import type { ReactNode } from "react";
import { Badge } from "@/components/ui/Badge";
import { Icon } from "@/components/ui/Icon";
import { ItemRow } from "@/components/ui/ItemRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Footnote, Section } from "@/components/ui/Section";
import {
	type CompatibleAdapter,
	getRecommendationStatus,
	INCOMPATIBLE_ADAPTERS,
	RECOMMENDED_ADAPTERS,
	REPORTED_ADAPTERS,
	type RecommendedAdapter,
} from "@/domain/adapter/compatibility";
import { t } from "@/i18n";
import { joinSummary } from "@/lib/text";

function describeAdapter({ transport, advertisedName, needsBleModeSwitch }: CompatibleAdapter): string {
	return joinSummary([
		t(`connection.transport.${transport}`),
		advertisedName && t("adapter.compatibility.advertisedName", { name: advertisedName }),
		needsBleModeSwitch && t("adapter.compatibility.needsBleModeSwitch"),
	]);
}

export function CompatibilityList(): ReactNode {
	return (
		<>
			<Footnote>{t("adapter.compatibility.intro")}</Footnote>
			<Section label={t("adapter.compatibility.recommendedLabel")}>
				<RowGroup>
					{RECOMMENDED_ADAPTERS.map((adapter) => (
						<RecommendedAdapterRow key={adapter.name} adapter={adapter} />
					))}
				</RowGroup>
			</Section>
			<Section label={t("adapter.compatibility.reportedLabel")}>
				<RowGroup>
					{REPORTED_ADAPTERS.map((adapter) => (
						<ItemRow key={adapter.name} title={adapter.name} subtitle={describeAdapter(adapter)} />
					))}
				</RowGroup>
			</Section>
			<Section label={t("adapter.compatibility.incompatibleLabel")}>
				<RowGroup>
					{INCOMPATIBLE_ADAPTERS.map(({ name, reason }) => (
						<ItemRow
							key={name}
							leading={<Icon icon={Ban} color="textTertiary" />}
							title={name}
							subtitle={t(`adapter.compatibility.reason.${reason}`)}
						/>
					))}
				</RowGroup>
				<Footnote>{t("adapter.compatibility.clones")}</Footnote>
			</Section>
		</>
	);
}

function RecommendedAdapterRow({ adapter }: { adapter: RecommendedAdapter }): ReactNode {
	const status = getRecommendationStatus(adapter);
	const limitations = adapter.missingProtocols.map((protocol) =>
		t(`adapter.compatibility.missingProtocol.${protocol}`),
	);
	return (
		<ItemRow
			title={adapter.name}
			subtitle={joinSummary([describeAdapter(adapter), ...limitations])}
			trailing={
				<Badge tone={status === "tested" ? "success" : "primary"} label={t(`adapter.compatibility.status.${status}`)} />
			}
		/>
	);
}
