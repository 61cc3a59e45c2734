import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { AppState } from "react-native";
import { useStore } from "zustand";
import { useAppContext } from "@/stores/hooks";
import type { LiveDataState } from "@/stores/liveData/liveData";
import { useIsRecording } from "./useIsRecording";

/** Connects while the calling screen is open. It polls in the foreground, while samples are shown or recorded. */
export function useLiveData(vehicleId: string, code: string | undefined): LiveDataState {
	const { liveData } = useAppContext();
	const navigation = useNavigation();
	const state = useStore(liveData);
	const isFocused = useIsFocused();
	const isRecording = useIsRecording();
	const needsSamples = isFocused || isRecording;

	useEffect(() => {
		liveData.setPaused(!needsSamples || AppState.currentState === "background");
		// The listener calls the store directly, because the system may suspend the app before React renders again.
		const subscription = AppState.addEventListener("change", (status) =>
			liveData.setPaused(!needsSamples || status === "background"),
		);
		return () => subscription.remove();
	}, [liveData, needsSamples]);

	useEffect(() => {
		void liveData.openLiveData(vehicleId, code);
		return liveData.closeLiveData;
	}, [liveData, vehicleId, code]);

	useEffect(() => {
		if (state.phase === "cancelled") navigation.goBack();
	}, [navigation, state.phase]);

	return state;
}
