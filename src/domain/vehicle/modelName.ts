import { normalizeMake } from "./makes";

/** Models that only borrow the name of another model. Any other suffix is a trim or a body style. */
const DISTINCT_MODEL_KEYS: readonly string[] = [
	"500 L",
	"500 X",
	"Corolla Cross",
	"Discovery Sport",
	"Mustang Mach-E",
	"Prius C",
	"Range Rover Evoque",
	"Range Rover Sport",
	"Range Rover Velar",
	"Rogue Sport",
	"Transit Connect",
	"Transit Courier",
].map(getModelKey);

/** Returns `model` without case, accents, spaces or punctuation, so that "F-150" equals "f150". */
export function getModelKey(model: string): string {
	return splitModelName(model).join("");
}

/**
 * Returns the keys of the models that `typedModel` can mean. These are its leading words, so "Elantra GT" is an
 * Elantra but "Grand Cherokee" is not a Cherokee. A repeated `make`, as in "Mazda 3", is optional.
 */
export function listModelKeys(typedModel: string, make: string): string[] {
	const words = splitModelName(typedModel);
	const startsWithMake = normalizeMake(words[0] ?? "") === make;
	const keys = [...listPrefixKeys(words), ...(startsWithMake ? listPrefixKeys(words.slice(1)) : [])];
	const distinctKey = keys.find((key) => DISTINCT_MODEL_KEYS.includes(key)) ?? "";
	return keys.filter((key) => key.startsWith(distinctKey));
}

/** A number starts a new word and keeps its suffix: "RX450h" gives "rx" and "450h". */
function splitModelName(model: string): string[] {
	const unaccentedModel = model.normalize("NFD").replace(/[\u0300-\u036f]/g, "");
	return unaccentedModel.toLowerCase().match(/[a-z]+|\d+[a-z]*/g) ?? [];
}

function listPrefixKeys(words: string[]): string[] {
	return words.map((_, index) => words.slice(0, index + 1).join(""));
}
