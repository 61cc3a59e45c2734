import { type CodeKind, type CodeList, type CodeScan, isConclusive } from "./codeScan";

const MERGED_PARTS = ["stored", "pending", "permanent", "freezeFrames"] as const;
type MergedPart = (typeof MERGED_PARTS)[number];

/**
 * Returns the newest of `scans` with every code that is still open added, or null without a scan. `scans` is newest
 * first. A partial scan can open a code but never close one.
 */
export function mergeOpenCodes(scans: CodeScan[]): CodeScan | null {
	const [newestScan] = scans;
	if (!newestScan) return null;

	const { reading } = newestScan;
	const mergeList = (kind: CodeKind): CodeList => ({
		state: reading[kind].state,
		codes: [...new Set(takeUntilFullyRead(scans, kind).flatMap((scan) => scan.reading[kind].codes))],
	});
	// The fullest frame goes first, because an interrupted scan may have read only part of it.
	const frames = takeUntilFullyRead(scans, "freezeFrames")
		.flatMap((scan) => scan.reading.freezeFrames.frames)
		.sort((left, right) => right.values.length - left.values.length);

	return {
		...newestScan,
		reading: {
			emissionsStatus: reading.emissionsStatus,
			stored: mergeList("stored"),
			pending: mergeList("pending"),
			permanent: mergeList("permanent"),
			freezeFrames: { state: reading.freezeFrames.state, frames },
		},
	};
}

/** True when no scan older than `scan` can affect `mergeOpenCodes`. */
export function isFullyRead(scan: CodeScan): boolean {
	return MERGED_PARTS.every((part) => isPartFullyRead(scan, part));
}

function isPartFullyRead({ status, reading }: CodeScan, part: MergedPart): boolean {
	return status === "complete" && isConclusive(reading[part].state);
}

function takeUntilFullyRead(scans: CodeScan[], part: MergedPart): CodeScan[] {
	const index = scans.findIndex((scan) => isPartFullyRead(scan, part));
	return index === -1 ? scans : scans.slice(0, index + 1);
}
