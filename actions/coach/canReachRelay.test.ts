import { fakeAccount } from "@/test/fakes/fakeAccount";
import { canReachRelay } from "./canReachRelay";

const network = { isOnline: async () => true };

afterEach(() => void jest.useRealTimers());

test("the relay is out of reach while sign-in is refused, and no longer", async () => {
    const account = fakeAccount();
    account.isReachable = false;
    expect(await canReachRelay({ network, account })).toBe(false);

    account.isReachable = true;
    expect(await canReachRelay({ network, account })).toBe(true);
});

test("a sign-in that takes eight seconds counts as offline", async () => {
    jest.useFakeTimers();
    const account = { signIn: () => new Promise(() => {}) };
    const answered = jest.fn();
    canReachRelay({ network, account }).then(answered);

    await jest.advanceTimersByTimeAsync(7999);
    expect(answered).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(answered).toHaveBeenCalledWith(false);
});
