import type { ReactNode } from "react";
import { App } from "@/App";
import { createDevServices } from "./createDevServices";

const { services } = createDevServices();

export function DevApp(): ReactNode {
	return <App services={services} />;
}
