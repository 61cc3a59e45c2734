import { useState } from "react";
import { type ComposedGesture, Gesture } from "react-native-gesture-handler";
import { createHorizontalPan } from "@/components/charts/horizontalPan";
import {
	clampRange,
	getSpanMs,
	getTimeAtFraction,
	panRange,
	type TimeRange,
	zoomRange,
} from "@/domain/liveData/timeRange";

const LONG_PRESS_MS = 250;
const MAX_TAP_DISTANCE = 10;
/** The widest range around a selected marker. */
const MARKER_SPAN_MS = 30_000;

/** The part of a recording that is shown, and the time whose values are read out. */
export interface Viewport {
	range: TimeRange;
	durationMs: number;
	cursorMs: number;
	panBy(fraction: number): void;
	zoomAtCursor(scale: number): void;
	showTime(timeMs: number): void;
	createGesture(plotWidth: number): ComposedGesture;
}

export function useViewport(durationMs: number): Viewport {
	const [range, setRange] = useState<TimeRange>({ startMs: 0, endMs: durationMs });
	// The cursor keeps its position on the screen, so panning moves the recording under it.
	const [cursorFraction, setCursorFraction] = useState(0.5);

	function panBy(fraction: number): void {
		setRange((previous) => panRange(previous, fraction, durationMs));
	}

	function zoomAt(scale: number, anchorFraction: number): void {
		setRange((previous) => zoomRange(previous, scale, anchorFraction, durationMs));
	}

	function showTime(timeMs: number): void {
		const spanMs = Math.min(getSpanMs(range), MARKER_SPAN_MS);
		const nextRange = clampRange(timeMs - spanMs / 2, spanMs, durationMs);
		setRange(nextRange);
		setCursorFraction((timeMs - nextRange.startMs) / spanMs);
	}

	function createGesture(plotWidth: number): ComposedGesture {
		const moveCursor = ({ x }: { x: number }): void => setCursorFraction(Math.min(1, Math.max(0, x / plotWidth)));
		const pan = createHorizontalPan()
			.averageTouches(true)
			.onChange(({ changeX }) => panBy(-changeX / plotWidth));
		const pinch = Gesture.Pinch()
			.runOnJS(true)
			.onChange(({ scaleChange, focalX }) => zoomAt(scaleChange, focalX / plotWidth));
		return Gesture.Race(
			Gesture.Simultaneous(pan, pinch),
			Gesture.Pan()
				.runOnJS(true)
				.maxPointers(1)
				.activateAfterLongPress(LONG_PRESS_MS)
				.onStart(moveCursor)
				.onUpdate(moveCursor),
			Gesture.Tap().runOnJS(true).maxDistance(MAX_TAP_DISTANCE).onStart(moveCursor),
		);
	}

	return {
		range,
		durationMs,
		cursorMs: Math.round(getTimeAtFraction(range, cursorFraction)),
		panBy,
		zoomAtCursor: (scale) => zoomAt(scale, cursorFraction),
		showTime,
		createGesture,
	};
}
