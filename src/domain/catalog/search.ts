import type { ManufacturerEntry, SearchVocabulary, WrittenEntry } from "./catalogSchema";
import { parseCodePrefix } from "./codeInput";
import type { MappedCode } from "./mappedCodes";
import { indexComposedTitles, indexDetails, indexTitle, type SearchDocument } from "./searchIndex";
import { createQueryParser, type SearchQuery } from "./searchQuery";

interface SearchSources {
	writtenEntries: WrittenEntry[];
	manufacturerEntries: ManufacturerEntry[];
	mappedCodes: MappedCode[];
	vocabulary: SearchVocabulary;
}

/** One scan of the index. The matches of an earlier pass rank above those of a later one. */
interface SearchPass {
	documents: SearchDocument[];
	isMatch(document: SearchDocument): boolean;
}

const MAX_RESULT_COUNT = 50;

/** Returns a function that lists the best matching codes, including the manufacturer codes of a normalised `make`. */
export function createSearch(sources: SearchSources): (text: string, make: string) => string[] {
	const { writtenEntries, manufacturerEntries, mappedCodes, vocabulary } = sources;
	const entries = [...sortByFrequency(writtenEntries, vocabulary.frequentCodes), ...manufacturerEntries];
	const titles = entries.map(indexTitle);
	const details = entries.map(indexDetails);
	const composedTitles = indexComposedTitles(mappedCodes).sort(compareCodes);
	const parseQuery = createQueryParser(vocabulary);

	function getCodePasses(text: string): SearchPass[] {
		const prefix = parseCodePrefix(text);
		if (!prefix) return [];
		return [titles, composedTitles].map((documents) => ({ documents, isMatch: ({ code }) => code.startsWith(prefix) }));
	}

	function getWordPasses({ terms, phrase }: SearchQuery): SearchPass[] {
		const hasPhrase = ({ text }: SearchDocument): boolean => text.includes(phrase);
		const hasAllTerms = ({ text }: SearchDocument): boolean => terms.every((term) => text.includes(term));
		return [
			{ documents: titles, isMatch: hasPhrase },
			{ documents: titles, isMatch: hasAllTerms },
			{ documents: details, isMatch: hasPhrase },
			{ documents: composedTitles, isMatch: hasAllTerms },
			{ documents: details, isMatch: hasAllTerms },
		];
	}

	return (text, make) => collectCodes([...getCodePasses(text), ...parseQuery(text).flatMap(getWordPasses)], make);
}

function collectCodes(passes: SearchPass[], make: string): string[] {
	const codes = new Set<string>();
	for (const { documents, isMatch } of passes) {
		for (const { code, makes } of documents.filter(isMatch)) {
			if (!makes || makes.includes(make)) codes.add(code);
			if (codes.size === MAX_RESULT_COUNT) return [...codes];
		}
	}
	return [...codes];
}

function sortByFrequency(entries: WrittenEntry[], frequentCodes: string[]): WrittenEntry[] {
	const ranksByCode = new Map(frequentCodes.map((code, index) => [code, index]));
	const getRank = ({ code }: WrittenEntry): number => ranksByCode.get(code) ?? frequentCodes.length;
	return [...entries].sort((a, b) => getRank(a) - getRank(b) || compareCodes(a, b));
}

function compareCodes(a: { code: string }, b: { code: string }): number {
	return a.code < b.code ? -1 : 1;
}
