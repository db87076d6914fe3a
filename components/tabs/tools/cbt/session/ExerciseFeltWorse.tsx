import { useNavigation } from "@react-navigation/native";
import { Button } from "@/components/common/buttons/Button";
import { Screen } from "@/components/common/screen/Screen";
import { EmptyState } from "@/components/common/states/EmptyState";
import { CrisisHelpButton } from "@/components/crisis/CrisisHelpButton";
import {
    SOMETHING_ELSE,
    SomethingElse,
} from "@/components/tabs/tools/finish/SomethingElse";
import { useGoBack } from "@/hooks/navigation/useGoBack";

/** The end of Untangle or the worry log when the second rating is higher than the first. */
export function ExerciseFeltWorse() {
    const navigation = useNavigation();
    const goBack = useGoBack();
    const footer = (
        <>
            <Button label="Done" tone="secondary" onPress={goBack} />
            <CrisisHelpButton onPress={() => navigation.navigate("Crisis")} />
        </>
    );
    return (
        <Screen footer={footer}>
            <EmptyState art={null} {...SOMETHING_ELSE}>
                <SomethingElse />
            </EmptyState>
        </Screen>
    );
}
