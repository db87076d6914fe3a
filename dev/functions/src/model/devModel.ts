import { configuredModel } from "@/functions/src/relay/model/configuredModel";
import { standInModel } from "./standInModel";

/** The stand-in answers unless a real model's address is set. */
export const devModel = () =>
    process.env.MODEL_BASE_URL ? configuredModel(process.env) : standInModel;
