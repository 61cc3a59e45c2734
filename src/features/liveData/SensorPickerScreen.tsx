import Search from "lucide-react-native/icons/search";
import { type ReactNode, useState } from "react";
import { useStore } from "zustand";
import { Button } from "@/components/ui/Button";
import { Chip, ChipScroller } from "@/components/ui/Chip";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconTile } from "@/components/ui/Icon";
import { ListScreen } from "@/components/ui/ListScreen";
import { RowGroupItem } from "@/components/ui/RowGroup";
import { SearchInput } from "@/components/ui/SearchInput";
import { showToast } from "@/components/ui/ToastHost";
import { listSupportedPresets } from "@/domain/liveData/sensorPresets";
import { MAX_SELECTED_SENSOR_COUNT } from "@/domain/liveData/sensorSelection";
import { matchesSensorQuery } from "@/domain/liveData/sensorText";
import { t } from "@/i18n";
import type { StackScreenProps } from "@/navigation/routes";
import { getSupportedSensors } from "@/obd/j1979/supportedPids";
import { useAppContext } from "@/stores/hooks";
import { LiveStatus } from "./components/LiveStatus";
import { SensorOption } from "./components/SensorOption";

/** Edits the selection of the Live Data screen below it. Each change applies at once. */
export function SensorPickerScreen({ navigation }: StackScreenProps<"SensorPicker">): ReactNode {
	const { liveData } = useAppContext();
	const state = useStore(liveData);
	const [query, setQuery] = useState("");
	if (state.phase !== "open") return null;

	const selectedPids = state.pids;
	const supportedPids = getSupportedSensors(state.profile).map(({ pid }) => pid);
	const matchingPids = supportedPids.filter((pid) => matchesSensorQuery(pid, query));

	function toggleSensor(pid: string): void {
		const pids = selectedPids.includes(pid) ? selectedPids.filter((other) => other !== pid) : [...selectedPids, pid];
		if (pids.length > 0 && pids.length <= MAX_SELECTED_SENSOR_COUNT) liveData.selectSensors(pids);
		else showToast("error", t("liveData.picker.limit", { maxCount: MAX_SELECTED_SENSOR_COUNT }));
	}

	return (
		<ListScreen
			overline={t("liveData.picker.selectedCount", {
				selectedCount: selectedPids.length,
				supportedCount: supportedPids.length,
			})}
			title={t("liveData.picker.title")}
			subtitle={t("liveData.picker.subtitle")}
			headerCenter={<LiveStatus />}
			footer={<Button label={t("common.done")} onPress={navigation.goBack} />}
			list={{
				data: matchingPids,
				keyExtractor: (pid) => pid,
				renderItem: ({ item: pid, index }) => (
					<RowGroupItem isFirst={index === 0} isLast={index === matchingPids.length - 1}>
						<SensorOption pid={pid} isSelected={selectedPids.includes(pid)} onToggle={() => toggleSensor(pid)} />
					</RowGroupItem>
				),
				ListEmptyComponent: (
					<EmptyState
						illustration={<IconTile icon={Search} size="large" />}
						title={t("liveData.picker.noMatches.title")}
						message={t("liveData.picker.noMatches.message")}
					/>
				),
			}}
		>
			<SearchInput label={t("liveData.picker.search")} query={query} onChangeQuery={setQuery} />
			<ChipScroller>
				{listSupportedPresets(supportedPids).map(({ name, pids }) => (
					<Chip
						key={name}
						label={t(`liveData.picker.preset.${name}`)}
						isSelected={pids.length === selectedPids.length && pids.every((pid) => selectedPids.includes(pid))}
						onPress={() => liveData.selectSensors(pids)}
					/>
				))}
			</ChipScroller>
		</ListScreen>
	);
}
