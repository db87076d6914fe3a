// expo-audio's own JavaScript runs here, over a stand-in for its native half.
import { deviceSounds } from "@/services/sounds/deviceSounds";
import { fakeAudioModule as phone } from "@/test/fakes/fakeAudioModule";

const settle = () => new Promise(resolve => setTimeout(resolve));
const playing = () => phone.made.filter(player => player.playing);

beforeEach(() => {
    phone.made.length = 0;
    phone.isInCall = false;
});

test("the first sound sets the mode, and stays silent if it is stopped meanwhile", async () => {
    expect(phone.mode).toBeNull();
    deviceSounds.play("rain")();
    await settle();
    expect(phone.made).toEqual([]);
    expect(phone.mode).toMatchObject({
        playsInSilentMode: true,
        shouldPlayInBackground: false,
        interruptionMode: "mixWithOthers",
    });
});

test("a tone plays once over the looping rain, and each is freed when stopped", async () => {
    const stops = [deviceSounds.play("rain"), deviceSounds.play("in-4")];
    await settle();
    expect(playing()).toMatchObject([
        { loop: true, keepsSessionActive: true },
        { loop: false, keepsSessionActive: true },
    ]);
    for (const stop of [...stops, ...stops]) stop();
    expect(playing()).toEqual([]);
    expect(phone.made.map(player => player.isReleased)).toEqual([true, true]);
});

test("a sound that was stopped in the background does not come back", async () => {
    const stop = deviceSounds.play("rain");
    await settle();
    phone.enterBackground();
    stop();
    phone.enterForeground();
    expect(playing()).toEqual([]);
});

test("a phone that refuses to play is only silent", async () => {
    phone.isInCall = true;
    const stop = deviceSounds.play("out-8");
    await settle();
    stop();
    expect(phone.made).toMatchObject([{ playing: false, isReleased: true }]);
});
