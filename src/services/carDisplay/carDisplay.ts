import type { CarDisplayRow } from "@/domain/carDisplay/carDisplayRows";

/** The read-only list on CarPlay and Android Auto. */
export interface CarDisplay {
	/** Replaces the list, now and for later connections. `getRows` is called only while a car is connected. */
	showRows(getRows: () => CarDisplayRow[]): void;
}
