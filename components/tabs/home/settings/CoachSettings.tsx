export function CoachSettings() {
    return null;
}
