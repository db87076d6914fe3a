import { deleteOutsideDatabase } from "@/actions/deleteAll/deleteOutsideDatabase";
import { useStartOver } from "@/hooks/contexts";
import { useOwnerAction } from "@/hooks/lock/useOwnerAction";

export function useDeleteAll() {
    const startOver = useStartOver();

    return useOwnerAction(
        "Delete all your data",
        async context => {
            // The database goes last, so that a failure leaves a way to try again.
            await deleteOutsideDatabase(context);
            await startOver();
        },
        {
            inline: true,
            failure: "Your data couldn't be deleted. Please try again.",
        }
    );
}
