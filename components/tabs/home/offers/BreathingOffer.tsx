export function BreathingOffer() {
    return null;
}
