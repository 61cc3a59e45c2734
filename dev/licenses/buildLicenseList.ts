import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import type { License, LicenseList } from "@/features/settings/licenseList";
import { dependencies } from "../../package.json";

const MODULES_DIRECTORY = join(__dirname, "../../node_modules");

const FONTS = [
	{ name: "Geist", packageName: "@expo-google-fonts/geist" },
	{ name: "Geist Mono", packageName: "@expo-google-fonts/geist-mono" },
];

/** Packages whose license file contradicts the `license` field of their package.json. */
const SPDX_ID_OVERRIDES: Record<string, string> = { "react-native-ble-plx": "Apache-2.0" };

/** Reads the license of each font and of each entry of `dependencies` from node_modules. */
export function buildLicenseList(): LicenseList {
	return {
		fonts: FONTS.map(({ name, packageName }) => ({
			name,
			spdxId: "OFL-1.1",
			text: readParagraphs(join(MODULES_DIRECTORY, packageName, "LICENSE_FONT")),
		})),
		packages: Object.keys(dependencies).map(readPackageLicense),
	};
}

function readPackageLicense(name: string): License {
	const directory = join(MODULES_DIRECTORY, name);
	const { license, author } = JSON.parse(readFileSync(join(directory, "package.json"), "utf8"));
	const spdxId = SPDX_ID_OVERRIDES[name] ?? license;

	const fileName = readdirSync(directory).find((candidate) => /^licen[cs]e(\.|$)/i.test(candidate));
	if (fileName) return { name, spdxId, text: readParagraphs(join(directory, fileName)) };

	if (license !== "MIT" || typeof author !== "string") {
		throw new Error(`Package "${name}" has no license file, and no standard text fits license="${license}"`);
	}
	const authorName = author.replace(/\s*[<(].*/, "");
	const terms = readParagraphs(join(__dirname, "mitTerms.txt"));
	return { name, spdxId, text: `MIT License\n\nCopyright (c) ${authorName}\n\n${terms}` };
}

/** Removes the hard line breaks and rules within paragraphs, so that the text wraps to the width of a phone. */
function readParagraphs(path: string): string {
	return readFileSync(path, "utf8")
		.replace(/^-{3,}\r?$/gm, "")
		.trim()
		.split(/\n\s*\n/)
		.map((paragraph) => paragraph.trim().replace(/\s+/g, " "))
		.join("\n\n");
}
