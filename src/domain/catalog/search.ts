import type { CatalogData, WrittenEntry } from "./catalogSchema";
import { extractCodes, listCodePrefixes } from "./codeInput";
import type { CodeMapping } from "./codeMapping";
import { createComposedSearch } from "./composedSearch";
import { memoize } from "./memoize";
import { createQueryParser, normalizeSearchText, type SearchQuery } from "./searchQuery";

/** A written entry, with its texts in lower case and a space before each word. */
interface SearchDocument {
	code: string;
	title: string;
	/** The title, explanation, symptoms and causes. */
	details: string;
}

/** One scan for codes. Its matches rank above those of later passes, which run only if more results are needed. */
type SearchPass = () => string[];

/** A search returns at most this many codes. */
export const MAX_RESULT_COUNT = 50;

/**
 * Returns a function that lists the best matching codes, including the manufacturer codes of a normalised `make`.
 * If `text` holds whole codes, it lists only those, whether or not they have an entry.
 */
export function createSearch(data: CatalogData, codeMapping: CodeMapping): (text: string, make: string) => string[] {
	const { systems, manufacturerEntries, positions, searchVocabulary } = data;
	const writtenEntries = systems.flatMap((systemData) => systemData.writtenEntries);
	const genericDocuments = sortByFrequency(writtenEntries, searchVocabulary.frequentCodes).map(buildDocument);
	const getDocuments = memoize((make: string) => [
		...genericDocuments,
		...manufacturerEntries.filter(({ makes }) => makes.includes(make)).map(buildDocument),
	]);
	const searchComposedCodes = createComposedSearch(codeMapping, positions, MAX_RESULT_COUNT);
	const parseQuery = createQueryParser(searchVocabulary);

	function listCodePasses(documents: SearchDocument[], prefix: string): SearchPass[] {
		return [
			createPass(documents, ({ code }) => code.startsWith(prefix)),
			() => codeMapping.codes.filter((code) => code.startsWith(prefix)).sort(),
		];
	}

	function listWordPasses(documents: SearchDocument[], { terms, phrase }: SearchQuery): SearchPass[] {
		// Every pass needs all the words, so the long texts are scanned once for all passes.
		const words = terms.map((term) => term.trim());
		const candidates = documents.filter(({ details }) => words.every((word) => details.includes(word)));
		return [
			createPass(candidates, ({ title }) => title.includes(phrase)),
			createPass(candidates, ({ title }) => terms.every((term) => title.includes(term))),
			createPass(candidates, ({ details }) => details.includes(phrase)),
			() => searchComposedCodes(terms),
			createPass(candidates, ({ details }) => terms.every((term) => details.includes(term))),
		];
	}

	return (text, make) => {
		const typedCodes = extractCodes(text);
		if (typedCodes.length > 0) return typedCodes.slice(0, MAX_RESULT_COUNT);

		const documents = getDocuments(make);
		const codePasses = listCodePrefixes(text).flatMap((prefix) => listCodePasses(documents, prefix));
		const wordPasses = parseQuery(text).flatMap((query) => listWordPasses(documents, query));
		return collectCodes([...codePasses, ...wordPasses]);
	};
}

function buildDocument({ code, title, explanation, symptoms, causes }: WrittenEntry): SearchDocument {
	const normalizedTitle = normalizeSearchText(title);
	const details = [normalizedTitle, explanation, symptoms, ...causes.map(({ text }) => text)].join(" ");
	// These texts are too long for normalizeSearchText at start-up, so only punctuation that precedes a word is replaced.
	return { code, title: normalizedTitle, details: details.toLowerCase().replaceAll("-", " ").replaceAll("(", " ") };
}

function createPass(documents: SearchDocument[], isMatch: (document: SearchDocument) => boolean): SearchPass {
	return () => documents.filter(isMatch).map(({ code }) => code);
}

function collectCodes(passes: SearchPass[]): string[] {
	const codes = new Set<string>();
	for (const runPass of passes) {
		for (const code of runPass()) {
			codes.add(code);
			if (codes.size === MAX_RESULT_COUNT) return [...codes];
		}
	}
	return [...codes];
}

function sortByFrequency(entries: WrittenEntry[], frequentCodes: string[]): WrittenEntry[] {
	const ranksByCode = new Map(frequentCodes.map((code, index) => [code, index]));
	const getRank = ({ code }: WrittenEntry): number => ranksByCode.get(code) ?? frequentCodes.length;
	return [...entries].sort((a, b) => getRank(a) - getRank(b) || (a.code < b.code ? -1 : 1));
}
