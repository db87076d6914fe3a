import { LoadedPage } from "@/components/common/states/LoadedPage";
import { PondPage } from "@/components/tabs/home/pond/PondPage";
import { usePond } from "@/hooks/pond/usePond";

export function PondScreen() {
    return (
        <LoadedPage title="Your pond" query={usePond()}>
            {pond => <PondPage {...pond} />}
        </LoadedPage>
    );
}
