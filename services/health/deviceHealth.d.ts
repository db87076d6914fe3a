import type { HealthSource } from "./health";

/** HealthKit on iOS and Health Connect on Android: the bundler picks by suffix. */
export declare const deviceHealth: HealthSource;
