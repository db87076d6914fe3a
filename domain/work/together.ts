let begun: Promise<unknown>[] | null = null;

/** Jobs that are begun in one go all end when the last of them does, each with its own result. */
export async function together<Result>(job: Promise<Result>): Promise<Result> {
    const group = (begun ??= []);
    group.push(job.catch(() => {}));
    await Promise.resolve();
    if (begun === group) begun = null;
    await Promise.all(group);
    return job;
}
