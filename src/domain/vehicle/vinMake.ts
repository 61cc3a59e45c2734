/** World manufacturer identifiers: the first three characters of a VIN. Sister makes share some of them. */
const VIN_PREFIXES_BY_MAKE: Record<string, string[]> = {
	Acura: ["19U", "19V", "JH4", "5J8", "2HN"],
	"Alfa Romeo": ["ZAR"],
	Audi: ["WAU", "WA1", "WUA", "TRU"],
	BMW: ["WBA", "WBS", "WBX", "WBY", "5UX", "5YM", "4US"],
	Buick: ["1G4", "2G4", "5GA"],
	Cadillac: ["1G6", "1GY"],
	Chevrolet: ["1G1", "1GC", "1GN", "2G1", "2GN", "3GC", "3GN", "KL1"],
	Citroën: ["VF7", "VR7"],
	Dacia: ["UU1"],
	Fiat: ["ZFA"],
	Ford: ["1FA", "1FM", "1FT", "2FA", "2FM", "2FT", "3FA", "3FM", "WF0", "NM0"],
	Genesis: ["KMT", "KMU"],
	GMC: ["1GK", "1GT", "3GT"],
	Honda: ["1HG", "2HG", "2HK", "19X", "5FN", "5J6", "JHL", "JHM", "SHH", "SHS"],
	Hyundai: ["KMH", "KM8", "5NP", "5NM", "TMA", "NLH", "MAL"],
	Infiniti: ["JNK", "JNR", "5N3"],
	Jaguar: ["SAJ", "SAD"],
	Jeep: ["1J4", "1J8"],
	Kia: ["KNA", "KND", "5XX", "U5Y", "U6Y"],
	"Land Rover": ["SAL"],
	Lexus: ["JTH", "JTJ", "2T2", "58A"],
	Lincoln: ["1LN", "2LM", "3LN", "5LM"],
	Mazda: ["JM1", "JM3", "JMZ", "3MZ"],
	"Mercedes-Benz": ["WDB", "WDC", "WDD", "W1K", "W1N", "4JG"],
	Mini: ["WMW"],
	Mitsubishi: ["JA3", "JA4", "JMB", "4A3"],
	Nissan: ["JN1", "JN8", "1N4", "1N6", "3N1", "5N1", "SJN"],
	Peugeot: ["VF3", "VR3"],
	Porsche: ["WP0", "WP1"],
	Renault: ["VF1"],
	Saab: ["YS3"],
	SEAT: ["VSS"],
	Škoda: ["TMB"],
	Subaru: ["JF1", "JF2", "4S3", "4S4"],
	Suzuki: ["JS2", "JS3", "TSM"],
	Toyota: ["JTD", "JTE", "JTM", "JTN", "2T1", "2T3", "4T1", "4T3", "5TD", "5TF", "5YF", "SB1", "VNK", "NMT"],
	Volkswagen: ["WVW", "WVG", "WV1", "WV2", "1VW", "1V2", "3VW", "3VV", "9BW"],
	Volvo: ["YV1", "YV4"],
};

/** Returns the most likely make for `vinPattern`, or null for an unknown prefix. */
export function findMakeByVinPattern(vinPattern: string): string | null {
	const prefix = vinPattern.slice(0, 3);
	return Object.entries(VIN_PREFIXES_BY_MAKE).find(([, prefixes]) => prefixes.includes(prefix))?.[0] ?? null;
}
