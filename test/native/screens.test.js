// Renders the whole app with React Native's Android components, not their web versions.
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import "react-native-gesture-handler/jestSetup";
import { Text } from "react-native-paper";

import App from "@/App";

import { createCustomSchedule } from "../support/testData";
import { startPhone } from "../support/testPhone";

jest.mock("@/routeContext", () => {
    const { getMockContext } = require("expo-router/testing-library");
    // That library installs Reanimated's mock, on which the sortable list cannot run.
    jest.dontMock("react-native-reanimated");
    return { routeContext: getMockContext("app") };
});
jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-paper", () => {
    const paper = jest.requireActual("react-native-paper");
    return { ...paper, Text: jest.fn((props) => <paper.Text {...props} />) };
});

// The first render transforms every screen, which is slow with an empty cache.
jest.setTimeout(300_000);

let phone;

async function openTab(name) {
    await fireEvent.press(screen.getByRole("tab", { name }));
}

async function incrementSlider(name) {
    await fireEvent(screen.getByRole("slider", { name }), "accessibilityAction", {
        nativeEvent: { actionName: "increment" }
    });
    await act(() => phone.advance(0));
}

beforeEach(async () => {
    phone = await startPhone({ stored: createCustomSchedule() });
    await render(<App runtime={phone.simulation.appProcess.runtime} />);
    await screen.findByRole("switch", { name: "Filter" });
});

test("TalkBack's increment action moves a slider by one step", async () => {
    await incrementSlider("Colour");
    expect(phone.look().stored.custom.colorTempK).toBe(3100);
});

test("a focused name field does not select its text again", async () => {
    await openTab("Profiles");
    await fireEvent.press(screen.getByRole("button", { name: "Options for Movie" }));
    await fireEvent.press(screen.getByRole("menuitem", { name: /Rename/ }));
    const field = screen.getByDisplayValue("Movie");
    await fireEvent(field, "focus");
    expect(field).toHaveProp("selectTextOnFocus", false);
});

test("a slider step renders neither the other sliders nor the other tabs", async () => {
    for (const name of ["Profiles", "Schedule", "Settings", "Home"]) await openTab(name);
    Text.mockClear();
    await incrementSlider("Dim");
    const renderedTexts = Text.mock.calls.map(([props]) => props.children);
    expect(renderedTexts).toEqual(["46 % less blue on white", "Dim", "1 %"]);
});
