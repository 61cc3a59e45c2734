import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";
import { t } from "@/i18n";

/** Returns "Today", "Yesterday", "12 Dec", or "12 Dec 2026" for another year. */
export function formatRelativeDay(timestamp: string, now: Date): string {
	const dayCount = differenceInCalendarDays(now, timestamp);
	if (dayCount === 0) return t("common.today");
	if (dayCount === 1) return t("common.yesterday");
	return format(timestamp, isSameYear(now, timestamp) ? "d MMM" : "d MMM yyyy");
}

/** Returns the day and time, such as "Today 9:38". */
export function formatRelativeDateTime(timestamp: string, now: Date): string {
	return `${formatRelativeDay(timestamp, now)} ${format(timestamp, "H:mm")}`;
}

/** Returns a date and time that stays true in an exported file, such as "8 Jan 2027, 9:38". */
export function formatDateTime(timestamp: string): string {
	return format(timestamp, "d MMM yyyy, H:mm");
}
