import { setImmediate } from "node:timers/promises";
import { together } from "./together";

test("a job waits for those begun with it, and for no other", async () => {
    const ended = [];
    const watch = job =>
        together(job).then(
            result => ended.push(result),
            error => ended.push(error.message)
        );
    let finishSlow;
    watch(Promise.resolve("quick"));
    watch(Promise.reject(new Error("failed")));
    watch(new Promise(resolve => (finishSlow = resolve)));
    await setImmediate();
    await watch(Promise.resolve("later"));
    expect(ended).toEqual(["later"]);

    finishSlow("slow");
    await setImmediate();
    expect(ended).toEqual(["later", "quick", "failed", "slow"]);
});
