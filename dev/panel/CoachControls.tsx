export function CoachControls() {
    return null;
}
