import { useState } from "react";
import { useOnForeground } from "./useOnForeground";

/** The reference for labels such as "Today". It is refreshed when the app returns to the foreground. */
export function useCurrentDate(): Date {
	const [currentDate, setCurrentDate] = useState(() => new Date());
	useOnForeground(() => setCurrentDate(new Date()));
	return currentDate;
}
