// Run `npx tsx dev/licenses/writeLicenseList.ts` after changing `dependencies` in package.json.
import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { buildLicenseList } from "./buildLicenseList";

const OUTPUT_PATH = join(__dirname, "../../src/features/settings/licenses.json");

writeFileSync(OUTPUT_PATH, `${JSON.stringify(buildLicenseList(), null, "\t")}\n`);
