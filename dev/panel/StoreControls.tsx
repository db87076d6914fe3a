export function StoreControls() {
    return null;
}
