import { useNavigation } from "@react-navigation/native";
import { Row } from "@/components/common/rows/Row";
import { RowGroup } from "@/components/common/rows/RowGroup";
import type { Step } from "@/domain/cbt/content/programme";

type Props = { links: Step["links"]; color: string };

/** The tools that a step leads to. Its link to help is in the footer, always in view. */
export function StepLinks({ links, color }: Props) {
    const navigation = useNavigation();
    if (links.every(link => link === "help")) return null;
    return (
        <RowGroup>
            {links.includes("breathing") && (
                <Row
                    icon="weather-windy"
                    color={color}
                    title="Slow breathing"
                    detail="In for five, out for five"
                    onPress={() =>
                        navigation.navigate("Breathing", {
                            kind: "coherent",
                            minutes: 3,
                        })
                    }
                />
            )}
            {links.includes("grounding") && (
                <Row
                    icon="eye-outline"
                    color={color}
                    title="5-4-3-2-1 grounding"
                    detail="One sense at a time"
                    onPress={() => navigation.navigate("Grounding")}
                />
            )}
        </RowGroup>
    );
}
