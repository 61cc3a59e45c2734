import Scissors from "lucide-react-native/icons/scissors";
import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, useState } from "react";
import { Banner } from "@/components/ui/Banner";
import { ConfirmDialog } from "@/components/ui/Dialog";
import { RoundButton } from "@/components/ui/RoundButton";
import { Screen } from "@/components/ui/Screen";
import { getVehicleName } from "@/domain/vehicle/vehicle";
import { t } from "@/i18n";
import { formatDateTime } from "@/lib/dateFormat";
import { joinSummary } from "@/lib/text";
import type { StackScreenProps } from "@/navigation/routes";
import { useAppContext, useStorageQuery, useVehicle } from "@/stores/hooks";
import { deleteRecording } from "@/stores/liveData/savedRecordings";
import { ExportCsvButton } from "./components/ExportCsvButton";
import { Replay } from "./components/Replay";

export function RecordingScreen({ navigation, route }: StackScreenProps<"Recording">): ReactNode {
	const { vehicleId, recordingId } = route.params;
	const { storage } = useAppContext();
	const vehicle = useVehicle(vehicleId);
	const recording = useStorageQuery(({ recordings }) => recordings.findById(vehicleId, recordingId));
	const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
	if (!vehicle || !recording) return null;

	const vehicleName = getVehicleName(vehicle);
	return (
		<Screen
			overline={joinSummary([vehicleName, formatDateTime(recording.startedAt)])}
			title={t("recordings.title")}
			headerRight={
				<RoundButton icon={Trash} label={t("recordings.delete.action")} onPress={() => setIsConfirmingDeletion(true)} />
			}
			footer={<ExportCsvButton recording={recording} vehicle={vehicle} />}
		>
			{recording.status === "interrupted" && (
				<Banner
					tone="neutral"
					icon={Scissors}
					title={t("recordings.interrupted.title")}
					message={t("recordings.interrupted.message")}
				/>
			)}
			<Replay recording={recording} />
			{isConfirmingDeletion && (
				<ConfirmDialog
					icon={Trash}
					title={t("recordings.delete.title")}
					message={t("recordings.delete.message")}
					confirmLabel={t("common.delete")}
					onConfirm={() => {
						navigation.goBack();
						deleteRecording(storage, recording);
					}}
					onCancel={() => setIsConfirmingDeletion(false)}
				/>
			)}
		</Screen>
	);
}
