import type { CatalogData, WrittenEntry } from "./catalogSchema";
import { listCodePrefixes } from "./codeInput";
import type { CodeMapping } from "./codeMapping";
import { createComposedSearch } from "./composedSearch";
import { memoize } from "./memoize";
import { createQueryParser, normalizeSearchText, type SearchQuery } from "./searchQuery";

/** A written entry, with texts normalised by `normalizeSearchText`. */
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

/** Returns a function that lists the best matching codes, including the manufacturer codes of a normalised `make`. */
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
		// Every pass needs the longest word, so the long texts are scanned once for all of them.
		const [longestWord = ""] = terms.map((term) => term.trim()).sort((a, b) => b.length - a.length);
		const candidates = documents.filter(({ details }) => details.includes(longestWord));
		return [
			createPass(candidates, ({ title }) => title.includes(phrase)),
			createPass(candidates, ({ title }) => terms.every((term) => title.includes(term))),
			createPass(candidates, ({ details }) => details.includes(phrase)),
			() => searchComposedCodes(terms),
			createPass(candidates, ({ details }) => terms.every((term) => details.includes(term))),
		];
	}

	return (text, make) => {
		const documents = getDocuments(make);
		const codePasses = listCodePrefixes(text).flatMap((prefix) => listCodePasses(documents, prefix));
		const wordPasses = parseQuery(text).flatMap((query) => listWordPasses(documents, query));
		return collectCodes([...codePasses, ...wordPasses]);
	};
}

function buildDocument({ code, title, explanation, symptoms, causes }: WrittenEntry): SearchDocument {
	const details = [title, explanation, symptoms, ...causes.map(({ text }) => text)].join(" ");
	return { code, title: normalizeSearchText(title), details: normalizeSearchText(details) };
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
