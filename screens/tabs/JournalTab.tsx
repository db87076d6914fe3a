export function JournalTab() {
    return null;
}
