// The native half of expo-audio, answering as its Swift and Kotlin sources do.

class AudioPlayer {
    loop = false;
    volume = 1;
    playing = false;
    isReleased = false;
    wasPlaying = false;

    constructor(
        readonly source: unknown,
        readonly updateInterval: number,
        readonly keepsSessionActive: boolean
    ) {
        fakeAudioModule.made.push(this);
        fakeAudioModule.listed.add(this);
    }

    private use() {
        if (this.isReleased) throw new Error("Shared object was released");
    }

    play() {
        this.use();
        if (fakeAudioModule.isInCall)
            throw new Error("Session activation failed");
        this.playing = true;
    }

    pause() {
        this.use();
        this.playing = false;
    }

    remove() {
        this.use();
        fakeAudioModule.listed.delete(this);
    }

    release() {
        this.isReleased = true;
    }
}

export const fakeAudioModule = {
    AudioPlayer,
    AudioRecorder: class {},
    made: [] as AudioPlayer[],
    /** The players that the module pauses in the background and restarts on return. */
    listed: new Set<AudioPlayer>(),
    mode: null as unknown,
    isInCall: false,

    async setAudioModeAsync(mode: unknown) {
        fakeAudioModule.mode = mode;
    },

    enterBackground() {
        for (const player of fakeAudioModule.listed) {
            player.wasPlaying = player.playing;
            player.pause();
        }
    },

    enterForeground() {
        for (const player of fakeAudioModule.listed)
            if (player.wasPlaying) player.play();
    },
};
