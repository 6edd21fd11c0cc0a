import { nativeModule } from "./nativeModule";

/** @type {import("../interfaces").OverlayControl} */
export const overlay = {
    show: (alpha, [red, green, blue]) =>
        nativeModule.showOverlay(alpha, (red << 16) | (green << 8) | blue),
    setAlpha: (alpha) => nativeModule.setOverlayAlpha(alpha),
    hide: () => nativeModule.hideOverlay(),
    hasPermission: () => nativeModule.hasOverlayPermission(),
    // The limit is a 32-bit float, so 0.8 arrives as 0.800000011920929.
    getMaxAlpha: () => Number(nativeModule.getMaxOverlayAlpha().toFixed(4))
};
