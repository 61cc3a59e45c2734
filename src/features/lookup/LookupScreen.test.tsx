import { screen } from "@testing-library/react-native";
import { enterText, openTab, pressButton, pressControl, renderApp } from "@/test/renderApp";

async function searchFor(query, options) {
	await renderApp(options);
	await openTab("Look up");
	await enterText("Code or words", query);
}

it("finds a code typed with a letter O, with no car or adapter", async () => {
	await searchFor("PO301");

	expect(await screen.findByText("Cylinder 1 misfire")).toBeOnTheScreen();
});

it("says when nothing matches", async () => {
	await searchFor("xyzzy");

	expect(await screen.findByText("Nothing found")).toBeOnTheScreen();
});

it("explains the structure of a code that is not in the catalogue", async () => {
	await searchFor("p1ff0");

	await pressButton("Unrated");

	expect(await screen.findByText(/It is a manufacturer code/)).toBeOnTheScreen();
});

it("says that advice is general when no vehicle is selected", async () => {
	await searchFor("P0301", { scenario: "hybrid" });

	await pressButton("P0301");

	expect(await screen.findByText(/This is general advice/)).toBeOnTheScreen();
});

it("says when advice is specific to the selected vehicle", async () => {
	await searchFor("P0301", { scenario: "hybrid" });
	await pressControl("radio", "Daily");

	await pressButton("P0301");

	expect(await screen.findByText(/specific to the 2010 Toyota Prius/)).toBeOnTheScreen();
});
