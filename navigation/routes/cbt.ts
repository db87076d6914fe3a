import type { SessionKey } from "../../domain/cbt/content/programme";

export type CbtRoutes = {
    Programme: { programId: string };
    Session: SessionKey;
    SessionReview: SessionKey;
    SleepDiary: undefined;
};
