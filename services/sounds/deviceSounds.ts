import {
    type AudioPlayer,
    createAudioPlayer,
    setAudioModeAsync,
} from "expo-audio";
import { AppState } from "react-native";
import in4 from "@/assets/sounds/in-4.wav";
import in5 from "@/assets/sounds/in-5.wav";
import out4 from "@/assets/sounds/out-4.wav";
import out5 from "@/assets/sounds/out-5.wav";
import out8 from "@/assets/sounds/out-8.wav";
import rain from "@/assets/sounds/rain.wav";
import type { Sound, Sounds } from "./sounds";

const FILES: Record<Sound, number> = {
    "in-4": in4,
    "in-5": in5,
    "out-4": out4,
    "out-5": out5,
    "out-8": out8,
    rain,
};

const TONE_VOLUME = 0.5;
/** A phone's speaker favours the rain's higher pitches, so it lies well beneath the tones. */
const RAIN_VOLUME = 0.25;

const FADE_MS = { in: 1500, out: 300, step: 30 };

/**
 * Each is given because the platforms' defaults differ. A sound that was chosen
 * plays on a silenced phone too, and over the user's own music.
 */
const MODE = {
    playsInSilentMode: true,
    shouldPlayInBackground: false,
    interruptionMode: "mixWithOthers",
} as const;

let isModeSet = false;

/** The library has no fades. Returns what stops this one. */
function fade(
    player: AudioPlayer,
    [from, to]: [number, number],
    ms: number,
    onEnd?: () => void
) {
    const steps = ms / FADE_MS.step;
    let step = 0;
    const timer = setInterval(() => {
        step += 1;
        // In this form, rounding never takes it below zero.
        player.volume = (from * (steps - step) + to * step) / steps;
        if (step < steps) return;
        clearInterval(timer);
        onEnd?.();
    }, FADE_MS.step);
    return () => clearInterval(timer);
}

function free(player: AudioPlayer) {
    player.pause();
    // The library restarts the players on its list when the app comes back to the
    // front. `remove` takes it off, and `release` frees it.
    player.remove();
    player.release();
}

export const deviceSounds: Sounds = {
    play(sound) {
        const isRain = sound === "rain";
        let player: AudioPlayer | null = null;
        let stopFadingIn = () => {};
        let isStopped = false;

        async function start() {
            if (!isModeSet) await setAudioModeAsync(MODE);
            isModeSet = true;
            if (isStopped) return;
            // Otherwise iOS ends the audio session 100 ms after one tone stops,
            // which can be while the next is still loading.
            player = createAudioPlayer(FILES[sound], {
                keepAudioSessionActive: true,
            });
            player.loop = isRain;
            // A tone swells by itself. The rain is a loop, so it cannot.
            player.volume = isRain ? 0 : TONE_VOLUME;
            player.play();
            if (isRain)
                stopFadingIn = fade(player, [0, RAIN_VOLUME], FADE_MS.in);
        }
        // iOS refuses to play during a call, for one.
        start().catch(() => {});

        return () => {
            const stopped = player;
            player = null;
            isStopped = true;
            stopFadingIn();
            if (!stopped) return;
            // A sound that is cut off clicks, but in the background no timer runs.
            if (stopped.playing && AppState.currentState === "active")
                fade(stopped, [stopped.volume, 0], FADE_MS.out, () =>
                    free(stopped)
                );
            else free(stopped);
        };
    },
};
