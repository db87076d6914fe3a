type Results<Jobs> = { [Name in keyof Jobs]: Awaited<Jobs[Name]> };

/** Like `Promise.all`, for promises that have names. */
export async function awaitAll<Jobs extends Record<string, unknown>>(
    jobs: Jobs
) {
    const results = await Promise.all(Object.values(jobs));
    return Object.fromEntries(
        Object.keys(jobs).map((name, index) => [name, results[index]])
    ) as Results<Jobs>;
}
