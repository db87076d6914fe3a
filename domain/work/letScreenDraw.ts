/** A timer, since React Native runs promises and setImmediate back to back without drawing. */
export function letScreenDraw(): Promise<void> {
    return new Promise(resolve => setTimeout(resolve));
}
