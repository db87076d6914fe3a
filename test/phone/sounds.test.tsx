// expo-audio's own JavaScript runs here, over a stand-in for its native half.
import { AppState } from "react-native";
import { deviceSounds } from "@/services/sounds/deviceSounds";
import { fakeAudioModule as phone } from "@/test/fakes/fakeAudioModule";

jest.useFakeTimers();

const settle = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const playing = () => phone.made.filter(player => player.playing);

beforeEach(() => {
    phone.made.length = 0;
    phone.isInCall = false;
    AppState.currentState = "active";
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
    await settle(300);
    expect(playing()).toEqual([]);
    expect(phone.made.map(player => player.isReleased)).toEqual([true, true]);
});

test("the rain fades in, and fades out from wherever it has got to", async () => {
    const stop = deviceSounds.play("rain");
    await settle();
    const [rain] = phone.made;
    expect(rain.volume).toBe(0);
    await settle(1200);
    expect(rain.volume).toBeCloseTo(0.2);
    stop();
    await settle(150);
    expect(rain.volume).toBeCloseTo(0.1);
    await settle(2000);
    expect(rain).toMatchObject({ volume: 0, isReleased: true });
});

test("a sound that was stopped in the background does not come back", async () => {
    const stop = deviceSounds.play("rain");
    await settle();
    AppState.currentState = "background";
    stop();
    phone.enterBackground();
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
