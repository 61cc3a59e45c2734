import fc from "fast-check";

const MAX_MUTATION_COUNT = 3;

/** Each returns a changed copy of `items`, which are characters, bytes or tokens. */
const MUTATIONS = {
	replace: (items, index, item) => items.toSpliced(index, 1, item),
	insert: (items, index, item) => items.toSpliced(index, 0, item),
	remove: (items, index) => items.toSpliced(index, 1),
	removeHead: (items, index) => items.slice(index),
	removeTail: (items, index) => items.slice(0, index),
	repeatTail: (items, index) => items.concat(items.slice(index)),
};

/** Generates `validItems` with a few mutations. `itemArbitrary` supplies the new items. */
export function buildMutatedArbitrary(validItems, itemArbitrary, mutationNames = Object.keys(MUTATIONS)) {
	const indexArbitrary = fc.noBias(fc.nat(validItems.length));
	const mutationArbitrary = fc.tuple(fc.constantFrom(...mutationNames), indexArbitrary, itemArbitrary);
	return fc
		.array(mutationArbitrary, { minLength: 1, maxLength: MAX_MUTATION_COUNT })
		.map((mutations) =>
			mutations.reduce((items, [name, index, item]) => MUTATIONS[name](items, index, item), validItems),
		);
}
