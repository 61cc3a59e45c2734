import { useNavigation } from "@react-navigation/native";
import SearchX from "lucide-react-native/icons/search-x";
import { type ReactNode, useDeferredValue, useState } from "react";
import { UrgencyBadge } from "@/components/codes/UrgencyBadge";
import { Chip, ChipScroller } from "@/components/ui/Chip";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconTile } from "@/components/ui/Icon";
import { ItemRow } from "@/components/ui/ItemRow";
import { ListScreen } from "@/components/ui/ListScreen";
import { RowGroupItem } from "@/components/ui/RowGroup";
import { SearchInput } from "@/components/ui/SearchInput";
import { Section, SectionLabel } from "@/components/ui/Section";
import { MAX_RESULT_COUNT } from "@/domain/catalog/search";
import { listCommonCodes, lookUpCodes } from "@/domain/codes/lookup";
import { getVehicleName } from "@/domain/vehicle/vehicle";
import { t } from "@/i18n";
import { joinSummary } from "@/lib/text";
import { useAppContext, useVehicle, useVehicles } from "@/stores/hooks";

function describeResultCount(count: number): string {
	return count === MAX_RESULT_COUNT ? t("lookup.bestResults", { count }) : t("lookup.resultCount", { count });
}

export function LookupScreen(): ReactNode {
	const navigation = useNavigation();
	const { catalog } = useAppContext();
	const vehicles = useVehicles();
	const [selectedVehicleId, setSelectedVehicleId] = useState<string>();
	const vehicle = useVehicle(selectedVehicleId);
	const [typedQuery, setTypedQuery] = useState("");
	const query = useDeferredValue(typedQuery.trim());
	const results = query === "" ? listCommonCodes(catalog, vehicle ?? {}) : lookUpCodes(query, catalog, vehicle ?? {});

	return (
		<ListScreen
			title={t("lookup.title")}
			list={{
				data: results,
				keyExtractor: ({ code }) => code,
				renderItem: ({ item: { code, title, urgency, definingMake }, index }) => (
					<RowGroupItem isFirst={index === 0} isLast={index === results.length - 1}>
						<ItemRow
							overline={joinSummary([code, definingMake])}
							title={title}
							trailing={<UrgencyBadge urgency={urgency} />}
							onPress={() => navigation.navigate("CatalogEntry", { code, vehicleId: vehicle?.id })}
						/>
					</RowGroupItem>
				),
				ListEmptyComponent: (
					<EmptyState
						illustration={<IconTile icon={SearchX} size="large" />}
						title={t("lookup.noResults.title")}
						message={t("lookup.noResults.message")}
					/>
				),
			}}
		>
			<SearchInput label={t("lookup.search")} query={typedQuery} onChangeQuery={setTypedQuery} />
			{vehicles.length > 0 && (
				<ChipScroller>
					<Chip label={t("lookup.anyVehicle")} isSelected={!vehicle} onPress={() => setSelectedVehicleId(undefined)} />
					{vehicles.map((option) => (
						<Chip
							key={option.id}
							label={getVehicleName(option)}
							isSelected={option === vehicle}
							onPress={() => setSelectedVehicleId(option.id)}
						/>
					))}
				</ChipScroller>
			)}
			{query === "" && (
				<Section label={t("lookup.suggestionsLabel")}>
					<ChipScroller>
						{t("lookup.suggestions", { returnObjects: true }).map((suggestion) => (
							<Chip key={suggestion} label={suggestion} onPress={() => setTypedQuery(suggestion)} />
						))}
					</ChipScroller>
				</Section>
			)}
			{results.length > 0 && (
				<SectionLabel>{query === "" ? t("lookup.commonCodes") : describeResultCount(results.length)}</SectionLabel>
			)}
		</ListScreen>
	);
}
