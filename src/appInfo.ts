import type { ImageSourcePropType } from "react-native";
import appConfig from "../app.json";

export const APP_VERSION = appConfig.expo.version;
export const APP_ICON: ImageSourcePropType = require("../assets/images/icon.png");
