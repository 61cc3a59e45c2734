import HistoryIcon from "lucide-react-native/icons/history";
import ScanLine from "lucide-react-native/icons/scan-line";
import { type ReactNode, useState } from "react";
import { CurrentFixCheckCard } from "@/components/fixCheck/CurrentFixCheckCard";
import { MechanicReportButton } from "@/components/sharing/MechanicReportButton";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconTile } from "@/components/ui/Icon";
import { ListScreen } from "@/components/ui/ListScreen";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { StorageBanners } from "@/components/vehicle/StorageBanners";
import { type HistoryEntry, listHistoryEntries } from "@/domain/history/historyEntry";
import { filterHistoryEntries, HISTORY_FILTERS, type HistoryFilter, isInSameMonth } from "@/domain/history/historyList";
import { getVehicleName } from "@/domain/vehicle/vehicle";
import { t } from "@/i18n";
import type { StackScreenProps } from "@/navigation/routes";
import { useVehicle } from "@/stores/hooks";
import { useHistoryRecords } from "@/stores/results/historyRecords";
import { EntryMenu } from "./components/EntryMenu";
import { EntryRow } from "./components/EntryRow";

export function HistoryScreen({ navigation, route }: StackScreenProps<"History">): ReactNode {
	const { vehicleId } = route.params;
	const vehicle = useVehicle(vehicleId);
	const records = useHistoryRecords(vehicleId);
	const [filter, setFilter] = useState<HistoryFilter>("all");
	const [menuEntry, setMenuEntry] = useState<HistoryEntry | null>(null);
	if (!vehicle) return null;

	const allEntries = listHistoryEntries(records);
	const entries = filterHistoryEntries(allEntries, filter);
	const scanButton = (
		<Button
			icon={ScanLine}
			label={t("dashboard.scanNow")}
			onPress={() => navigation.navigate("Scan", { vehicleId, type: "codes" })}
		/>
	);

	return (
		<ListScreen
			overline={getVehicleName(vehicle)}
			title={t("history.title")}
			headerRight={records.codeScans.length > 0 && <MechanicReportButton vehicleId={vehicleId} />}
			footer={allEntries.length === 0 && scanButton}
			list={{
				data: entries,
				keyExtractor: ({ record }) => record.id,
				renderItem: ({ item: entry, index }) => (
					<EntryRow
						entry={entry}
						vehicle={vehicle}
						isFirstOfMonth={!isInSameMonth(entry, entries[index - 1])}
						isLastOfMonth={!isInSameMonth(entry, entries[index + 1])}
						onOpenMenu={() => setMenuEntry(entry)}
					/>
				),
				ListEmptyComponent: (
					<EmptyState
						illustration={<IconTile icon={HistoryIcon} size="large" />}
						title={t("history.empty.title")}
						message={t(`history.empty.${filter}`)}
					/>
				),
			}}
		>
			<StorageBanners />
			<CurrentFixCheckCard vehicle={vehicle} />
			{allEntries.length > 0 && (
				<SegmentedControl
					label={t("history.filter.label")}
					options={HISTORY_FILTERS.map((value) => ({ value, label: t(`history.filter.${value}`) }))}
					value={filter}
					onChange={setFilter}
				/>
			)}
			{menuEntry && <EntryMenu entry={menuEntry} vehicle={vehicle} onClose={() => setMenuEntry(null)} />}
		</ListScreen>
	);
}
