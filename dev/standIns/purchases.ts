import { fakePurchases } from "../../test/fakes/fakePurchases";
import { movableClock } from "./clock";

export const standInPurchases = fakePurchases(movableClock);
