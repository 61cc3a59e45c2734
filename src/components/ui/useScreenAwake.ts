import { useKeepAwake } from "expo-keep-awake";

/** Prevents the display from sleeping while the calling component is mounted. */
export function useScreenAwake(): void {
	// Releasing a wake lock that the system refused rejects, unless this option is set.
	useKeepAwake(undefined, { suppressDeactivateWarnings: true });
}
