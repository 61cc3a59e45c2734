import CarFront from "lucide-react-native/icons/car-front";
import KeyRound from "lucide-react-native/icons/key-round";
import Unplug from "lucide-react-native/icons/unplug";
import type { ReactNode } from "react";
import { Banner } from "@/components/ui/Banner";
import { t } from "@/i18n";
import { MAX_RECONNECT_ATTEMPT_COUNT, type StreamStatus } from "@/stores/liveData/sensorStream";
import { useIsRecording } from "../hooks/useLiveData";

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
				title={t("liveData.link.vehicleChanged.title")}
				message={t("liveData.link.vehicleChanged.message")}
				action={{ label: t("liveData.link.vehicleChanged.action"), onPress: onRestart }}
			/>
		);
	}

	const source = stream.failure === "vehicleNotResponding" ? "car" : "adapter";
	const message =
		stream.phase === "reconnecting"
			? t("liveData.link.reconnecting", {
					attemptNumber: stream.attemptNumber,
					attemptCount: MAX_RECONNECT_ATTEMPT_COUNT,
				})
			: t(`connection.failure.${stream.failure}.message`);
	return (
		<Banner
			tone="warning"
			icon={source === "car" ? KeyRound : Unplug}
			title={t(`liveData.link.lost.${source}`)}
			message={isRecording ? t("liveData.link.whileRecording", { message }) : message}
			action={stream.phase === "disconnected" ? { label: t("liveData.link.retry"), onPress: onRetry } : undefined}
		/>
	);
}
