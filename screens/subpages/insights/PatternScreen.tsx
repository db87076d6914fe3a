import { LoadedPattern } from "@/components/tabs/insights/patterns/page/LoadedPattern";
import { PatternPage } from "@/components/tabs/insights/patterns/page/PatternPage";
import { useIsFootRead } from "@/hooks/patterns/useIsFootRead";
import type { ScreenProps } from "@/navigation/routes";

export function PatternScreen({ route }: ScreenProps<"Pattern">) {
    const isFootRead = useIsFootRead();
    return (
        <LoadedPattern id={route.params.id} waits={!isFootRead}>
            {(pattern, table) => (
                <PatternPage pattern={pattern} table={table} />
            )}
        </LoadedPattern>
    );
}
