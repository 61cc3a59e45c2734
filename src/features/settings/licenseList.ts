import licenses from "./licenses.json";

export interface License {
	/** The font or package. */
	name: string;
	spdxId: string;
	text: string;
}

export type LicenseList = Record<"fonts" | "packages", License[]>;

/** dev/licenses/writeLicenseList.ts generates licenses.json. */
export const LICENSE_LIST: LicenseList = licenses;
