import { createInstance } from "i18next";
import { en } from "./en";

declare module "i18next" {
	interface CustomTypeOptions {
		resources: { translation: typeof en };
	}
}

export const LANGUAGE_TAG = "en-GB";

const i18next = createInstance();

i18next.init({
	lng: LANGUAGE_TAG,
	resources: { [LANGUAGE_TAG]: { translation: en } },
	initAsync: false,
	// React renders strings as text, and the HTML report escapes its own values.
	interpolation: { escapeValue: false },
});

export const t = i18next.t;
