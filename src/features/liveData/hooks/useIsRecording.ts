import { useStore } from "zustand";
import { useAppContext } from "@/stores/hooks";

export function useIsRecording(): boolean {
	return useStore(useAppContext().liveData.recorder, ({ phase }) => phase === "recording");
}
