import { deleteOutsideDatabase } from "@/actions/deleteAll/deleteOutsideDatabase";
import { useStartOver } from "@/hooks/app/contexts";
import { useAction } from "@/hooks/app/useAction";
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
