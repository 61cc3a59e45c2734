import { useWindowDimensions } from "react-native";

const MIN_TWO_COLUMN_WIDTH = 350;

/** True when the screen is too narrow, at the user's text size, for two labelled controls side by side. */
export function useIsNarrowLayout(): boolean {
	const { width, fontScale } = useWindowDimensions();
	return width / fontScale < MIN_TWO_COLUMN_WIDTH;
}
