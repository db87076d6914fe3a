import { deviceLocale, type Locale } from "@/services/locale/locale";

type WithWeekInfo = Intl.Locale & { getWeekInfo?: () => { firstDay: number } };

const { language } = navigator;
const week = (new Intl.Locale(language) as WithWeekInfo).getWeekInfo?.();
const { hour12 } = new Intl.DateTimeFormat(language, {
    hour: "numeric",
}).resolvedOptions();

/** expo-localization gives no calendar settings in current browsers. */
export const browserLocale: Locale = {
    region: deviceLocale.region,
    firstWeekday: () =>
        week ? week.firstDay % 7 : deviceLocale.firstWeekday(),
    uses24Hours: () => !hour12,
};
