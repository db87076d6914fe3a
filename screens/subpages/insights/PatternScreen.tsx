import { LoadedPattern } from "@/components/tabs/insights/patterns/page/LoadedPattern";
import { PatternPage } from "@/components/tabs/insights/patterns/page/PatternPage";
import type { ScreenProps } from "@/navigation/routes";

export function PatternScreen({ route }: ScreenProps<"Pattern">) {
    return (
        <LoadedPattern id={route.params.id}>
            {(pattern, table) => (
                <PatternPage pattern={pattern} table={table} />
            )}
        </LoadedPattern>
    );
}
