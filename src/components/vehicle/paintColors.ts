import type { PaintColor } from "@/domain/vehicle/vehicle";

export const PAINT_COLOR_VALUES: Record<PaintColor, string> = {
	blue: "#2A44FF",
	red: "#C9271E",
	green: "#1F7A55",
	yellow: "#F0BE1E",
	orange: "#EE7420",
	white: "#ECECEA",
	silver: "#B9BEC7",
	grey: "#6C717B",
	black: "#34363C",
	brown: "#7B563C",
};
