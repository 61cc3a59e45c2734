export const METRIC_UNITS = { distanceUnit: "kilometres", temperatureUnit: "celsius" };
export const US_UNITS = { distanceUnit: "miles", temperatureUnit: "fahrenheit" };
