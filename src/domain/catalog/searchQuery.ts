import type { SearchVocabulary } from "./catalogSchema";

/** One interpretation of a query. Each string is a substring to look for in normalised text. */
export interface SearchQuery {
	terms: string[];
	phrase: string;
}

/** A number matches only as a whole word: "cylinder 1" must not find cylinder 12. */
const TRAILING_NUMBER_PATTERN = /\d$/;

/** A single letter or a number, which can be the label of a part. */
export function isLabel(word: string): boolean {
	return /^([a-z]|\d+)$/.test(word);
}

/** Returns `text` in lower case without punctuation, with a space before and after each word. */
export function normalizeSearchText(text: string): string {
	return ` ${text.toLowerCase()} `.replace(/[^a-z0-9 ]/g, " ");
}

/** Returns a function that interprets a query in the catalogue's own terms and, if that differs, also as typed. */
export function createQueryParser({ synonyms, ignoredWords }: SearchVocabulary): (text: string) => SearchQuery[] {
	const termsBySynonym = new Map(
		Object.entries(synonyms).flatMap(([term, phrases]) => phrases.map((phrase) => [phrase, term] as const)),
	);
	const longestFirst = [...termsBySynonym.keys()].sort((a, b) => b.length - a.length);

	function replaceSynonyms(text: string): string {
		const phrases = longestFirst.filter((phrase) => text.includes(phrase));
		if (phrases.length === 0) return text;
		const pattern = new RegExp(`\\b(${phrases.join("|")})s?\\b`, "g");
		return text.replace(pattern, (match, phrase: string) => termsBySynonym.get(phrase) ?? match);
	}

	return (text) => {
		const typedWords = splitWords(normalizeSearchText(text));
		const translatedText = replaceSynonyms(typedWords.join(" "));
		const translatedWords = splitWords(translatedText).filter((word) => !ignoredWords.includes(word));
		const wordLists = translatedWords.join() === typedWords.join() ? [typedWords] : [translatedWords, typedWords];
		return wordLists.filter((words) => words.length > 0).map(buildQuery);
	};
}

/** "bank 2" stays one word, or it would also find "sensor 2 (bank 1)". */
function splitWords(normalizedText: string): string[] {
	return normalizedText.match(/(bank|cylinder) \d+|\S+/g) ?? [];
}

function buildQuery(words: string[]): SearchQuery {
	const phrase = ` ${words.join(" ")}`;
	return {
		terms: words.map((word) =>
			isLabel(word) || TRAILING_NUMBER_PATTERN.test(word) ? ` ${word} ` : ` ${removePluralSuffix(word)}`,
		),
		phrase: TRAILING_NUMBER_PATTERN.test(phrase) ? `${phrase} ` : removePluralSuffix(phrase),
	};
}

function removePluralSuffix(text: string): string {
	return text.replace(/([a-z]{2}[a-rt-z])s$/, "$1");
}
