import { LICENSE_LIST } from "@/features/settings/licenseList";
import { dependencies } from "../../package.json";
import { buildLicenseList } from "./buildLicenseList";

describe("the bundled license list (regenerate it with dev/licenses/writeLicenseList.ts)", () => {
	it("names exactly the dependencies of package.json", () => {
		const packageNames = LICENSE_LIST.packages.map(({ name }) => name);

		expect(packageNames).toEqual(Object.keys(dependencies));
	});

	it("holds the texts of the installed packages", () => {
		expect(LICENSE_LIST).toEqual(buildLicenseList());
	});

	it("has a copyright notice and a warranty disclaimer for every package", () => {
		const incompleteLicenses = LICENSE_LIST.packages.filter(({ text }) => !/copyright.*as is/is.test(text));

		expect(incompleteLicenses).toEqual([]);
	});

	it.each(["Geist", "Geist Mono"])("has the Open Font License of %s", (fontName) => {
		const font = LICENSE_LIST.fonts.find(({ name }) => name === fontName);

		expect(font.text).toMatch(/The Geist Project Authors.*SIL OPEN FONT LICENSE Version 1\.1/s);
	});
});
