export function ReportOffer() {
    return null;
}
