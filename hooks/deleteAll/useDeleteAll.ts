import { deleteOutsideDatabase } from "@/actions/deleteAll/deleteOutsideDatabase";
import { useAction } from "@/hooks/actions/useAction";
import { useStartOver } from "@/hooks/contexts";
import { useConfirmOwner } from "@/hooks/lock/useOwnerPrompt";

export function useDeleteAll() {
    const confirmOwner = useConfirmOwner();
    const startOver = useStartOver();

    return useAction(
        async context => {
            if (!(await confirmOwner("Delete all your data"))) return;
            // The journal goes last, so that a failure leaves a way to try again.
            await deleteOutsideDatabase(context);
            await startOver();
        },
        {
            inline: true,
            failure: "Your data couldn't be deleted. Please try again.",
        }
    );
}
