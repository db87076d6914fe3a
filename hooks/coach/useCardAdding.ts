import { useNavigation, useRoute } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { readCardSource } from "@/actions/coach/readCardSource";
import type { Card } from "@/domain/coach/cards/card";
import {
    CARD_LIMIT,
    cardLength,
    type CardSource,
    wholeCard,
} from "@/domain/coach/cards/cardSource";
import type { Topic } from "@/domain/coach/cards/topic";
import { useAction } from "@/hooks/actions/useAction";
import type { ScreenProps } from "@/navigation/routes";

/** Makes the card for a record, starting with the one that the chat was opened about. */
export function useCardAdding(onCard: (card: Card) => void) {
    const navigation = useNavigation<ScreenProps<"Chat">["navigation"]>();
    const { about } = useRoute<ScreenProps<"Chat">["route"]>().params;
    const [tooLong, setTooLong] = useState<CardSource | null>(null);
    const add = useAction(readCardSource, {
        failure: "That card couldn't be made. Please try again.",
        onDone(source) {
            const card = wholeCard(source);
            if (cardLength(card) <= CARD_LIMIT) onCard(card);
            else setTooLong(source);
        },
    }).run;

    const onOpenedAbout = useEffectEvent((topic: Topic) => {
        navigation.setParams({ about: undefined });
        add(topic);
    });
    useEffect(() => {
        if (about) onOpenedAbout(about);
    }, [about]);

    return {
        add,
        /** While this is set, show it with `PassageSheet`. */
        passageRequest: tooLong && {
            source: tooLong,
            onPick(card: Card) {
                setTooLong(null);
                onCard(card);
            },
            onClose: () => setTooLong(null),
        },
    };
}
