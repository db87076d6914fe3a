import {
    type CacheContext,
    cacheEntitlement,
} from "@/actions/pro/entitlementCache";
import { MS_PER_DAY } from "@/domain/dates/localDate";

const inDays = ({ clock }: CacheContext, days: number) =>
    new Date(clock.now().getTime() + days * MS_PER_DAY).toISOString();

export const makePro = (context: CacheContext, forDays = 365) =>
    cacheEntitlement(context, {
        isPro: true,
        expiresAt: inDays(context, forDays),
    });

export const makeLapsed = (context: CacheContext, daysAgo: number) =>
    cacheEntitlement(context, {
        isPro: false,
        expiresAt: inDays(context, -daysAgo),
    });
