import { overlay } from "@/device/android/overlay";

import { nativeModule } from "./nativeModuleDouble";

jest.mock("@/device/android/nativeModule", () => require("./nativeModuleDouble"));

test("show packs the colour as 0xRRGGBB", async () => {
    await overlay.show(0.4, [0xff, 0x80, 0x01]);
    expect(nativeModule.showOverlay.mock.calls).toEqual([[0.4, 0xff8001]]);
});

test("show rejects when Android refuses the window", async () => {
    nativeModule.showOverlay.mockRejectedValue(new Error("permission denied"));
    await expect(overlay.show(0.4, [0, 0, 0])).rejects.toThrow("permission denied");
});

test("setAlpha sends only the alpha", async () => {
    await overlay.setAlpha(0.25);
    expect(nativeModule.setOverlayAlpha.mock.calls).toEqual([[0.25]]);
});

test("hide removes the window", async () => {
    await overlay.hide();
    expect(nativeModule.hideOverlay).toHaveBeenCalledTimes(1);
});

test("hasPermission reports a revocation", () => {
    expect(overlay.hasPermission()).toBe(true);
    nativeModule.hasOverlayPermission.mockReturnValue(false);
    expect(overlay.hasPermission()).toBe(false);
});

test.each([0.7, 0.8, 1])("getMaxAlpha returns %d without float error", (limit) => {
    nativeModule.getMaxOverlayAlpha.mockReturnValue(Math.fround(limit));
    expect(overlay.getMaxAlpha()).toBe(limit);
});
