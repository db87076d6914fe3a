import { useState } from "react";
import { View } from "react-native";
import { TextButton } from "@/components/common/buttons/TextButton";
import { Field } from "@/components/common/field/Field";
import { ConfirmDialog } from "@/components/common/overlay/ConfirmDialog";
import { TALK_LIMIT, TALK_TITLE } from "@/domain/summary/summary";

type Props = {
    value: string;
    hasFailed: boolean;
    onChange: (text: string) => void;
};

/** Sharing keeps these words, so they can be cleared for the next appointment. */
export function TalkField({ value, hasFailed, onChange }: Props) {
    const [isAsking, setIsAsking] = useState(false);
    return (
        <View>
            <Field
                grows
                hideLabel
                countsLate
                icon="pencil-outline"
                label={TALK_TITLE}
                placeholder={`${TALK_TITLE}…`}
                limit={TALK_LIMIT}
                value={value}
                error={hasFailed ? "This couldn't be saved." : null}
                onChangeText={onChange}
            />
            {value !== "" && (
                <TextButton
                    small
                    label="Clear these words"
                    onPress={() => setIsAsking(true)}
                />
            )}
            {isAsking && (
                <ConfirmDialog
                    danger
                    title="Clear these words?"
                    message="Until you do, they stay here and go in every summary."
                    confirmLabel="Clear"
                    cancelLabel="Keep them"
                    onConfirm={() => {
                        onChange("");
                        setIsAsking(false);
                    }}
                    onClose={() => setIsAsking(false)}
                />
            )}
        </View>
    );
}
