import { useNavigation } from "@react-navigation/native";
import Activity from "lucide-react-native/icons/activity";
import type { ReactNode } from "react";
import { IconTile } from "@/components/ui/Icon";
import { ItemRow } from "@/components/ui/ItemRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { useCurrentDate } from "@/components/ui/useCurrentDate";
import { describeRecording } from "@/domain/recording/recordingText";
import { t } from "@/i18n";
import { formatRelativeDateTime } from "@/lib/dateFormat";
import { useStorageQuery } from "@/stores/hooks";
import { useIsRecording } from "../hooks/useIsRecording";

const MAX_ROW_COUNT = 3;

export function RecentRecordings({ vehicleId }: { vehicleId: string }): ReactNode {
	const navigation = useNavigation();
	const now = useCurrentDate();
	const isRecording = useIsRecording();
	const recordings = useStorageQuery((storage) => storage.recordings.list(vehicleId).slice(0, MAX_ROW_COUNT));
	// The replay screen would hide the fact that a recording is running.
	if (isRecording || recordings.length === 0) return null;

	return (
		<Section label={t("liveData.recentRecordings")}>
			<RowGroup>
				{recordings.map((recording) => (
					<ItemRow
						key={recording.id}
						leading={<IconTile icon={Activity} />}
						title={formatRelativeDateTime(recording.startedAt, now)}
						subtitle={describeRecording(recording)}
						onPress={() => navigation.navigate("Recording", { vehicleId, recordingId: recording.id })}
					/>
				))}
			</RowGroup>
		</Section>
	);
}
