import { ChecksPage } from "@/components/tabs/insights/patterns/page/ChecksPage";
import { LoadedPattern } from "@/components/tabs/insights/patterns/page/LoadedPattern";
import type { ScreenProps } from "@/navigation/routes";

export function PatternChecksScreen({ route }: ScreenProps<"PatternChecks">) {
    return (
        <LoadedPattern id={route.params.id}>
            {(pattern, table) => <ChecksPage pattern={pattern} table={table} />}
        </LoadedPattern>
    );
}
