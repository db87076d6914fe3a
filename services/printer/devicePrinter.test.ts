// The mocks answer as the Swift and Kotlin of expo-print do.
import { Platform } from "react-native";
import { A4 } from "@/domain/summary/paper";
import { devicePrinter } from "./devicePrinter";

const PRINTED = "file:///cache/Print/1.pdf";
const PAGE = { title: "<Mine>", css: "", body: "<p>Hello</p>" };
const PDF = Buffer.from("<</Type /Pages>> <</Type /Page\n>> <</Type /Page>>");

const mockDisk = new Map();
const mockPrint = jest.fn();

jest.mock("react-native", () => ({ Platform: { OS: "ios" } }));
jest.mock("expo-print", () => ({
    printToFileAsync: options => mockPrint(options),
}));
jest.mock("expo-crypto", () => ({}));
jest.mock("expo-sharing", () => ({}));
jest.mock("expo-document-picker", () => ({}));
jest.mock("@expo-google-fonts/figtree/400Regular", () => ({}));
jest.mock("@expo-google-fonts/figtree/700Bold", () => ({}));
jest.mock("@expo-google-fonts/shantell-sans/600SemiBold", () => ({}));
jest.mock("expo-asset", () => ({
    Asset: {
        fromModule: () => ({ downloadAsync: async () => ({ localUri: "f" }) }),
    },
}));
jest.mock("expo-file-system", () => {
    class Path {
        exists = true;
        constructor(...parts) {
            this.uri = parts.join("/");
        }
        base64 = async () => "Rk9OVA==";
        bytes = async () => mockDisk.get(this.uri);
        delete() {
            for (const uri of mockDisk.keys())
                if (uri.startsWith(`${this.uri}/`)) mockDisk.delete(uri);
        }
    }
    return { File: Path, Directory: Path, Paths: { cache: "file:///cache" } };
});

async function printOn(os, numberOfPages) {
    Platform.OS = os;
    mockPrint.mockImplementation(async () => {
        mockDisk.set(PRINTED, PDF);
        return { uri: PRINTED, numberOfPages };
    });
    const result = await devicePrinter.toPdf(PAGE, A4);
    return { ...result, options: mockPrint.mock.lastCall[0] };
}

test("iOS gets its margins as an option, and no copy stays", async () => {
    const { bytes, pageCount, options } = await printOn("ios", 2);
    expect({ bytes, pageCount }).toEqual({ bytes: PDF, pageCount: 2 });
    expect(options).toMatchObject({ width: 595, margins: { left: 48 } });
    expect(options.html).toMatch(/&lt;Mine&gt;.*base64,Rk9OVA==.*<p>Hello/);
    expect(options.html).not.toContain("@page");
    expect(mockDisk.size).toBe(0);
});

test("Android gets them in CSS, and its guess at the pages is not used", async () => {
    const { pageCount, options } = await printOn("android", 7);
    expect(pageCount).toBe(2);
    expect(options.html).toContain("@page{size:595pt 842pt;margin:48pt}");
    expect(options.textZoom).toBe(100);
});

test("a print that fails or comes out empty leaves no file", async () => {
    await expect(printOn("ios", 0)).rejects.toThrow("no pages");
    mockPrint.mockImplementation(async () => {
        mockDisk.set(PRINTED, PDF.subarray(0, 9));
        throw new Error("An error occured while writing the PDF data");
    });
    await expect(devicePrinter.toPdf(PAGE, A4)).rejects.toThrow("writing");
    expect(mockDisk.size).toBe(0);
});

test("a printer that does not answer is given up on, and its late file is removed", async () => {
    jest.useFakeTimers();
    let finish;
    mockPrint.mockReturnValue(new Promise(resolve => (finish = resolve)));
    const failure = devicePrinter.toPdf(PAGE, A4).catch(error => error.message);
    await jest.advanceTimersByTimeAsync(30_000);
    expect(await failure).toMatch("did not answer");

    mockDisk.set(PRINTED, PDF);
    finish({ uri: PRINTED, numberOfPages: 2 });
    await jest.advanceTimersByTimeAsync(0);
    expect(mockDisk.size).toBe(0);
    jest.useRealTimers();
});
