import { screen } from "@testing-library/react-native";
import { buildModuleScan } from "@/test/moduleBuilders";
import { openModules } from "@/test/moduleScreenDriver";
import { pressButton, renderApp } from "@/test/renderApp";

async function openReport() {
	const seed = (storage, vehicle) => storage.moduleScans.save(buildModuleScan({ vehicleId: vehicle.id }));
	const { controls } = await renderApp({ scenario: "misfire", seed });
	await openModules();
	await pressButton("Send report");
	return { controls, shownText: screen.getByText(/MODULE FAILURE REPORT/).props.children };
}

it("shares exactly the text that it shows", async () => {
	const { controls, shownText } = await openReport();

	await pressButton("Send");

	expect(controls.getSharedFiles()).toMatchObject([{ content: shownText }]);
});

it("discards the report on Cancel", async () => {
	const { controls } = await openReport();

	await pressButton("Cancel");

	expect(screen.queryByText(/MODULE FAILURE REPORT/)).toBeNull();
	expect(controls.getTemporaryFileNames()).toEqual([]);
});

it("copies the report when sharing fails", async () => {
	const { controls, shownText } = await openReport();
	controls.setSharingAvailable(false);
	await pressButton("Send");
	await screen.findByText(/^Couldn't share/);

	await pressButton("Copy");

	expect(controls.getClipboardText()).toBe(shownText);
});
