export async function storeSampleFamily(_now: Date): Promise<void> {}
