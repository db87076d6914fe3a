import { listProgrammes } from "@/domain/cbt/content/catalogue";

type ProgrammeOutline = {
    id: string;
    title: string;
    theme: string;
    sessions: { id: string; title: string }[];
};

/** The CbtProgram entity. It ships with the app, and explains a file's CBT ids. */
export function programmeOutlines(): ProgrammeOutline[] {
    return listProgrammes().map(({ id, title, theme, sessions }) => ({
        id,
        title,
        theme,
        sessions: sessions.map(session => ({
            id: session.id,
            title: session.title,
        })),
    }));
}
