import { moveToChart } from "./sensorSelection";

it("moves a tile's sensor to the chart without moving the other tiles", () => {
	expect(moveToChart(["0C", "04", "05", "07", "14"], "07")).toEqual(["07", "0C", "05", "04", "14"]);
});
