import { z } from "zod";
import { t } from "@/i18n";

const MAX_PORT = 65_535;

/** Nearly every Wi-Fi adapter uses this address. */
export const DEFAULT_WIFI_FORM = { host: "192.168.0.10", port: "35000" };

function isValidHost(host: string): boolean {
	const isNumeric = /^[\d.]*$/.test(host);
	return (isNumeric ? z.ipv4() : z.hostname()).safeParse(host).success;
}

function isValidPort(port: string): boolean {
	return /^\d+$/.test(port) && Number(port) >= 1 && Number(port) <= MAX_PORT;
}

export const wifiFormSchema = z.object({
	host: z.string().trim().toLowerCase().refine(isValidHost, t("connection.wifi.invalidHost")),
	port: z.string().trim().refine(isValidPort, t("connection.wifi.invalidPort")).transform(Number),
});
