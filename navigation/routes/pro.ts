import type { Feature } from "../../domain/entitlement/feature";

export type ProRoutes = {
    Paywall: { reason: Feature } | undefined;
    Support: undefined;
};
