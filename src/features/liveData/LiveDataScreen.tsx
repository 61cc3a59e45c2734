import Gauge from "lucide-react-native/icons/gauge";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import type { ReactNode } from "react";
import { ConnectionProgress } from "@/components/adapter/ConnectionSteps";
import { SensorTileGrid } from "@/components/charts/SensorTileGrid";
import { ConnectionFailedScreen } from "@/components/scan/ConnectionFailedScreen";
import { ScanningVehicle } from "@/components/scan/ScanningVehicle";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconTile } from "@/components/ui/Icon";
import { RoundButton } from "@/components/ui/RoundButton";
import { Screen } from "@/components/ui/Screen";
import { Footnote } from "@/components/ui/Section";
import { useScreenAwake } from "@/components/ui/useScreenAwake";
import { CHARTED_SENSOR_COUNT } from "@/domain/liveData/sensorSelection";
import { getVehicleName } from "@/domain/vehicle/vehicle";
import { t } from "@/i18n";
import { joinSummary } from "@/lib/text";
import type { StackScreenProps } from "@/navigation/routes";
import { findSensor } from "@/obd/j1979/sensorTable";
import { useAppContext, useVehicle } from "@/stores/hooks";
import { ChartedSensorNotes } from "./components/ChartedSensorNotes";
import { LiveChart } from "./components/LiveChart";
import { LiveStatus } from "./components/LiveStatus";
import { LiveTileContent } from "./components/LiveTileContent";
import { RecentRecordings } from "./components/RecentRecordings";
import { RecorderControls } from "./components/RecorderControls";
import { RecordingGuard } from "./components/RecordingGuard";
import { StorageFullBanner } from "./components/StorageFullBanner";
import { StreamBanner } from "./components/StreamBanner";
import { useLiveData } from "./hooks/useLiveData";

export function LiveDataScreen({ navigation, route }: StackScreenProps<"LiveData">): ReactNode {
	const { vehicleId, code } = route.params;
	const { liveData } = useAppContext();
	const state = useLiveData(vehicleId, code);
	// While connecting, the user can identify the car as another vehicle.
	const vehicle = useVehicle(state.phase === "open" ? state.vehicleId : vehicleId);
	useScreenAwake();

	const restartLiveData = (): void => void liveData.openLiveData(vehicleId, code);
	const header = { title: t("liveData.title"), headerCenter: <LiveStatus /> };

	if (!vehicle) return null;
	if (state.phase === "connectionFailed") {
		return <ConnectionFailedScreen failure={state.failure} onRetry={restartLiveData} />;
	}
	if (state.phase !== "open") {
		return (
			<Screen
				{...header}
				footer={<Button variant="secondary" label={t("common.cancel")} onPress={navigation.goBack} />}
			>
				<ScanningVehicle paintColor={vehicle.paintColor} />
				<ConnectionProgress />
				<Footnote>{t("scan.connecting.hint")}</Footnote>
			</Screen>
		);
	}
	if (state.pids.length === 0) {
		return (
			<Screen {...header} footer={<Button label={t("common.done")} onPress={navigation.goBack} />}>
				<EmptyState
					illustration={<IconTile icon={Gauge} size="large" />}
					title={t("liveData.noSensors.title")}
					message={t("liveData.noSensors.message")}
				/>
			</Screen>
		);
	}

	const sensors = state.pids.flatMap((pid) => findSensor(pid) ?? []);
	const chartedSensors = sensors.slice(0, CHARTED_SENSOR_COUNT);
	return (
		<Screen
			{...header}
			overline={joinSummary([getVehicleName(vehicle), state.code && t("liveData.codeOverline", { code: state.code })])}
			headerRight={
				<RoundButton
					icon={SlidersHorizontal}
					label={t("liveData.picker.open")}
					onPress={() => navigation.navigate("SensorPicker", { vehicleId: state.vehicleId })}
				/>
			}
			footer={<RecorderControls {...state} />}
		>
			<StreamBanner stream={state.stream} onRetry={liveData.retryStream} onRestart={restartLiveData} />
			<StorageFullBanner />
			<LiveChart sensors={chartedSensors} />
			<SensorTileGrid
				tiles={sensors.slice(CHARTED_SENSOR_COUNT)}
				renderContent={(sensor) => <LiveTileContent sensor={sensor} />}
				onPressTile={liveData.chartSensor}
			/>
			<Footnote>{t("liveData.hint")}</Footnote>
			<ChartedSensorNotes sensors={chartedSensors} />
			<RecentRecordings vehicleId={state.vehicleId} />
			<RecordingGuard />
		</Screen>
	);
}
