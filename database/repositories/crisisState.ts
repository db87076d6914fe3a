import { z } from "zod";
import { instantField } from "@/domain/entities/fields";
import { stateValue } from "./storedValue";

/** The country that the user chose on the crisis card. */
export const chosenRegion = stateValue("crisisRegion", z.string());

/** When the crisis card last opened. Why it opened is never stored. */
export const quietHoursStart = stateValue("quietHoursStart", instantField);
