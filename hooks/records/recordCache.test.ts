import { QueryClient, QueryObserver } from "@tanstack/react-query";
import { renewReads } from "./recordCache";

test("a first read that is under way when it is renewed gives way to a new one", async () => {
    const cache = new QueryClient();
    let stored = "before the write";
    const observer = new QueryObserver(cache, {
        queryKey: ["home"],
        queryFn: () => new Promise(resolve => setTimeout(resolve, 0, stored)),
    });
    const shown = new Promise(resolve =>
        observer.subscribe(({ data }) => data && resolve(data))
    );

    stored = "after the write";
    renewReads(cache, { queryKey: ["home"] });

    expect(await shown).toBe("after the write");
    observer.destroy();
    cache.clear();
});
