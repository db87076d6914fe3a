import { View } from "react-native";
import { Text } from "@/components/common/text/Text";

type Props = { title: string; detail: string };

/** The sentence that a page of years, rhythms or feelings opens with. */
export function PageAnswer({ title, detail }: Props) {
    return (
        <View>
            <Text variant="headline" role="heading">
                {title}
            </Text>
            <Text variant="small" soft>
                {detail}
            </Text>
        </View>
    );
}
