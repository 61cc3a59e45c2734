/** The phone's regional preferences. A null field is not set on the phone. */
export interface DeviceLocale {
	/** An ISO 3166-1 alpha-2 code, such as "GB". */
	regionCode: string | null;
	measurementSystem: "metric" | "us" | "uk" | null;
	temperatureUnit: "celsius" | "fahrenheit" | null;
}
