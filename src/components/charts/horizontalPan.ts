import { Gesture, type PanGesture } from "react-native-gesture-handler";

const DRAG_THRESHOLD = 8;

/** Fails on a vertical drag, which leaves it to the screen's scroll view. Callbacks run on the JavaScript thread. */
export function createHorizontalPan(): PanGesture {
	return Gesture.Pan()
		.runOnJS(true)
		.activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
		.failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD]);
}
