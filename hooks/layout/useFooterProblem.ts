import {
    createContext,
    type Dispatch,
    type SetStateAction,
    use,
    useEffect,
} from "react";

export const FooterProblemsContext = createContext<Dispatch<
    SetStateAction<string[]>
> | null>(null);

/** Shows `message` in the screen's footer, which is always in view. False if there is none. */
export function useFooterProblem(message: string | null | undefined): boolean {
    const setProblems = use(FooterProblemsContext);
    useEffect(() => {
        if (!message || !setProblems) return;
        setProblems(shown => [...shown, message]);
        // Two fields can show the same message, so only one copy of it is removed.
        return () =>
            setProblems(shown =>
                shown.filter((_, at) => at !== shown.indexOf(message))
            );
    }, [message, setProblems]);
    return Boolean(message && setProblems);
}
