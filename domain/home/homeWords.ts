export function greetingAt(hour: number): string {
    if (hour < 4) return "Still awake?";
    if (hour < 12) return "Good morning";
    return hour < 18 ? "Good afternoon" : "Good evening";
}
