import type { PaywallReason } from "../../domain/entitlement/feature";

export type ProRoutes = {
    Paywall: { reason: PaywallReason } | undefined;
    Support: undefined;
};
