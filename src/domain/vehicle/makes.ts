/** Suggestions for the vehicle form, in alphabetical order. Any other make can still be typed. */
export const KNOWN_MAKES: readonly string[] = [
	"Abarth",
	"Acura",
	"Alfa Romeo",
	"Audi",
	"Bentley",
	"BMW",
	"Buick",
	"BYD",
	"Cadillac",
	"Chevrolet",
	"Chrysler",
	"Citroën",
	"Cupra",
	"Dacia",
	"Daihatsu",
	"Dodge",
	"DS",
	"Fiat",
	"Ford",
	"Genesis",
	"GMC",
	"Holden",
	"Honda",
	"Hummer",
	"Hyundai",
	"Infiniti",
	"Isuzu",
	"Jaguar",
	"Jeep",
	"Kia",
	"Lancia",
	"Land Rover",
	"Lexus",
	"Lincoln",
	"Maserati",
	"Mazda",
	"Mercedes-Benz",
	"Mercury",
	"MG",
	"Mini",
	"Mitsubishi",
	"Nissan",
	"Oldsmobile",
	"Opel",
	"Peugeot",
	"Plymouth",
	"Polestar",
	"Pontiac",
	"Porsche",
	"Ram",
	"Renault",
	"Saab",
	"Saturn",
	"Scion",
	"SEAT",
	"Škoda",
	"Smart",
	"SsangYong",
	"Subaru",
	"Suzuki",
	"Tesla",
	"Toyota",
	"Vauxhall",
	"Volkswagen",
	"Volvo",
];

const MAKE_ALIASES = {
	Alfa: "Alfa Romeo",
	Benz: "Mercedes-Benz",
	Chevy: "Chevrolet",
	"DS Automobiles": "DS",
	Infinity: "Infiniti",
	Mercedes: "Mercedes-Benz",
	"Mercedes-AMG": "Mercedes-Benz",
	"Range Rover": "Land Rover",
	Volkswagon: "Volkswagen",
	VW: "Volkswagen",
};

const MAKES_BY_KEY: ReadonlyMap<string, string> = new Map([
	...KNOWN_MAKES.map((make) => [getMakeKey(make), make] as const),
	...Object.entries(MAKE_ALIASES).map(([alias, make]) => [getMakeKey(alias), make] as const),
]);

/** Returns the `KNOWN_MAKES` spelling of `text` ("vw" gives "Volkswagen"), or the trimmed text for any other make. */
export function normalizeMake(text: string): string {
	return MAKES_BY_KEY.get(getMakeKey(text)) ?? text.trim();
}

/** NFD separates each diacritic from its letter, so the filter turns "Š" into "s". */
function getMakeKey(text: string): string {
	return text
		.normalize("NFD")
		.toLowerCase()
		.replace(/[^a-z0-9]/g, "");
}
