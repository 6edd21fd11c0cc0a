import { requireNativeModule } from "expo";

/** Defined by ScreenFilterModule.kt in modules/screen-filter. */
export const nativeModule = requireNativeModule("ScreenFilter");
