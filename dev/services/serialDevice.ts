import type { Simulator } from "../simulator/simulator";

/** The part of the simulator that a fake link carries. */
export type SerialDevice = Pick<Simulator, "write" | "onOutput" | "onUnplug" | "isPluggedIn">;
