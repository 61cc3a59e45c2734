import { useEffect, useState } from "react";
import type { Recording } from "@/domain/recording/recording";
import { useAppContext } from "@/stores/hooks";
import { loadRecordedSensors, type RecordedSensor } from "@/stores/liveData/savedRecordings";

type LoadState = { status: "loading"; progress: number } | { status: "loaded"; sensors: RecordedSensor[] };

export function useRecordedSensors(recording: Recording): LoadState {
	const { storage } = useAppContext();
	const [state, setState] = useState<LoadState>({ status: "loading", progress: 0 });

	useEffect(() => {
		const controller = new AbortController();
		const { signal } = controller;
		const onProgress = (progress: number): void => setState({ status: "loading", progress });
		void loadRecordedSensors(storage, recording, { signal, onProgress })
			.catch(() => [])
			.then((sensors) => {
				if (!signal.aborted) setState({ status: "loaded", sensors });
			});
		return () => controller.abort();
	}, [storage, recording]);

	return state;
}
