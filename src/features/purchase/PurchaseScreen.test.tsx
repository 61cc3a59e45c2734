import { screen } from "@testing-library/react-native";
import { pressButton, renderApp } from "@/test/renderApp";

it("keeps a locked app off the Garage", async () => {
	await renderApp({ isLocked: true });

	await screen.findByText("Unlock Telltale");

	expect(screen.queryByText("Add your first vehicle")).not.toBeOnTheScreen();
});

it("opens the Garage after a purchase", async () => {
	await renderApp({ isLocked: true });

	await pressButton("Buy Telltale");

	expect(await screen.findByText("Add your first vehicle")).toBeOnTheScreen();
});

it("says when there is no purchase to restore", async () => {
	await renderApp({ isLocked: true });

	await pressButton("Restore purchase");

	expect(await screen.findByText("No purchase found")).toBeOnTheScreen();
});

it("says when the store cannot be reached", async () => {
	const { controls } = await renderApp({ isLocked: true });
	controls.setStoreReachable(false);

	await pressButton("Buy Telltale");

	expect(await screen.findByText("Can't reach the store")).toBeOnTheScreen();
});
