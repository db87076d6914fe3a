export function BackupOffer() {
    return null;
}
