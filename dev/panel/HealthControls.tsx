export function HealthControls() {
    return null;
}
