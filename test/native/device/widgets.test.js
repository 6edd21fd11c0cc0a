import { widgets } from "@/device/android/widgets";

import { nativeModule } from "./nativeModuleDouble";

jest.mock("@/device/android/nativeModule", () => require("./nativeModuleDouble"));

test("update sends the content as JSON", async () => {
    const content = {
        isOn: false,
        toggle: { id: "toggle", label: "Off", description: "Turn on", command: "start" },
        dim: { id: "dim", label: "Dim", description: "Dim the screen", command: "dim" }
    };
    await widgets.update(content);
    expect(JSON.parse(nativeModule.updateWidgets.mock.lastCall[0])).toEqual(content);
});
