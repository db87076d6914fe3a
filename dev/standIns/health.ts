import type { HealthSource } from "../../services/health/health";

export const standInHealth: HealthSource = {
    name: "Health Connect",
    historyDays: 30,
    requestAccess: async () => "unavailable",
    read: async () => [],
    openSettings: async () => {},
};
