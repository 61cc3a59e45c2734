import { loadCatalog } from "@/domain/catalog/catalog";
import { lookUpCodes } from "./lookup";

it("keeps an unknown code that is pasted beside a known one, as unrated", () => {
	const results = lookUpCodes("P0420, p1ff0", loadCatalog(), {});

	expect(results).toMatchObject([{ code: "P0420" }, { code: "P1FF0", urgency: "unrated" }]);
});
