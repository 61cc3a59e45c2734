import { buildCodeScan, buildFreezeFrame, buildReading, buildVehicle } from "../../src/test/builders";
import { test } from "../support/app";

function saveScannedVehicle(storage, vehicleOverrides, scanOverrides) {
	const vehicle = buildVehicle(vehicleOverrides);
	storage.vehicles.save(vehicle);
	storage.codeScans.save(buildCodeScan({ vehicleId: vehicle.id, ...scanOverrides }));
}

test("first launch and the vehicle form", async ({ app }) => {
	await app.launchApp();
	await app.saveScreenshot("garage-empty");

	await app.pressButton("Add vehicle");
	await app.enterText("Make", "s");
	await app.saveFullScreenshot("vehicle-add");

	await app.enterText("Year", "2002");
	await app.enterText("Make", "Peugeot");
	await app.selectOption("Diesel");
	await app.selectOption("Red");
	await app.pressButton("Save vehicle");
	await app.saveScreenshot("vehicle-invalid");

	await app.pressButton("Back");
	await app.saveScreenshot("vehicle-discard");
});

test("a garage with every headline", async ({ app }) => {
	await app.launchApp({
		seed: (storage) => {
			const reading = buildReading({
				stored: ["P0301", "P0171"],
				pending: ["P0128"],
				frames: [buildFreezeFrame("P0301", 85)],
			});
			saveScannedVehicle(storage, {}, { reading });
			saveScannedVehicle(
				storage,
				{ nickname: "Runabout", year: 2010, make: "Toyota", model: "Prius", paintColor: "silver" },
				{ startedAt: "2026-12-12T09:00:00.000Z" },
			);
			saveScannedVehicle(
				storage,
				{
					nickname: "The big estate that tows the caravan",
					make: "Mercedes-Benz",
					model: "E 350 BlueTEC 4MATIC",
					paintColor: "black",
				},
				{ reading: buildReading({ stored: ["P1FF0"] }) },
			);
			storage.vehicles.save(buildVehicle({ nickname: "", make: "Fiat", model: "Panda", paintColor: "white" }));
		},
	});
	await app.saveScreenshot("garage");
	await app.saveFullScreenshot("garage-full");

	await app.pressButton("The big estate");
	await app.saveScreenshot("dashboard-not-known");

	await app.pressButton("Edit vehicle");
	await app.pressButton("Delete vehicle");
	await app.saveScreenshot("vehicle-delete");
});
