export interface TimeRange {
	startMs: number;
	endMs: number;
}

/** The limit of zooming in. */
export const MIN_SPAN_MS = 2000;

export function getSpanMs({ startMs, endMs }: TimeRange): number {
	return endMs - startMs;
}

/** `fraction` is 0 at the start of `range` and 1 at its end. It is clamped to those limits. */
export function getTimeAtFraction(range: TimeRange, fraction: number): number {
	return range.startMs + getSpanMs(range) * Math.min(1, Math.max(0, fraction));
}

/** Returns the range nearest to the requested one that lies between 0 and `durationMs`. */
export function clampRange(startMs: number, spanMs: number, durationMs: number): TimeRange {
	const clampedStartMs = Math.max(0, Math.min(Math.round(startMs), durationMs - spanMs));
	return { startMs: clampedStartMs, endMs: Math.min(clampedStartMs + spanMs, durationMs) };
}

/** Moves `range` later by `fraction` of its span. */
export function panRange(range: TimeRange, fraction: number, durationMs: number): TimeRange {
	const spanMs = getSpanMs(range);
	return clampRange(range.startMs + spanMs * fraction, spanMs, durationMs);
}

/** A `scale` above 1 zooms in. The time at `anchorFraction` keeps its position. */
export function zoomRange(range: TimeRange, scale: number, anchorFraction: number, durationMs: number): TimeRange {
	const spanMs = Math.min(durationMs, Math.max(MIN_SPAN_MS, Math.round(getSpanMs(range) / scale)));
	return clampRange(range.startMs + (getSpanMs(range) - spanMs) * anchorFraction, spanMs, durationMs);
}
