/** World manufacturer identifiers: the first three characters of a VIN. Sister makes share some of them. */
const VIN_PREFIXES_BY_MAKE: Record<string, string[]> = {
	Acura: ["19U", "19V", "JH4", "5J8", "2HN"],
	"Alfa Romeo": ["ZAR", "ZAS"],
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
	Maserati: ["ZAM", "ZN6"],
	Mazda: ["JM1", "JM3", "JMZ", "3MZ"],
	"Mercedes-Benz": ["WDB", "WDC", "WDD", "W1K", "W1N", "4JG"],
	Mini: ["WMW"],
	Mitsubishi: ["JA3", "JA4", "JMB", "4A3"],
	Nissan: ["JN1", "JN8", "1N4", "1N6", "3N1", "3N6", "JN6", "5N1", "SJN"],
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

export const GM_MAKES = [
	...["Chevrolet", "Buick", "Cadillac", "GMC", "Holden", "Hummer"],
	...["Daewoo", "Geo", "Oldsmobile", "Pontiac", "Saab", "Saturn"],
];
export const PSA_MAKES = ["Peugeot", "Citroën", "DS"];
/** Built on GM platforms, and since 2017 on PSA's. */
export const OPEL_MAKES = ["Opel", "Vauxhall"];

/** Prefixes that identify a manufacturer group but not one make. */
const GROUP_PREFIXES = [
	{
		makes: ["Chrysler", "Dodge", "Jeep", "Ram"],
		patterns: [/^[1-3][A-D][2-46-8]/, /^[1-3]J[2-46-8]/],
	},
	{
		makes: ["Jeep", "Fiat", "Dodge", "Ram"],
		patterns: [/^(ZAC|ZFB|988|1J[CDT]|2B[CD]|DA4|SNE|VYE)/],
	},
	{
		makes: OPEL_MAKES,
		patterns: [/^(W0[068LSV]|V0L|VSX|VX[EK]|VN1|SED|SK[AF]|XUF|XWF|Y6D|Z12|1G0|4GD)/],
	},
	{
		makes: GM_MAKES,
		patterns: [
			/^([1-6]G|2C[0127CGKNT]|137|1H[ATV]|1Y1|4K[BD]|4N[ST]|4VZ|4W1|54D|5S3|5WE|5Y2|722|7GZ|3N6|JN6)/,
			/^(8AG|8GG|8LD|93C|9BG|9GA|ADM|B01|G4G|G61|GKA|J8[1BDZ]|JAL|JF4|JG[12NT]|KL[1-8AY])/,
			/^(L4C|LR[BE]|LSG|MA8|MM[MU]|SU[LP]|TNA|UU6|W04|YK1|YSC|YTN|Z3B)/,
		],
	},
	{
		makes: PSA_MAKES,
		patterns: [/^(VF[FGZ]|VGA|VR1|VS[378]|WF[37]|FV[37]|8A[DE]|8BC|8GD|93[56]|9V[78]|LPA|MZZ|PNA|SDB|TW6)/],
	},
];

/** Returns the most likely make for `vinPattern`, or null for an unknown prefix. */
export function findMakeByVinPattern(vinPattern: string): string | null {
	const prefix = vinPattern.slice(0, 3);
	return Object.entries(VIN_PREFIXES_BY_MAKE).find(([, prefixes]) => prefixes.includes(prefix))?.[0] ?? null;
}

/** Returns every make that `vinPattern` can indicate, the most likely first. */
export function listMakesByVinPattern(vinPattern: string | null): string[] {
	if (vinPattern === null) return [];
	const likelyMake = findMakeByVinPattern(vinPattern);
	const groups = GROUP_PREFIXES.filter(({ patterns }) => patterns.some((pattern) => pattern.test(vinPattern)));
	return [...(likelyMake ? [likelyMake] : []), ...groups.flatMap(({ makes }) => makes)];
}
