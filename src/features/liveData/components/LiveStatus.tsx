import { type ReactNode, useEffect, useState } from "react";
import { useStore } from "zustand";
import { AdapterStatus } from "@/components/adapter/AdapterStatus";
import { useBatteryVoltagePolling } from "@/components/adapter/useBatteryVoltagePolling";
import { StatusPill } from "@/components/ui/StatusPill";
import { formatElapsedTime } from "@/domain/recording/recordingText";
import { t } from "@/i18n";
import { useAppContext } from "@/stores/hooks";

/** Shorter than a second, so that timer drift never skips one. */
const CLOCK_INTERVAL_MS = 250;

/** The running recording's clock, or else the adapter's state. */
export function LiveStatus(): ReactNode {
	const { phase, recording } = useStore(useAppContext().liveData.recorder);
	useBatteryVoltagePolling();
	return phase === "recording" ? <RecordingClock startedAt={recording.startedAt} /> : <AdapterStatus />;
}

function formatTimeSince(timestamp: string): string {
	return formatElapsedTime(Math.max(0, Date.now() - Date.parse(timestamp)));
}

function RecordingClock({ startedAt }: { startedAt: string }): ReactNode {
	const [elapsedTime, setElapsedTime] = useState(() => formatTimeSince(startedAt));

	useEffect(() => {
		const timer = setInterval(() => setElapsedTime(formatTimeSince(startedAt)), CLOCK_INTERVAL_MS);
		return () => clearInterval(timer);
	}, [startedAt]);

	return <StatusPill dotColor="danger" label={t("liveData.recorder.status")} value={elapsedTime} />;
}
