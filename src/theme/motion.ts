import { FadeIn, FadeInDown, type WithTimingConfig } from "react-native-reanimated";

// Reanimated skips all of these when the phone's reduce-motion setting is on.

export const PRESS_TIMING: WithTimingConfig = { duration: 120 };

export const FADE_ENTRANCE = FadeIn.duration(200);
export const RISE_ENTRANCE = FadeInDown.duration(320);
