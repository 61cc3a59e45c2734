import { useNavigation } from "@react-navigation/native";
import CircleDot from "lucide-react-native/icons/circle-dot";
import Flag from "lucide-react-native/icons/flag";
import Play from "lucide-react-native/icons/play";
import Square from "lucide-react-native/icons/square";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { Button, ButtonGroup } from "@/components/ui/Button";
import { showToast } from "@/components/ui/ToastHost";
import { t } from "@/i18n";
import { useAppContext } from "@/stores/hooks";
import type { OpenLiveData } from "@/stores/liveData/liveData";

export function RecorderControls({ vehicleId, pids, stream }: OpenLiveData): ReactNode {
	const { recorder } = useAppContext().liveData;
	const navigation = useNavigation();
	const { phase, recording } = useStore(recorder);

	function addMarker(): void {
		recorder.addMarker();
		const state = recorder.getState();
		if (state.phase !== "recording") return;
		showToast("success", t("liveData.recorder.marked", { number: state.recording.markerTimesMs.length }));
	}

	function stopRecording(): void {
		recorder.stopRecording();
		if (recorder.getState().phase === "saved") showToast("success", t("liveData.recorder.saved"));
	}

	if (phase === "recording") {
		return (
			<ButtonGroup>
				<Button variant="secondary" icon={Flag} label={t("liveData.recorder.mark")} onPress={addMarker} />
				<Button icon={Square} label={t("liveData.recorder.stop")} onPress={stopRecording} />
			</ButtonGroup>
		);
	}
	return (
		<ButtonGroup>
			{recording && (
				<Button
					variant="secondary"
					icon={Play}
					label={t("liveData.recorder.open")}
					onPress={() => navigation.navigate("Recording", { vehicleId, recordingId: recording.id })}
				/>
			)}
			<Button
				icon={CircleDot}
				label={t("liveData.recorder.start")}
				isDisabled={stream.phase !== "streaming"}
				onPress={() => recorder.startRecording(vehicleId, pids)}
			/>
		</ButtonGroup>
	);
}
