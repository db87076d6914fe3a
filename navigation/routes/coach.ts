export type CoachRoutes = {
    /** The conversation is stored under `id` once its first message is sent. */
    Chat: { id: string; sendAnyway?: boolean };
    CrisisBeforeSending: {
        conversationId: string;
        isUrgent: boolean;
        canSend: boolean;
    };
    CoachMemory: undefined;
    Privacy: undefined;
};
