import { nativeModule } from "./nativeModule";

/** @type {import("../interfaces").WidgetControl} */
export const widgets = {
    update: (content) => nativeModule.updateWidgets(JSON.stringify(content))
};
