import { registerRootComponent } from "expo";
import { createElement } from "react";
import { App } from "@/App";
import { createNativeServices } from "@/services/createNativeServices";
import { startHeadlessCarDisplay } from "@/stores/carDisplayStore";

const services = createNativeServices();

startHeadlessCarDisplay(services);
registerRootComponent(() => createElement(App, { services }));
