import { loadCatalogData } from "./catalogData";
import { catalogDataSchema } from "./catalogSchema";

// Strict objects would slow start-up. `parse` drops an unknown field, so a misspelt one makes the two differ.
it("declares every field that the bundled data has", () => {
	const data = loadCatalogData();

	expect(catalogDataSchema.parse(data)).toEqual(data);
});
