export function InsightsTab() {
    return null;
}
