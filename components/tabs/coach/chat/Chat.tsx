import { useState } from "react";
import { AiConsentSheet } from "@/components/ai/AiConsentSheet";
import { IconButton } from "@/components/common/buttons/IconButton";
import { PageHeader } from "@/components/common/header/PageHeader";
import { LeaveUnsavedDialog } from "@/components/common/overlay/LeaveUnsavedDialog";
import { Screen } from "@/components/common/screen/Screen";
import { AddCardSheet } from "@/components/tabs/coach/cards/AddCardSheet";
import { PassageSheet } from "@/components/tabs/coach/cards/PassageSheet";
import { ConversationMenu } from "@/components/tabs/coach/menu/ConversationMenu";
import type { Message } from "@/domain/entities/message";
import { useCardAdding } from "@/hooks/coach/useCardAdding";
import { useChat } from "@/hooks/coach/useChat";
import type { StoredChat } from "@/hooks/coach/useConversation";
import { useGoBack } from "@/hooks/navigation/useGoBack";
import { ChatBanner } from "./ChatBanner";
import { Composer } from "./Composer";
import { FullNotice } from "./FullNotice";
import { MessageList } from "./MessageList";
import { MessageMenu } from "./MessageMenu";
import { PausedBanner } from "./PausedBanner";
import { Starters } from "./Starters";

type Props = { stored: StoredChat; unsent: string | null };

export function Chat({ stored, unsent }: Props) {
    const { conversation, messages } = stored;
    const chat = useChat(stored, unsent);
    const cards = useCardAdding(card => chat.changeDraft({ card }));
    const [isAddingCard, setIsAddingCard] = useState(false);
    const goBack = useGoBack();
    const [isMenuOpen, setIsMenuOpen] = useState(false);
    const [chosen, setChosen] = useState<Message | null>(null);

    return (
        <Screen
            fixed
            lastingRisk={chat.risk}
            header={
                <PageHeader
                    title={conversation?.title ?? "New conversation"}
                    right={
                        conversation && (
                            <IconButton
                                icon="dots-horizontal"
                                label="Conversation options"
                                onPress={() => setIsMenuOpen(true)}
                            />
                        )
                    }
                />
            }
            footer={
                <>
                    <PausedBanner
                        isOnline={chat.isOnline}
                        latest={chat.rows.at(-1)}
                    />
                    {chat.isFull ? (
                        <FullNotice disabled={chat.isAwaiting} />
                    ) : (
                        <Composer
                            draft={chat.draft}
                            disabled={!chat.isOnline}
                            canSubmit={chat.canSubmit}
                            onChange={chat.changeDraft}
                            onAddCard={() => setIsAddingCard(true)}
                            onSend={chat.submit}
                        />
                    )}
                </>
            }
        >
            <ChatBanner
                icon="information-outline"
                message={"An AI, not a human.\nNot therapy or medical advice."}
                leadsTo="Crisis"
            />
            {messages.length > 0 ? (
                <MessageList
                    rows={chat.rows}
                    offers={chat.offers}
                    canRetry={chat.isOnline && !chat.isAwaiting}
                    onRetry={chat.retry}
                    onChoose={setChosen}
                />
            ) : (
                <Starters
                    hasCard={chat.isCardWaiting}
                    isOnline={chat.isOnline}
                    onChoose={
                        chat.isOnline && !chat.hasDraft
                            ? words => chat.changeDraft({ words })
                            : undefined
                    }
                />
            )}
            {chat.consentRequest && <AiConsentSheet {...chat.consentRequest} />}
            {isAddingCard && (
                <AddCardSheet
                    onChoose={topic => {
                        setIsAddingCard(false);
                        cards.add(topic);
                    }}
                    onClose={() => setIsAddingCard(false)}
                />
            )}
            {cards.passageRequest && <PassageSheet {...cards.passageRequest} />}
            {chosen && (
                <MessageMenu
                    message={chosen}
                    onDeleted={messages.length === 1 ? goBack : undefined}
                    onClose={() => setChosen(null)}
                />
            )}
            {isMenuOpen && conversation && (
                <ConversationMenu
                    conversation={conversation}
                    onDeleted={goBack}
                    onClose={() => setIsMenuOpen(false)}
                />
            )}
            <LeaveUnsavedDialog guard={chat.guard} />
        </Screen>
    );
}
