export function CoachTab() {
    return null;
}
