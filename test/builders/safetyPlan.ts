import type { PlanPart } from "@/domain/entities/safetyPlanLine";

export const aPlanLine = (part: PlanPart, text: string, fields = {}) => ({
    id: `${part}-${text}`.slice(0, 64),
    part,
    text,
    phone: null,
    position: 0,
    localDate: "2027-01-12",
    localTime: "12:00",
    createdAt: new Date("2027-01-12T12:00").toISOString(),
    ...fields,
});
