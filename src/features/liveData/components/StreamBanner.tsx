import CarFront from "lucide-react-native/icons/car-front";
import KeyRound from "lucide-react-native/icons/key-round";
import Unplug from "lucide-react-native/icons/unplug";
import type { ReactNode } from "react";
import { Banner } from "@/components/ui/Banner";
import { t } from "@/i18n";
import { MAX_RECONNECT_ATTEMPT_COUNT, type StreamStatus } from "@/stores/liveData/sensorStream";
import { useIsRecording } from "../hooks/useIsRecording";

interface StreamBannerProps {
	stream: StreamStatus;
	onRetry(): void;
	/** Connects again, and asks which vehicle this is if that is uncertain. */
	onRestart(): void;
}

export function StreamBanner({ stream, onRetry, onRestart }: StreamBannerProps): ReactNode {
	const isRecording = useIsRecording();
	if (stream.phase === "streaming") return null;
	if (stream.phase === "vehicleChanged") {
		return (
			<Banner
				tone="warning"
				icon={CarFront}
				title={t("liveData.stream.vehicleChanged.title")}
				message={t("liveData.stream.vehicleChanged.message")}
				action={{ label: t("liveData.stream.vehicleChanged.action"), onPress: onRestart }}
			/>
		);
	}

	const source = stream.failure === "vehicleNotResponding" ? "car" : "adapter";
	const message =
		stream.phase === "reconnecting"
			? t("liveData.stream.reconnecting", {
					attemptNumber: stream.attemptNumber,
					attemptCount: MAX_RECONNECT_ATTEMPT_COUNT,
				})
			: t(`connection.failure.${stream.failure}.message`);
	return (
		<Banner
			tone="warning"
			icon={source === "car" ? KeyRound : Unplug}
			title={t(`liveData.stream.lost.${source}`)}
			message={isRecording ? t("liveData.stream.whileRecording", { message }) : message}
			action={stream.phase === "disconnected" ? { label: t("liveData.stream.retry"), onPress: onRetry } : undefined}
		/>
	);
}
