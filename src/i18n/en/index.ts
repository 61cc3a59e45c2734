import { adapter } from "./adapter";
import { adapterLog } from "./adapterLog";
import { backup } from "./backup";
import { carDisplay } from "./carDisplay";
import { catalog } from "./catalog";
import { clear } from "./clear";
import { codes } from "./codes";
import { common } from "./common";
import { connection } from "./connection";
import { dashboard } from "./dashboard";
import { errors } from "./errors";
import { fixCheck } from "./fixCheck";
import { garage } from "./garage";
import { history } from "./history";
import { liveData } from "./liveData";
import { lookup } from "./lookup";
import { modules } from "./modules";
import { purchase } from "./purchase";
import { readiness } from "./readiness";
import { recordings } from "./recordings";
import { reports } from "./reports";
import { scan } from "./scan";
import { selfTests } from "./selfTests";
import { sensors } from "./sensors";
import { settings } from "./settings";
import { units } from "./units";
import { urgency } from "./urgency";
import { usedCar } from "./usedCar";
import { vehicle } from "./vehicle";

export const en = {
	adapter,
	adapterLog,
	backup,
	carDisplay,
	catalog,
	clear,
	codes,
	common,
	connection,
	dashboard,
	errors,
	fixCheck,
	garage,
	history,
	liveData,
	lookup,
	modules,
	purchase,
	readiness,
	recordings,
	reports,
	scan,
	selfTests,
	sensors,
	settings,
	units,
	urgency,
	usedCar,
	vehicle,
} as const;
