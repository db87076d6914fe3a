import { fakeAccount } from "@/test/fakes/fakeAccount";
import { fakeFiles } from "@/test/fakes/fakeFiles";
import { fakeRelay } from "@/test/fakes/fakeRelay";
import { deleteOutsideDatabase } from "./deleteOutsideDatabase";

test("relay calls stop, and cached exports and the account go", async () => {
    const [relay, files, account] = [fakeRelay(), fakeFiles(), fakeAccount()];
    await files.share({
        name: "export.json",
        type: "json",
        bytes: new Uint8Array(1),
    });

    await deleteOutsideDatabase({ relay, files, account });

    expect(relay.cancelAll).toHaveBeenCalled();
    expect(files.shared).toEqual([]);
    expect(account.isDeleted).toBe(true);
});
