import { fakeSecrets } from "@/test/fakes/fakeSecrets";
import { sessionStorage } from "./sessionStorage";

it("keeps Firebase's session under a name that secure store accepts", async () => {
    const key = "firebase:authUser:some-key:[DEFAULT]";
    const secrets = fakeSecrets();
    await sessionStorage(secrets).setItem(key, "session");
    expect(await sessionStorage(secrets).getItem(key)).toBe("session");
    await sessionStorage(secrets).removeItem(key);
    expect(secrets.values.size).toBe(0);
});
