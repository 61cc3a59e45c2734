/** Joins the non-empty `parts` of a one-line summary, as in "Daily · Today 9:38". */
export function joinSummary(parts: (string | false | null | undefined)[]): string {
	return parts.filter(Boolean).join(" · ");
}
