import {
    type AudioPlayer,
    createAudioPlayer,
    setAudioModeAsync,
} from "expo-audio";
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
const RAIN_VOLUME = 0.4;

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

export const deviceSounds: Sounds = {
    play(sound) {
        let player: AudioPlayer | null = null;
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
            player.loop = sound === "rain";
            player.volume = sound === "rain" ? RAIN_VOLUME : TONE_VOLUME;
            player.play();
        }
        // iOS refuses to play during a call, for one.
        start().catch(() => {});

        return () => {
            isStopped = true;
            player?.pause();
            // The library restarts the players on its list when the app comes
            // back to the front. `remove` takes it off, and `release` frees it.
            player?.remove();
            player?.release();
            player = null;
        };
    },
};
