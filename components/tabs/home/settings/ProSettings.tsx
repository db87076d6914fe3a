export function ProSettings() {
    return null;
}
