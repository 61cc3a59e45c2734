import { parseElmResponse } from "../elm327/elmResponse";
import { decodeModuleResponse } from "./moduleResponse";

function decodeLines(...lines) {
	return decodeModuleResponse(parseElmResponse("190209", lines.join("\r"), "6"), "768", "sae");
}

it.each([
	["response pending", "768037F1978"],
	["another module's refusal", "769037F1922"],
	["another module's truncated response", "769100B5902FF403513"],
])("reads the codes that follow %s", (_, firstLine) => {
	expect(decodeLines(firstLine, "768075902FF40351309")).toMatchObject({ kind: "codes", codes: [{ code: "C0035" }] });
});

it("ignores stale bytes after the declared length", () => {
	const { codes } = decodeLines("768100F5902FF403513", "7682109403613094037", "7682213094038130900");

	expect(codes.map(({ code }) => code)).toEqual(["C0035", "C0036", "C0037"]);
});

it.each([
	[["768035902FF", "BUFFER FULL"], "bufferFull"],
	[["768037F1978"], "incompleteResponse"],
	[["768055902FF4035"], "incompleteResponse"],
	[["769035902FF"], "noData"],
])("reports %j as %s", (lines, error) => {
	expect(decodeLines(...lines)).toEqual({ kind: "error", error });
});
