import { setImmediate as settle } from "node:timers/promises";
import { createSharedQueue } from "./queue";

test("neighbours share a turn, but never with a job that runs alone", async () => {
    const queue = createSharedQueue();
    const running = new Map<string, () => void>();
    function add(way: "alone" | "together", name: string) {
        const job = () =>
            new Promise((_resolve, reject) => running.set(name, reject));
        queue[way](job).catch(() => running.delete(name));
    }
    async function runningAfterFailing(name: string) {
        await settle();
        running.get(name)?.();
        await settle();
        return [...running.keys()];
    }
    add("together", "slow read");
    add("together", "quick read");
    add("alone", "write");
    add("together", "later read");

    expect(await runningAfterFailing("nothing")).toEqual([
        "slow read",
        "quick read",
    ]);
    expect(await runningAfterFailing("quick read")).toEqual(["slow read"]);
    expect(await runningAfterFailing("slow read")).toEqual(["write"]);
    expect(await runningAfterFailing("write")).toEqual(["later read"]);
});
